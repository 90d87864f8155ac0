import {
  getDeviceCountry,
  getRegionFeatures,
  resolveRegion,
  type RegionFeatures,
} from '@morocota/core';
import { getCalendars, getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useSetting } from '../settings';
import { locatedAreaStore } from './locationStore';

export function useDeviceCountry(): string | null {
  const locationCountry = locatedAreaStore.useStore((state) => state.value?.country ?? null);
  return useMemo(
    () =>
      getDeviceCountry({
        locationCountry,
        localeRegion: getLocales()[0].regionCode,
        timeZone: getCalendars()[0].timeZone,
      }),
    [locationCountry]
  );
}

export function useRegionFeatures(): RegionFeatures {
  const regionSetting = useSetting('region');
  const isRegionAutomatic = useSetting('isRegionAutomatic');
  const isPagoMovilShownAbroad = useSetting('isPagoMovilShownAbroad');
  const deviceCountry = useDeviceCountry();
  const region = locatedAreaStore.useStore((state) =>
    resolveRegion({ regionSetting, isRegionAutomatic, locatedArea: state.value })
  );
  return useMemo(
    () => getRegionFeatures({ region, deviceCountry, isPagoMovilShownAbroad }),
    [region, deviceCountry, isPagoMovilShownAbroad]
  );
}
