import {
  getDeviceCountry,
  getRegionFeatures,
  resolveRegion,
  type LocatedArea,
  type RegionFeatures,
} from '@morocota/core';
import { getCalendars, getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { settingsStore, type Settings } from '../settings';
import { locatedAreaStore } from './locationStore';

function resolveDeviceCountry(locatedArea: LocatedArea | null): string | null {
  return getDeviceCountry({
    locationCountry: locatedArea?.country ?? null,
    localeRegion: getLocales()[0].regionCode,
    timeZone: getCalendars()[0].timeZone,
  });
}

function resolveFeatures(
  { region, isRegionAutomatic, isPagoMovilShownAbroad }: Settings,
  locatedArea: LocatedArea | null
): RegionFeatures {
  return getRegionFeatures({
    region: resolveRegion({ regionSetting: region, isRegionAutomatic, locatedArea }),
    deviceCountry: resolveDeviceCountry(locatedArea),
    isPagoMovilShownAbroad,
  });
}

export function useDeviceCountry(): string | null {
  return resolveDeviceCountry(locatedAreaStore.useValue());
}

export function getCurrentRegionFeatures(): RegionFeatures {
  return resolveFeatures(settingsStore.getValue(), locatedAreaStore.getValue());
}

export function useRegionFeatures(): RegionFeatures {
  const settings = settingsStore.useValue();
  const locatedArea = locatedAreaStore.useValue();
  return useMemo(() => resolveFeatures(settings, locatedArea), [settings, locatedArea]);
}
