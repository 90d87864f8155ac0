import { getCaracasDayStart, HOUR_MS, type CalendarDate } from '@morocota/core';

const HOURS_FROM_DAY_START = { noon: 12, evening: 18, oneDay: 24, twoDays: 48, threeDays: 72 };

export type Validity = keyof typeof HOURS_FROM_DAY_START;
export const VALIDITIES = Object.keys(HOURS_FROM_DAY_START) as Validity[];

export function getValidUntil(date: CalendarDate, validity: Validity): string {
  return new Date(
    getCaracasDayStart(date).getTime() + HOURS_FROM_DAY_START[validity] * HOUR_MS
  ).toISOString();
}
