import { Decimal, FRACTION_DIGITS, roundAmount, type Currency } from '../money';
import { getTotalWithFee } from '../payments';
import {
  applyExchangeRate,
  convertAtRate,
  convertAmount,
  getMarketRate,
  getShortfallPercent,
  invertRate,
  sumMoney,
  type CurrencyPair,
  type ExchangeRate,
  type RateTable,
} from '../rates';

export interface RemittanceRequest extends CurrencyPair {
  /** `amount` is what is sent, what must arrive, or what must arrive expressed in official dollars. */
  amountKind: 'sent' | 'received' | 'received_official_usd';
  amount: string;
  /** Without it, the market estimate applies. */
  agentRate?: ExchangeRate | null;
  feePct?: string;
  feeFixed?: string;
}

export interface Remittance {
  sentAmount: string;
  /** `sentAmount` plus the fee. */
  totalAmount: string;
  receivedAmount: string;
  receivedOfficialUsd: string | null;
  /** 1 − agent rate / market rate. Null unless both are known. */
  marginPct: string | null;
}

function roundAmountUp(amount: string, currency: Currency): string {
  return Decimal(amount).toFixed(FRACTION_DIGITS[currency], Decimal.roundUp);
}

function getSentAmount(
  { amountKind, amount, sourceCurrency, targetCurrency }: RemittanceRequest,
  rate: ExchangeRate,
  rates: RateTable
): string | null {
  if (amountKind === 'sent') return roundAmount(amount, sourceCurrency);
  const targetAmount = sumMoney(
    [{ amount, currency: amountKind === 'received' ? targetCurrency : 'USD' }],
    targetCurrency,
    { basis: 'official', rates }
  );
  // Both steps round up, so that the amount that arrives is never short.
  return (
    targetAmount &&
    roundAmountUp(
      applyExchangeRate(roundAmountUp(targetAmount, targetCurrency), invertRate(rate)),
      sourceCurrency
    )
  );
}

/** Returns null when a required rate is missing. */
export function getRemittance(request: RemittanceRequest, rates: RateTable): Remittance | null {
  const { sourceCurrency, targetCurrency, agentRate, feePct = '0', feeFixed = '0' } = request;
  const marketRate = getMarketRate(sourceCurrency, targetCurrency, 'p2p', rates);
  const rate = agentRate ?? marketRate;
  const sentAmount = rate && getSentAmount(request, rate, rates);
  if (!rate || !sentAmount) return null;

  const receivedAmount = convertAtRate(sentAmount, rate, targetCurrency);
  return {
    sentAmount,
    totalAmount: getTotalWithFee(sentAmount, { feePct, feeFixed, feeMinimum: '0' }, sourceCurrency),
    receivedAmount,
    receivedOfficialUsd:
      convertAmount({
        amount: receivedAmount,
        sourceCurrency: targetCurrency,
        targetCurrency: 'USD',
        basis: 'official',
        rates,
      })?.amount ?? null,
    marginPct:
      agentRate && marketRate
        ? getShortfallPercent(applyExchangeRate('1', marketRate), applyExchangeRate('1', agentRate))
        : null,
  };
}
