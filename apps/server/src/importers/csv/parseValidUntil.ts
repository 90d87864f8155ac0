import {
  calendarDateSchema,
  getCaracasDayEnd,
  getCaracasDayStart,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@morocota/core';
import { z } from 'zod';
import { InputError } from '../../InputError';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const instantWithOffsetSchema = z.iso.datetime({ offset: true }).startsWith('20');

function formatIsoDate(year: number, month: number, day: number): string {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function convertToIsoDate(text: string, dateOrder: DateOrder | undefined): string {
  const [first = 0, second = 0, third = 0] = text.split(/[-/.]/).map(Number);
  if (/^\d{4}([-/.])\d\d?\1\d\d?$/.test(text)) return formatIsoDate(first, second, third);
  if (!/^\d\d?([-/.])\d\d?\1(\d\d){1,2}$/.test(text)) return text;

  if (!dateOrder && first <= 12 && second <= 12 && first !== second) {
    throw new InputError(
      'could be day-first or month-first; write YYYY-MM-DD, or pass --date-order dmy or mdy'
    );
  }
  const year = third < 100 ? 2000 + third : third;
  const isDayFirst = dateOrder ? dateOrder === 'dmy' : second <= 12;
  return isDayFirst ? formatIsoDate(year, second, first) : formatIsoDate(year, first, second);
}

function parseTimeOfDayMs(text: string): number {
  const match = text.match(/^([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?\s*(?:([ap])\.?\s*m\.?)?$/i);
  if (!match) throw new InputError('has an invalid time; expected HH:MM');
  const [, hourText, minute, second = 0, dayHalf] = match;
  const hour = dayHalf ? (Number(hourText) % 12) + (/p/i.test(dayHalf) ? 12 : 0) : Number(hourText);
  return hour * HOUR_MS + Number(minute) * MINUTE_MS + Number(second) * SECOND_MS;
}

/** A date alone means the end of that day. A time without an offset is Caracas time. */
export function parseValidUntil(text: string, dateOrder?: DateOrder): Date {
  if (instantWithOffsetSchema.safeParse(text).success) return new Date(text);

  const [dateText = '', ...timeParts] = text.split(/,?\s+|T/);
  const date = calendarDateSchema.safeParse(convertToIsoDate(dateText, dateOrder)).data;
  if (!date) throw new InputError('is not a date; expected YYYY-MM-DD or DD/MM/YYYY');

  const timeOfDayMs = timeParts.length > 0 ? parseTimeOfDayMs(timeParts.join(' ')) : 0;
  // Spreadsheets write a date without a time as 00:00.
  return timeOfDayMs === 0
    ? getCaracasDayEnd(date)
    : new Date(getCaracasDayStart(date).getTime() + timeOfDayMs);
}
