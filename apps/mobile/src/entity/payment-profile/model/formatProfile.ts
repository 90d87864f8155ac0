import {
  BANKS,
  DETAIL_FIELDS,
  formatAccountNumber,
  formatMoney,
  formatNationalId,
  formatPhoneNumber,
  isVenezuelanBankCode,
  type DetailField,
  type Language,
  type PaymentProfile,
} from '@morocota/core';
import { i18n } from '~/shared/i18n';

export function formatBank(bank: string): string {
  const listedBank = BANKS.find(({ code }) => code === bank);
  return listedBank ? `${bank} ${listedBank.name}` : bank;
}

/** Lists the filled details, with the text to show and the bare value to copy. */
export function listProfileDetails(
  profile: PaymentProfile
): { field: DetailField; text: string; value: string }[] {
  const texts: Partial<Record<DetailField, string>> = {
    bank: formatBank(profile.bank),
    phone: formatPhoneNumber(profile.phone),
  };
  if (isVenezuelanBankCode(profile.bank)) {
    texts.nationalId = formatNationalId(profile.nationalId);
    texts.account = formatAccountNumber(profile.account);
  }
  return DETAIL_FIELDS[profile.type]
    .filter((field) => profile[field])
    .map((field) => ({ field, text: texts[field] ?? profile[field], value: profile[field] }));
}

/** The message for the share sheet. It omits the profile's label, which is private. */
export function formatProfileText(
  profile: PaymentProfile,
  amount: string | null,
  language: Language
): string {
  const t = i18n.getFixedT(language);
  return [
    t(`payments.types.${profile.type}`),
    ...listProfileDetails(profile).map(
      ({ field, text }) => `${t(`payments.fields.${field}`)}: ${text}`
    ),
    ...(amount
      ? [`${t('payments.amount')}: ${formatMoney(amount, profile.currency, language)}`]
      : []),
  ].join('\n');
}
