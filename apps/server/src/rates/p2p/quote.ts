import { Decimal, sumDecimals } from '@morocota/core';

const BEST_AD_COUNT = 10;
const MIN_AD_COUNT = 5;

/** A user buys USDT at the ask and sells it at the bid. */
export type BookSide = 'ask' | 'bid';
export type P2pQuote = Record<BookSide, string>;

/** Returns the median of the ten best prices, which a few extreme ads cannot move. */
export function getBookPrice(prices: string[], side: BookSide): string {
  if (prices.length < MIN_AD_COUNT) {
    throw new Error(
      `Received ${prices.length} ads for side=${side}; expected at least ${MIN_AD_COUNT}`
    );
  }
  const ascendingPrices = prices.toSorted((left, right) => Decimal(left).cmp(right));
  const bestPrices =
    side === 'ask'
      ? ascendingPrices.slice(0, BEST_AD_COUNT)
      : ascendingPrices.slice(-BEST_AD_COUNT);
  const middleIndex = (bestPrices.length - 1) / 2;
  const middlePrices = bestPrices.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return sumDecimals(middlePrices).div(middlePrices.length).toFixed();
}

export function getMidpoint({ ask, bid }: P2pQuote): string {
  return Decimal(ask).plus(bid).div(2).toFixed();
}

/** Compares both published values, the midpoint and the bid. `tolerance` is a fraction. */
export function isQuoteWithinTolerance(
  quote: P2pQuote,
  reference: P2pQuote,
  tolerance: string
): boolean {
  const isWithinTolerance = (value: string, referenceValue: string): boolean =>
    Decimal(value).minus(referenceValue).abs().lte(Decimal(referenceValue).times(tolerance));
  return (
    isWithinTolerance(getMidpoint(quote), getMidpoint(reference)) &&
    isWithinTolerance(quote.bid, reference.bid)
  );
}
