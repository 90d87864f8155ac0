import { CURRENCIES, Decimal, sumDecimals, type Currency, type Money } from '../money';
import { getExchangeRate, type RateContext } from './convertAmount';
import { applyExchangeRate } from './exchangeRate';

/** Returns the unrounded sum in `targetCurrency`, or null when a required rate is missing. */
export function sumMoney(
  values: readonly Money[],
  targetCurrency: Currency,
  context: RateContext
): string | null {
  const subtotals: string[] = [];
  for (const sourceCurrency of CURRENCIES) {
    const amounts = values
      .filter(({ currency }) => currency === sourceCurrency)
      .map(({ amount }) => amount);
    if (amounts.length === 0) continue;
    const rate = getExchangeRate({ ...context, sourceCurrency, targetCurrency });
    if (!rate) return null;
    subtotals.push(applyExchangeRate(sumDecimals(amounts).toFixed(), rate));
  }
  return sumDecimals(subtotals).toFixed();
}

export function negateMoney({ amount, currency }: Money): Money {
  return { amount: Decimal(amount).neg().toFixed(), currency };
}
