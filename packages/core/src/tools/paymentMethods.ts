import { Decimal, roundAmount, type Money } from '../money';
import { getChangePercent, getShortfallPercent, sumMoney, type RateTable } from '../rates';

/** A shop states either its rate or its total in bolívares. */
export interface ShopQuote {
  kind: 'rate' | 'total';
  value: string;
}

export interface ShopTerms {
  vesTotal: string;
  vesPerUsd: string;
  /** How far the shop's rate is above the official one. Null without an official rate. */
  markupPct: string | null;
}

export function getShopTerms(
  usdPrice: string,
  { kind, value }: ShopQuote,
  rates: RateTable
): ShopTerms {
  const vesPerUsd = kind === 'rate' ? value : Decimal(value).div(usdPrice).toFixed();
  return {
    vesTotal: roundAmount(kind === 'total' ? value : Decimal(usdPrice).times(value), 'VES'),
    vesPerUsd,
    markupPct: rates.USD_OFF ? getChangePercent(rates.USD_OFF, vesPerUsd, 1) : null,
  };
}

export interface Purchase {
  usdPrice: string;
  vesTotal: string;
  /** The shop's pesos per dollar. Without it, pesos are not compared. */
  copPerUsd?: string | null;
  /** The discount and the tax apply to foreign currency only. */
  discountPct?: string;
  igtfPct?: string;
}

interface PaymentAmount extends Money {
  currency: 'VES' | 'USD' | 'USDT' | 'COP';
}

export interface PaymentMethod extends PaymentAmount {
  /** What the amount is worth in P2P dollars. */
  costUsd: string;
  /** Against cash dollars. Negative when this method costs more. */
  savingPct: string;
}

/** Returns the methods, cheapest first, or null without a P2P rate. `discountPct` must be below 100. */
export function rankPaymentMethods(
  { usdPrice, vesTotal, copPerUsd, discountPct = '0', igtfPct = '0' }: Purchase,
  rates: RateTable
): PaymentMethod[] | null {
  if (!rates.USD_P2P) return null;
  const cashUsd = Decimal(usdPrice)
    .times(Decimal(100).minus(discountPct))
    .times(Decimal(100).plus(igtfPct))
    .div(10_000)
    .toFixed();
  const amounts: PaymentAmount[] = [
    { currency: 'VES', amount: vesTotal },
    { currency: 'USD', amount: cashUsd },
    // Shops take one USDT for one dollar.
    { currency: 'USDT', amount: cashUsd },
  ];
  if (copPerUsd)
    amounts.push({ currency: 'COP', amount: Decimal(cashUsd).times(copPerUsd).toFixed() });

  return amounts
    .flatMap((money) => {
      const cost = sumMoney([money], 'USD', { basis: 'p2p', rates });
      return cost ? { ...money, cost } : [];
    })
    .sort((left, right) => Decimal(left.cost).cmp(right.cost))
    .map(({ currency, amount, cost }) => ({
      currency,
      amount: roundAmount(amount, currency),
      costUsd: roundAmount(cost, 'USD'),
      savingPct: getShortfallPercent(cashUsd, cost),
    }));
}
