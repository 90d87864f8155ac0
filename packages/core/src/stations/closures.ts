import { HOUR_MS } from '../time';

export const CLOSURE_DURATION_MS = 6 * HOUR_MS;
const CONFIRMING_REPORT_COUNT = 2;

/**
 * `expiries` has one entry per reporting user. Returns the instant at which fewer than two reports
 * remain, or null when the closure is unconfirmed.
 */
export function getClosedUntil(expiries: readonly string[]): string | null {
  return [...expiries].sort().at(-CONFIRMING_REPORT_COUNT) ?? null;
}
