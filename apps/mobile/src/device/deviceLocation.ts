import { MINUTE_MS } from '@morocota/core';
import * as Location from 'expo-location';
import type { LocationPermission, LocationService } from '~/shared/services';

const MAX_RECENT_POSITION_AGE_MS = 2 * MINUTE_MS;

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (!response.granted) return response.canAskAgain ? 'undetermined' : 'denied';
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'precise';
}

export const deviceLocation: LocationService = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),

  async getRecentPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_RECENT_POSITION_AGE_MS })) ??
      // Android would otherwise open a system dialog on each launch while location is switched off.
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },

  async getPreciseFix() {
    const { coords, mocked } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
    });
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      // An unknown accuracy is 0 on Android and negative on iOS.
      accuracyMeters: coords.accuracy && coords.accuracy > 0 ? coords.accuracy : Infinity,
      isMocked: mocked === true,
    };
  },

  async getCountry({ lat, lng }) {
    const [address] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lng });
    return address?.isoCountryCode ?? null;
  },
};
