import { Decimal, roundAmount, type Currency } from '../money';
import type { RateCode } from './schemas';

/** Target units per source unit, as a fraction, so that a conversion divides only once. */
export interface ExchangeRate {
  numerator: string;
  denominator: string;
  /** True when a P2P value of EUR, COP or CLP was derived from the dollar's gap. */
  isEstimate: boolean;
  /** The stored rates that the fraction depends on. */
  rateCodes: RateCode[];
}

export function createFixedRate(targetPerSource: string): ExchangeRate {
  return { numerator: targetPerSource, denominator: '1', isEstimate: false, rateCodes: [] };
}

export function invertRate(rate: ExchangeRate): ExchangeRate {
  return { ...rate, numerator: rate.denominator, denominator: rate.numerator };
}

export function divideRates(
  dividend: ExchangeRate | null,
  divisor: ExchangeRate | null
): ExchangeRate | null {
  if (!dividend || !divisor) return null;
  return {
    numerator: Decimal(dividend.numerator).times(divisor.denominator).toFixed(),
    denominator: Decimal(dividend.denominator).times(divisor.numerator).toFixed(),
    isEstimate: dividend.isEstimate || divisor.isEstimate,
    rateCodes: [...dividend.rateCodes, ...divisor.rateCodes],
  };
}

/** Returns the unrounded product, for callers that sum or compare before rounding. */
export function applyExchangeRate(amount: string, rate: ExchangeRate): string {
  return Decimal(amount).times(rate.numerator).div(rate.denominator).toFixed();
}

/** Returns the product, rounded to the fraction digits of `targetCurrency`. */
export function convertAtRate(
  amount: string,
  rate: ExchangeRate,
  targetCurrency: Currency
): string {
  return roundAmount(applyExchangeRate(amount, rate), targetCurrency);
}
