import { getCaracasDate, MINUTE_MS, type CalendarDate } from '../time';
import type { DatedRate, Rate, RateCode, RateTable } from './schemas';
import { isValueDateConfirmed, selectRateInForce } from './valueDate';

const STALE_AFTER_MS = 30 * MINUTE_MS;

export interface ResolvedRate extends Rate {
  isStale: boolean;
}
export type ResolvedRates = Partial<Record<RateCode, ResolvedRate>>;

/** Which official value to use, relative to the one in force. */
export type ValueDateChoice = 'previous' | 'current' | 'next';

function applyValueDate(rate: Rate, today: CalendarDate): Rate {
  if (!rate.valueDate) return rate;
  const entries: (DatedRate | undefined)[] = [
    rate.previous,
    { valueDate: rate.valueDate, vesPerUnit: rate.vesPerUnit },
    rate.next,
  ];
  const inForce = selectRateInForce(
    entries
      .filter((entry) => entry !== undefined)
      .map((entry) => ({ ...entry, source: entry.source ?? rate.source })),
    today
  );
  return { ...rate, ...inForce?.current, previous: inForce?.previous, next: inForce?.next };
}

function isValueDateStale({ valueDate, previous }: Rate, today: CalendarDate): boolean {
  return valueDate !== undefined && !isValueDateConfirmed(valueDate, previous !== undefined, today);
}

/** Applies the value date and staleness rules to cached rates. `now` is the estimated server time. */
export function resolveRates(rates: readonly Rate[], now: Date): ResolvedRates {
  const today = getCaracasDate(now);
  const resolvedRates: ResolvedRates = {};
  for (const cachedRate of rates) {
    const rate = applyValueDate(cachedRate, today);
    const ageMs = now.getTime() - Date.parse(rate.fetchedAt);
    const isStale = ageMs > STALE_AFTER_MS || isValueDateStale(rate, today);
    resolvedRates[rate.code] = { ...rate, isStale };
  }
  return resolvedRates;
}

/**
 * Builds the input of the conversion functions. With `previous` or `next`, an official code that
 * has no such value is omitted, so that value dates are never mixed.
 */
export function buildRateTable(
  rates: ResolvedRates,
  choice: ValueDateChoice = 'current'
): RateTable {
  const table: RateTable = {};
  for (const rate of Object.values(rates)) {
    const entry = choice === 'current' || !rate.valueDate ? rate : rate[choice];
    if (entry) table[rate.code] = entry.vesPerUnit;
  }
  return table;
}
