import { Decimal, type Currency } from '../money';
import {
  applyExchangeRate,
  convertAtRate,
  createFixedRate,
  divideRates,
  getExchangeRate,
  type RateContext,
} from '../rates';

export const MIN_LITRES = '0.1';
export const MAX_LITRES = '200';

export interface FuelOrder {
  /** A number of litres, or an amount of money to spend. */
  quantity: string;
  unit: 'litres' | Currency;
  usdPerLitre: string;
}

export function isLitresInRange(litres: string): boolean {
  return Decimal(litres).gte(MIN_LITRES) && Decimal(litres).lte(MAX_LITRES);
}

/** Returns the unrounded litres, or null when a required rate is missing. */
export function getFuelLitres(
  { quantity, unit, usdPerLitre }: FuelOrder,
  context: RateContext
): string | null {
  if (unit === 'litres') return quantity;
  const usdRate = getExchangeRate({ ...context, sourceCurrency: unit, targetCurrency: 'USD' });
  const litresPerUnit = divideRates(usdRate, createFixedRate(usdPerLitre));
  return litresPerUnit && applyExchangeRate(quantity, litresPerUnit);
}

/** Returns null when a required rate is missing. */
export function getFuelTotal(
  { quantity, unit, usdPerLitre }: FuelOrder,
  targetCurrency: Currency,
  context: RateContext
): string | null {
  const amount = unit === 'litres' ? Decimal(quantity).times(usdPerLitre).toFixed() : quantity;
  const rate = getExchangeRate({
    ...context,
    sourceCurrency: unit === 'litres' ? 'USD' : unit,
    targetCurrency,
  });
  return rate && convertAtRate(amount, rate, targetCurrency);
}
