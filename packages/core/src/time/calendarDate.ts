import { DAY_MS, HOUR_MS } from './durations';

/** A date in Caracas, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

// Venezuela has no daylight saving time.
const CARACAS_OFFSET_MS = -4 * HOUR_MS;

export function getCaracasDate(instant: Date): CalendarDate {
  return new Date(instant.getTime() + CARACAS_OFFSET_MS).toISOString().slice(0, 10);
}

export function getCaracasTime(instant: Date): { hour: number; minute: number } {
  const shiftedInstant = new Date(instant.getTime() + CARACAS_OFFSET_MS);
  return { hour: shiftedInstant.getUTCHours(), minute: shiftedInstant.getUTCMinutes() };
}

export function getCaracasDayStart(date: CalendarDate): Date {
  return new Date(Date.parse(date) - CARACAS_OFFSET_MS);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function listDates(startDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns the first instant after `date`. */
export function getCaracasDayEnd(date: CalendarDate): Date {
  return getCaracasDayStart(addDays(date, 1));
}
