import { z } from 'zod';
import { calendarDateSchema, instantSchema, positiveDecimalSchema } from '../api';

export const manualRateSchema = z.object({
  valueDate: calendarDateSchema,
  usdVes: positiveDecimalSchema,
  /** When omitted, the euro keeps its last value in dollars. */
  eurVes: positiveDecimalSchema.optional(),
});
export type ManualRate = z.infer<typeof manualRateSchema>;

export const sourceHealthSchema = z.object({
  sources: z.array(
    z.object({
      source: z.string(),
      lastSuccessAt: instantSchema.nullable(),
      lastFailureAt: instantSchema.nullable(),
      lastError: z.string().nullable(),
    })
  ),
  manualRates: z.array(manualRateSchema),
});
export type SourceHealth = z.infer<typeof sourceHealthSchema>;
