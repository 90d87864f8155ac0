import { NUMBER_SEPARATORS, type Language } from '../locale';
import { getCurrencySymbol, roundAmount, type Currency } from './currency';
import { Decimal } from './decimal';
import type { ParseAmountOptions } from './parseAmount';

// These functions avoid Intl, whose output under Hermes varies by phone.

/** Applies the separators of `language` to a decimal string and keeps every digit. */
export function formatDecimal(value: string, language: Language): string {
  const { decimal, grouping } = NUMBER_SEPARATORS[language];
  const [integerPart = '', fractionPart] = value.split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, grouping);
  return fractionPart === undefined ? groupedPart : groupedPart + decimal + fractionPart;
}

/** Formats without grouping, which is what a bank's amount field accepts. */
export function formatUngroupedDecimal(value: string, language: Language): string {
  return value.replace('.', NUMBER_SEPARATORS[language].decimal);
}

export function formatMoney(amount: string, currency: Currency, language: Language): string {
  return `${formatDecimal(roundAmount(amount, currency), language)} ${getCurrencySymbol(currency)}`;
}

/** Formats a rate with 2 to `maxFractionDigits` fraction digits. */
export function formatRate(rate: string, language: Language, maxFractionDigits = 8): string {
  const roundedRate = Decimal(rate).round(maxFractionDigits);
  const digits = roundedRate.eq(roundedRate.round(2))
    ? roundedRate.toFixed(2)
    : roundedRate.toFixed();
  return formatDecimal(digits, language);
}

/** Formats a rate for a card: 2 fraction digits, or up to 4 for a rate below 10. */
export function formatShortRate(rate: string, language: Language): string {
  return formatRate(rate, language, Decimal(rate).abs().lt(10) ? 4 : 2);
}

export function formatPercent(percent: string, language: Language): string {
  return formatDecimal(percent, language) + (language === 'es' ? ' %' : '%');
}

/** Formats an amount for a text field, so that `parseAmount` with the same options reads it back. */
export function formatAmountInput(
  amount: string,
  language: Language,
  { isMeasurement }: ParseAmountOptions = {}
): string {
  if (isMeasurement) return formatUngroupedDecimal(amount, language);
  return formatDecimal(amount.replace(/\.\d$/, '$&0'), language);
}
