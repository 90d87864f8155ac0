import { z } from 'zod';
import { decimalSchema, positiveDecimalSchema } from '../api';

/** The values that an operator can change without a new release. The defaults are from press reports. */
export const remoteConfigSchema = z.object({
  /** USD per litre. */
  fuelPrices: z
    .object({
      gasoline: positiveDecimalSchema.default('0.50'),
      diesel: positiveDecimalSchema.default('0.50'),
      super_premium: positiveDecimalSchema.default('1.00'),
    })
    .prefault({}),
  pagoMovilFee: z
    .object({
      feePct: decimalSchema.default('0.3'),
      feeMinimum: decimalSchema.default('14'),
      feeFixed: decimalSchema.default('0'),
    })
    .prefault({}),
  taxes: z.object({ igtfPct: decimalSchema.default('3') }).prefault({}),
});
export type RemoteConfig = z.infer<typeof remoteConfigSchema>;

export const DEFAULT_REMOTE_CONFIG = remoteConfigSchema.parse({});
