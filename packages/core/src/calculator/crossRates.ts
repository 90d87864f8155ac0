import type { Currency } from '../money';
import {
  BASES,
  getOtherBasis,
  isBasisSelectable,
  isCustomRateApplicable,
  type Basis,
  type ExchangeRate,
  type PairQuery,
} from '../rates';
import { getCalculatorRate } from './calculatorRate';

export interface CrossRateRow {
  currency: Currency;
  /** The dollar that a USD row counts. Null for other currencies, and where the basis cancels. */
  dollarBasis: Basis | null;
  rate: ExchangeRate | null;
}

function listRowsForPair(query: PairQuery): CrossRateRow[] {
  const { sourceCurrency, targetCurrency: currency, basis } = query;
  if (currency === 'USD' && sourceCurrency === 'USD') {
    return [{ currency, dollarBasis: getOtherBasis(basis), rate: getCalculatorRate(query) }];
  }
  if (currency === sourceCurrency) return [];
  const isCustomPair =
    query.customRate && isCustomRateApplicable(query.customRate, [sourceCurrency, currency]);
  if (currency === 'USD' && !isCustomPair && isBasisSelectable(sourceCurrency, currency)) {
    return BASES.map((dollarBasis) => ({
      currency,
      dollarBasis,
      rate: getCalculatorRate({ ...query, basis: dollarBasis }),
    }));
  }
  return [{ currency, dollarBasis: null, rate: getCalculatorRate(query) }];
}

export function listCrossRates(
  query: Omit<PairQuery, 'targetCurrency'>,
  targetCurrencies: readonly Currency[]
): CrossRateRow[] {
  return targetCurrencies.flatMap((targetCurrency) =>
    listRowsForPair({ ...query, targetCurrency })
  );
}
