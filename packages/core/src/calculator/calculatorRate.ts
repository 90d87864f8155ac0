import {
  getDollarToDollarRate,
  getExchangeRate,
  type ExchangeRate,
  type PairQuery,
} from '../rates';

/** In the calculator alone, USD to USD converts from the dollar of `basis` to the other dollar. */
export function getCalculatorRate(query: PairQuery): ExchangeRate | null {
  const isDollarPair = query.sourceCurrency === 'USD' && query.targetCurrency === 'USD';
  return isDollarPair ? getDollarToDollarRate(query.basis, query.rates) : getExchangeRate(query);
}
