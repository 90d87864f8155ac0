import { z } from 'zod';
import { calendarDateSchema, createTolerantListSchema } from '../api';
import { getStateCode, NATIONAL_AREA_CODE } from '../stations';
import { countDaysBetween, type CalendarDate } from '../time';

const ROTATION_START_DATE = '2020-10-05';
const ROTATION = [
  [1, 2],
  [3, 4],
  [5, 6],
  [7, 8],
  [9, 0],
];
// Táchira, Mérida and Bolívar do not follow the national schedule.
const STATES_WITH_OWN_SCHEME = ['VE20', 'VE14', 'VE07'];

export const PLATE_DIGITS = ROTATION.flat();
export const plateDigitsSchema = z
  .array(z.int().min(0).max(9))
  .transform((digits) => PLATE_DIGITS.filter((digit) => digits.includes(digit)));

const plateDaySchema = z.object({
  date: calendarDateSchema,
  municipality: z.string().nullable(),
  digits: plateDigitsSchema,
  status: z.enum(['published', 'estimated', 'no_service', 'unknown']).catch('unknown'),
});
export type PlateDay = z.infer<typeof plateDaySchema>;
export const plateScheduleSchema = createTolerantListSchema(plateDaySchema);

/** Published digits for an area. No digits means no service. */
export interface PlatePublication {
  date: CalendarDate;
  areaCode: string;
  digits: number[];
}

export function resolvePlateDay(
  date: CalendarDate,
  municipality: string | null,
  publications: readonly PlatePublication[]
): PlateDay {
  const localAreaCodes = municipality ? [municipality, getStateCode(municipality)] : [];
  const hasOwnScheme = localAreaCodes.some((code) => STATES_WITH_OWN_SCHEME.includes(code));

  for (const areaCode of hasOwnScheme ? localAreaCodes : [...localAreaCodes, NATIONAL_AREA_CODE]) {
    const digits = publications.find(
      (entry) => entry.date === date && entry.areaCode === areaCode
    )?.digits;
    if (digits)
      return { date, municipality, digits, status: digits.length > 0 ? 'published' : 'no_service' };
  }
  if (hasOwnScheme) return { date, municipality, digits: [], status: 'unknown' };

  const digits = ROTATION.at(countDaysBetween(ROTATION_START_DATE, date) % ROTATION.length) ?? [];
  return { date, municipality, digits, status: 'estimated' };
}

export type RefuelVerdict = 'allowed' | 'not_allowed' | 'no_digit' | 'no_service' | 'unknown';

export function getRefuelVerdict(
  day: PlateDay | undefined,
  plateDigit: number | null
): RefuelVerdict {
  if (!day || day.status === 'unknown') return 'unknown';
  if (day.status === 'no_service') return 'no_service';
  if (plateDigit === null) return 'no_digit';
  return day.digits.includes(plateDigit) ? 'allowed' : 'not_allowed';
}
