import {
  getDistanceMeters,
  isNearBorderCrossing,
  SECOND_MS,
  type Coordinates,
} from '@morocota/core';
import { z } from 'zod';
import { create } from 'zustand';
import { resolveOrNull } from '../lib/resolveOrNull';
import type { LocationPermission, LocationService } from '../services';
import { createPersistedStore } from '../storage';

export const LOCATION_TIMEOUT_MS = 15 * SECOND_MS;
// Reverse geocoding uses mobile data, so it is repeated only after a move of this length.
const GEOCODING_DISTANCE_METERS = 5000;

interface LocationState {
  permission: LocationPermission;
  /** Never persisted. */
  position: Coordinates | null;
  geocodedPosition: Coordinates | null;
}

export const useLocationStore = create<LocationState>(() => ({
  permission: 'undetermined',
  position: null,
  geocodedPosition: null,
}));

export const locatedAreaStore = createPersistedStore({
  key: 'located-area',
  version: 1,
  schema: z.object({ country: z.string().nullable(), isNearBorder: z.boolean() }).nullable(),
  initialValue: null,
  isCache: true,
});

export function isLocationAllowed(permission: LocationPermission): boolean {
  return permission === 'precise' || permission === 'approximate';
}

async function updateLocatedArea(location: LocationService, position: Coordinates): Promise<void> {
  const { geocodedPosition } = useLocationStore.getState();
  const hasMoved =
    !geocodedPosition || getDistanceMeters(geocodedPosition, position) > GEOCODING_DISTANCE_METERS;
  const country = hasMoved
    ? await resolveOrNull(location.getCountry(position), LOCATION_TIMEOUT_MS)
    : null;
  if (country) useLocationStore.setState({ geocodedPosition: position });
  await locatedAreaStore.updateValue((area) => ({
    country: country ?? area?.country ?? null,
    isNearBorder: isNearBorderCrossing(position),
  }));
}

/** Updates the permission, position and located area. It never asks the user for permission. */
export async function refreshLocation(location: LocationService): Promise<void> {
  const permission = await location.getPermission();
  if (!isLocationAllowed(permission)) {
    useLocationStore.setState({ permission, position: null, geocodedPosition: null });
    await locatedAreaStore.updateValue(() => null);
    return;
  }
  useLocationStore.setState({ permission });
  const position = await resolveOrNull(location.getRecentPosition(), LOCATION_TIMEOUT_MS);
  if (!position) return;
  useLocationStore.setState({ position });
  await updateLocatedArea(location, position);
}

export function usePosition(): Coordinates | null {
  return useLocationStore((state) => state.position);
}
