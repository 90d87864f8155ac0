import type { CalendarDate } from '../time';

export interface RateInForce<Entry> {
  current: Entry;
  previous: Entry | undefined;
  next: Entry | undefined;
}

/**
 * Selects the entry with the earliest value date on or after `date`, or else the latest entry.
 * `entries` must be in ascending `valueDate` order.
 */
export function selectRateInForce<Entry extends { valueDate: CalendarDate }>(
  entries: readonly Entry[],
  date: CalendarDate
): RateInForce<Entry> | null {
  const upcomingIndex = entries.findIndex((entry) => entry.valueDate >= date);
  const index = upcomingIndex < 0 ? entries.length - 1 : upcomingIndex;
  const current = entries[index];
  return current ? { current, previous: entries[index - 1], next: entries[index + 1] } : null;
}

/**
 * True when the selected rate is known to apply on `date`. A past value date has expired. A future
 * one needs a previous entry, because otherwise a rate for `date` may exist that was never stored.
 */
export function isValueDateConfirmed(
  valueDate: CalendarDate,
  hasPrevious: boolean,
  date: CalendarDate
): boolean {
  return valueDate === date || (valueDate > date && hasPrevious);
}
