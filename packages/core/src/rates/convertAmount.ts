import { Decimal, roundAmount } from '../money';
import { getExchangeRate, type ExchangeRate, type PairQuery } from './exchangeRate';

export interface Conversion {
  /** Rounded to the fraction digits of the target currency. */
  amount: string;
  rate: ExchangeRate;
}

/** Returns the unrounded product, for callers that sum or compare before rounding. */
export function applyExchangeRate(amount: string, rate: ExchangeRate): string {
  return Decimal(amount).times(rate.numerator).div(rate.denominator).toFixed();
}

/** Returns null when a rate that the pair needs is missing. */
export function convertAmount(query: PairQuery & { amount: string }): Conversion | null {
  const rate = getExchangeRate(query);
  if (!rate) return null;
  return { amount: roundAmount(applyExchangeRate(query.amount, rate), query.targetCurrency), rate };
}
