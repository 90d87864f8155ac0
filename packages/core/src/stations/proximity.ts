import { getDistanceMeters, type Coordinates } from '../region';
import type { PositionFix } from './schemas';

const MAX_DISTANCE_METERS = 500;
const MAX_ACCURACY_METERS = 100;

/** Returns why a vote or report from `fix` is refused, or null when it is accepted. */
export function findProximityProblem(
  fix: PositionFix,
  station: Coordinates
): 'too_far' | 'low_accuracy' | null {
  const excessMeters = getDistanceMeters(fix, station) - MAX_DISTANCE_METERS;
  // With a weak signal, the distance is the cause only if a better fix could not change it.
  if (fix.accuracyMeters > MAX_ACCURACY_METERS && excessMeters <= fix.accuracyMeters)
    return 'low_accuracy';
  return excessMeters > 0 ? 'too_far' : null;
}
