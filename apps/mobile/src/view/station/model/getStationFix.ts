import {
  findProximityProblem,
  getDistanceMeters,
  type Coordinates,
  type PositionFix,
} from '@morocota/core';
import { resolveOrNull } from '~/shared/lib/resolveOrNull';
import { LOCATION_TIMEOUT_MS, useLocationStore } from '~/shared/location';
import type { LocationService } from '~/shared/services';

export type LocationProblem =
  'denied' | 'approximate' | 'no_fix' | 'mocked' | 'too_far' | 'low_accuracy';

export class LocationError extends Error {
  constructor(
    readonly problem: LocationProblem,
    readonly distanceMeters?: number
  ) {
    super(`The location fix was refused: problem=${problem}`);
  }
}

/** Gets a new fix, or throws a `LocationError`. The server checks the proximity again and decides. */
export async function getStationFix(
  location: LocationService,
  station: Coordinates
): Promise<PositionFix> {
  const currentPermission = await location.getPermission();
  const permission =
    currentPermission === 'precise' ? currentPermission : await location.requestPermission();
  useLocationStore.setState({ permission });
  if (permission !== 'precise')
    throw new LocationError(permission === 'approximate' ? 'approximate' : 'denied');

  const fix = await resolveOrNull(location.getPreciseFix(), LOCATION_TIMEOUT_MS);
  if (!fix) throw new LocationError('no_fix');
  if (fix.isMocked) throw new LocationError('mocked');

  const { lat, lng, accuracyMeters } = fix;
  useLocationStore.setState({ position: { lat, lng } });
  const problem = findProximityProblem(fix, station);
  if (problem)
    throw new LocationError(
      problem,
      problem === 'too_far' ? getDistanceMeters(fix, station) : undefined
    );
  return { lat, lng, accuracyMeters };
}
