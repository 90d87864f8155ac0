import { Decimal, roundAmount, type Currency, type Money } from '../money';
import {
  applyExchangeRate,
  convertAtRate,
  divideRates,
  invertRate,
  type ExchangeRate,
} from '../rates';

export interface Tender {
  currency: Currency;
  paidAmount: string | null;
  /** Units of `currency` per unit of the price's currency. */
  rate: ExchangeRate | null;
}

export interface PaymentBalance {
  status: 'remaining' | 'change' | 'settled';
  /** The same balance in each currency that has a rate. */
  amounts: Money[];
  /** Change as whole dollars plus bolívares, because dollar coins do not circulate. */
  splitChange: [Money, Money] | null;
}

// Drops the error of the 40-digit divisions, so that 25.999… counts as 26 whole dollars.
const EXACT_FRACTION_DIGITS = 20;

function splitChange(
  usdChange: string | undefined,
  tenders: readonly Tender[]
): [Money, Money] | null {
  const findRate = (currency: Currency): ExchangeRate | null =>
    tenders.find((tender) => tender.currency === currency)?.rate ?? null;
  const vesPerUsd = divideRates(findRate('VES'), findRate('USD'));
  if (!usdChange || !vesPerUsd) return null;

  const wholeDollars = Decimal(usdChange).round(0, Decimal.roundDown);
  const vesAmount = convertAtRate(
    Decimal(usdChange).minus(wholeDollars).toFixed(),
    vesPerUsd,
    'VES'
  );
  if (wholeDollars.eq(0) || Decimal(vesAmount).eq(0)) return null;
  return [
    { currency: 'USD', amount: wholeDollars.toFixed() },
    { currency: 'VES', amount: vesAmount },
  ];
}

/** Returns null when a currency that was handed over has no rate. */
export function getPaymentBalance(
  price: string,
  tenders: readonly Tender[]
): PaymentBalance | null {
  let surplus = Decimal(price).neg();
  for (const { paidAmount, rate } of tenders) {
    if (!paidAmount) continue;
    if (!rate) return null;
    surplus = surplus.plus(applyExchangeRate(paidAmount, invertRate(rate)));
  }

  const exactAmounts = tenders.flatMap(({ currency, rate }) =>
    rate
      ? {
          currency,
          amount: Decimal(applyExchangeRate(surplus.abs().toFixed(), rate)).toFixed(
            EXACT_FRACTION_DIGITS
          ),
        }
      : []
  );
  const amounts = exactAmounts.map(({ currency, amount }) => ({
    currency,
    amount: roundAmount(amount, currency),
  }));
  if (amounts.every(({ amount }) => Decimal(amount).eq(0)))
    return { status: 'settled', amounts, splitChange: null };
  if (surplus.lt(0)) return { status: 'remaining', amounts, splitChange: null };
  return {
    status: 'change',
    amounts,
    splitChange: splitChange(
      exactAmounts.find(({ currency }) => currency === 'USD')?.amount,
      tenders
    ),
  };
}
