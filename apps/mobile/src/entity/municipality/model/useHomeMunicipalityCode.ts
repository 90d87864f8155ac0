import { sortByDistance } from '@morocota/core';
import { useEffect } from 'react';
import { z } from 'zod';
import { usePosition } from '~/shared/location';
import { useSetting } from '~/shared/settings';
import { createPersistedStore } from '~/shared/storage';
import { useMunicipalitiesQuery } from './useMunicipalitiesQuery';

/** Persisted, so that the local schedule shows at launch, before a position arrives. */
export const nearestMunicipalityStore = createPersistedStore({
  key: 'nearest-municipality',
  version: 1,
  schema: z.string().nullable(),
  initialValue: null,
  isCache: true,
});

/** Returns the chosen municipality, or else the one with the nearest town. */
export function useHomeMunicipalityCode(): string | null {
  const municipalities = useMunicipalitiesQuery().data;
  const position = usePosition();
  const chosenCode = useSetting('municipalityCode');
  const nearestCode = nearestMunicipalityStore.useValue();

  useEffect(() => {
    if (!municipalities || !position) return;
    void nearestMunicipalityStore.updateValue(
      () => sortByDistance(municipalities, position)[0]?.code ?? null
    );
  }, [municipalities, position]);

  return chosenCode ?? nearestCode;
}
