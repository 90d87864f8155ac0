import { z } from 'zod';
import { emailSchema } from '../account';
import { isValidAccountNumber } from './accountNumber';
import { findBank, isVenezuelanBankCode } from './banks';
import { compactIdentifier } from './compactIdentifier';
import { normalizeNationalId } from './nationalId';
import { DETAIL_FIELDS, paymentProfileSchema, type DetailField } from './paymentProfile';
import { normalizeMobileNumber, normalizeUsPhoneNumber } from './phoneNumber';

const fieldsSchema = paymentProfileSchema.omit({
  id: true,
  feePct: true,
  feeMinimum: true,
  feeFixed: true,
  createdAt: true,
});
export type ProfileFormValues = z.infer<typeof fieldsSchema>;

/** `error` applies when `value` is null. */
interface DetailResult {
  value: string | null;
  error?: string;
}

function listRequiredFields({ type, phone }: ProfileFormValues): DetailField[] {
  if (type === 'pago_movil') return ['bank', 'nationalId', 'phone'];
  if (type === 'transfer') return ['holder', 'bank', 'account'];
  return phone ? ['holder'] : ['holder', 'email'];
}

function normalizeAccount(text: string, bankCode: string): DetailResult {
  const account = compactIdentifier(text);
  if (!isValidAccountNumber(account)) return { value: null, error: 'invalid_account' };
  return { value: account.startsWith(bankCode) ? account : null, error: 'account_bank_mismatch' };
}

function normalizeDetail(field: DetailField, values: ProfileFormValues): DetailResult {
  const text = values[field];
  const bank = findBank(values.bank)?.code ?? values.bank;
  const isForeignTransfer = values.type === 'transfer' && !isVenezuelanBankCode(bank);
  if (isForeignTransfer) return { value: text };

  switch (field) {
    case 'holder':
      return { value: text };
    case 'bank':
      return { value: isVenezuelanBankCode(bank) ? bank : null, error: 'invalid_bank' };
    case 'account':
      return normalizeAccount(text, bank);
    case 'nationalId':
      return { value: normalizeNationalId(text), error: 'invalid_national_id' };
    case 'email':
      return { value: emailSchema.safeParse(text).data ?? null, error: 'invalid_email' };
    case 'phone':
      return values.type === 'zelle'
        ? { value: normalizeUsPhoneNumber(text), error: 'invalid_us_phone' }
        : { value: normalizeMobileNumber(text), error: 'invalid_mobile' };
  }
}

/** Validates and normalises a profile. Each issue's message is a key that the app translates. */
export const profileFormSchema = fieldsSchema.transform((values, context): ProfileFormValues => {
  const details = { bank: '', phone: '', nationalId: '', account: '', email: '', holder: '' };
  for (const field of DETAIL_FIELDS[values.type]) {
    const emptyResult = {
      value: listRequiredFields(values).includes(field) ? null : '',
      error: 'required',
    };
    const { value, error } = values[field] ? normalizeDetail(field, values) : emptyResult;
    if (value === null) context.addIssue({ code: 'custom', path: [field], message: error });
    else details[field] = value;
  }
  const currency = { pago_movil: 'VES', zelle: 'USD', transfer: values.currency } as const;
  return { ...values, ...details, currency: currency[values.type] };
});
