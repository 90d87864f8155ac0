import { Decimal, type DecimalValue } from './decimal';

export const CURRENCIES = ['VES', 'USD', 'EUR', 'COP', 'CLP', 'USDT'] as const;
export type Currency = (typeof CURRENCIES)[number];

export interface Money {
  amount: string;
  currency: Currency;
}

export const FRACTION_DIGITS: Record<Currency, number> = {
  VES: 2,
  USD: 2,
  EUR: 2,
  COP: 0,
  CLP: 0,
  USDT: 2,
};

/** Rounds half-even to the fraction digits of `currency`. Call it once, on the final result. */
export function roundAmount(amount: string | DecimalValue, currency: Currency): string {
  const fractionDigits = FRACTION_DIGITS[currency];
  return Decimal(amount).round(fractionDigits).toFixed(fractionDigits);
}

export function getCurrencySymbol(currency: Currency): string {
  return currency === 'VES' ? 'Bs' : currency;
}
