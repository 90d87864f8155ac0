import { Decimal } from '../money';
import type { CalendarDate } from '../time';
import type { RateHistoryPoint } from './schemas';

const MIN_GAP_HISTORY_DAYS = 2;

/** Returns (value − baseValue) / baseValue × 100, rounded half-even and never negative zero. */
export function getChangePercent(baseValue: string, value: string, fractionDigits: number): string {
  const percent = Decimal(value).minus(baseValue).times(100).div(baseValue);
  return percent.round(fractionDigits).toFixed(fractionDigits);
}

/** Returns (1 − value / baseValue) × 100, to one decimal. */
export function getShortfallPercent(baseValue: string, value: string): string {
  return Decimal(getChangePercent(baseValue, value, 1))
    .neg()
    .toFixed(1);
}

export function getGapPercent(officialVes: string, p2pVes: string): string {
  return getChangePercent(officialVes, p2pVes, 1);
}

export function listDailyGaps(
  history: readonly RateHistoryPoint[]
): { date: CalendarDate; gapPercent: string }[] {
  return history.flatMap(({ date, officialVes, p2pVes }) =>
    officialVes && p2pVes ? [{ date, gapPercent: getGapPercent(officialVes, p2pVes) }] : []
  );
}

export function hasEnoughGapHistory(history: readonly RateHistoryPoint[]): boolean {
  return listDailyGaps(history).length >= MIN_GAP_HISTORY_DAYS;
}
