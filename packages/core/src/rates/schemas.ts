import { z } from 'zod';
import {
  calendarDateSchema,
  createTolerantListSchema,
  instantSchema,
  positiveDecimalSchema,
} from '../api';

export const RATE_CODES = ['USD_OFF', 'USD_P2P', 'EUR', 'USDT', 'COP', 'CLP'] as const;
export type RateCode = (typeof RATE_CODES)[number];

export const OFFICIAL_RATE_CODES = ['USD_OFF', 'EUR', 'COP', 'CLP'] as const;
export type OfficialRateCode = (typeof OFFICIAL_RATE_CODES)[number];

/** Bolívares per unit for each available code. */
export type RateTable = Partial<Record<RateCode, string>>;

/** The `source` of an official rate that an operator entered while BCV was unreachable. */
export const MANUAL_SOURCE = 'Manual';

const datedRateSchema = z.object({
  valueDate: calendarDateSchema,
  vesPerUnit: positiveDecimalSchema,
  /** Sent only when it differs from the `source` of the rate in force. */
  source: z.string().optional(),
});
export type DatedRate = z.infer<typeof datedRateSchema>;

const rateSchema = z.object({
  code: z.enum(RATE_CODES),
  vesPerUnit: positiveDecimalSchema,
  source: z.string(),
  fetchedAt: instantSchema,
  valueDate: calendarDateSchema.optional(),
  previous: datedRateSchema.optional(),
  next: datedRateSchema.optional(),
  ask: positiveDecimalSchema.optional(),
  bid: positiveDecimalSchema.optional(),
});
export type Rate = z.infer<typeof rateSchema>;
export const rateListSchema = createTolerantListSchema(rateSchema);

export const MAX_HISTORY_DAYS = 366;

const historyValueSchema = positiveDecimalSchema.nullable().default(null);
const rateHistoryPointSchema = z.object({
  date: calendarDateSchema,
  officialVes: historyValueSchema,
  p2pVes: historyValueSchema,
  eurVes: historyValueSchema,
  copVes: historyValueSchema,
  clpVes: historyValueSchema,
  usdtVes: historyValueSchema,
  /** Sent only when an operator entered the official values. */
  isManual: z.boolean().optional(),
});
export type RateHistoryPoint = z.infer<typeof rateHistoryPointSchema>;
export const rateHistorySchema = createTolerantListSchema(rateHistoryPointSchema);

export const HISTORY_FIELDS = {
  USD_OFF: 'officialVes',
  USD_P2P: 'p2pVes',
  EUR: 'eurVes',
  COP: 'copVes',
  CLP: 'clpVes',
  USDT: 'usdtVes',
} as const satisfies Record<RateCode, keyof RateHistoryPoint>;
