import { addDays, listDates, type CalendarDate } from '../time';
import type { ResolvedRates } from './resolveRates';
import { HISTORY_FIELDS, RATE_CODES, type RateHistoryPoint, type RateTable } from './schemas';

const EMPTY_VALUES = {
  officialVes: null,
  p2pVes: null,
  eurVes: null,
  copVes: null,
  clpVes: null,
  usdtVes: null,
};

/**
 * Returns one point for each of the last `dayCount` days. Today's point takes the fresh values of
 * `currentRates`, so that a chart ends at the rate shown beside it.
 */
export function buildDailyHistory(
  history: readonly RateHistoryPoint[],
  currentRates: ResolvedRates,
  today: CalendarDate,
  dayCount: number
): RateHistoryPoint[] {
  const pointsByDate = new Map(history.map((point) => [point.date, point]));
  const freshValues = Object.fromEntries(
    Object.values(currentRates)
      .filter((rate) => !rate.isStale)
      .map((rate) => [HISTORY_FIELDS[rate.code], rate.vesPerUnit])
  );
  return listDates(addDays(today, 1 - dayCount), dayCount).map((date) => ({
    date,
    ...EMPTY_VALUES,
    ...pointsByDate.get(date),
    ...(date === today && freshValues),
  }));
}

export function buildHistoricalRateTable(point: RateHistoryPoint): RateTable {
  return Object.fromEntries(
    RATE_CODES.map((code) => [code, point[HISTORY_FIELDS[code]] ?? undefined])
  );
}
