import type { Currency } from '../money';
import type { Basis } from './basis';
import type { CustomRate } from './customRate';
import {
  applyExchangeRate,
  convertAtRate,
  createFixedRate,
  divideRates,
  invertRate,
  type ExchangeRate,
} from './exchangeRate';
import { getMarketRate } from './marketRate';
import type { RateTable } from './schemas';

/** Everything that decides the rate of any pair. */
export interface RateContext {
  basis: Basis;
  rates: RateTable;
  customRate?: CustomRate | null;
}

export interface CurrencyPair {
  sourceCurrency: Currency;
  targetCurrency: Currency;
}

export type PairQuery = RateContext & CurrencyPair;

export interface Conversion {
  /** Rounded to the fraction digits of the target currency. */
  amount: string;
  rate: ExchangeRate;
}

/**
 * A custom rate prices one of its currencies in the other, the anchor, which keeps its market
 * value. All pairs on a screen thus stay consistent. The anchor is USD, or else VES, if present.
 */
function orientCustomRate({ baseCurrency, quoteCurrency, quotePerBase }: CustomRate): {
  priced: Currency;
  anchor: Currency;
  anchorPerPriced: ExchangeRate;
} {
  const rate = createFixedRate(quotePerBase);
  const isQuoteAnchor =
    quoteCurrency === 'USD' || (quoteCurrency === 'VES' && baseCurrency !== 'USD');
  return isQuoteAnchor
    ? { priced: baseCurrency, anchor: quoteCurrency, anchorPerPriced: rate }
    : { priced: quoteCurrency, anchor: baseCurrency, anchorPerPriced: invertRate(rate) };
}

/** Returns null when a required rate is missing. A currency converts to itself at 1. */
export function getExchangeRate({
  sourceCurrency,
  targetCurrency,
  basis,
  rates,
  customRate,
}: PairQuery): ExchangeRate | null {
  if (customRate && sourceCurrency !== targetCurrency) {
    const { priced, anchor, anchorPerPriced } = orientCustomRate(customRate);
    if (sourceCurrency === priced)
      return divideRates(anchorPerPriced, getMarketRate(targetCurrency, anchor, basis, rates));
    if (targetCurrency === priced)
      return divideRates(getMarketRate(sourceCurrency, anchor, basis, rates), anchorPerPriced);
  }
  return getMarketRate(sourceCurrency, targetCurrency, basis, rates);
}

/** Returns null when a rate that the pair needs is missing. */
export function convertAmount(query: PairQuery & { amount: string }): Conversion | null {
  const rate = getExchangeRate(query);
  if (!rate) return null;
  return { amount: convertAtRate(query.amount, rate, query.targetCurrency), rate };
}

/** Returns the unrounded value of one source unit, or null when a required rate is missing. */
export function getUnitRate(query: PairQuery): string | null {
  const rate = getExchangeRate(query);
  return rate && applyExchangeRate('1', rate);
}
