import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { GridMap, type MapViewProps } from '~/shared/map';
import { AppleMap } from './AppleMap';
import { GoogleMap } from './GoogleMap';

export function selectMapView(): ComponentType<MapViewProps> {
  // Apple Maps reports marker taps from iOS 18, and Google Maps crashes without an API key.
  if (Platform.OS === 'ios') return parseInt(Platform.Version, 10) >= 18 ? AppleMap : GridMap;
  return Constants.expoConfig?.extra?.hasGoogleMapsApiKey ? GoogleMap : GridMap;
}
