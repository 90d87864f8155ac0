import { z } from 'zod';
import { decimalSchema, instantSchema } from '../api';
import type { Language } from '../locale';
import { formatUngroupedDecimal } from '../money';
import type { Region } from '../region';

export const PAYMENT_TYPES = ['pago_movil', 'zelle', 'transfer'] as const;
export type PaymentType = (typeof PAYMENT_TYPES)[number];

export const PROFILE_CURRENCIES = ['VES', 'USD', 'EUR', 'COP', 'CLP'] as const;
const MAX_PROFILE_TEXT_LENGTH = 120;

export type DetailField = 'bank' | 'phone' | 'nationalId' | 'account' | 'email' | 'holder';

/** The details of each type, in display order. */
export const DETAIL_FIELDS: Record<PaymentType, DetailField[]> = {
  pago_movil: ['bank', 'phone', 'nationalId', 'holder'],
  zelle: ['email', 'phone', 'holder'],
  transfer: ['bank', 'account', 'nationalId', 'holder'],
};

const textSchema = z.string().trim().max(MAX_PROFILE_TEXT_LENGTH, 'too_long');

/** A detail that the type does not have is an empty string. */
export const paymentProfileSchema = z.object({
  id: z.uuid(),
  type: z.enum(PAYMENT_TYPES),
  label: textSchema,
  holder: textSchema,
  nationalId: textSchema,
  bank: textSchema,
  phone: textSchema,
  email: textSchema,
  account: textSchema,
  currency: z.enum(PROFILE_CURRENCIES),
  international: z.boolean(),
  feePct: decimalSchema,
  feeMinimum: decimalSchema,
  feeFixed: decimalSchema,
  createdAt: instantSchema,
});
export type PaymentProfile = z.infer<typeof paymentProfileSchema>;

export function isNewProfileInternational(
  deviceCountry: string | null,
  regionSetting: Region
): boolean {
  return deviceCountry !== 'VE' || regionSetting === 'intl';
}

/** The lines that bank apps read from the clipboard for a Pago Móvil. No bank documents this format. */
export function formatBankAppText(
  { bank, phone, nationalId }: PaymentProfile,
  amount: string | null,
  language: Language
): string {
  return [
    bank,
    phone,
    nationalId,
    ...(amount ? [formatUngroupedDecimal(amount, language)] : []),
  ].join('\n');
}
