import { Decimal, type Currency } from '../money';
import type { RateCode, RateTable } from './schemas';

export const BASES = ['official', 'p2p'] as const;
export type Basis = (typeof BASES)[number];

/** Target units per source unit, as a fraction, so that a conversion divides only once. */
export interface ExchangeRate {
  numerator: string;
  denominator: string;
  /** True when a P2P value of EUR, COP or CLP was derived from the dollar's gap. */
  isEstimate: boolean;
  /** The stored rates that the fraction depends on. */
  rateCodes: RateCode[];
}

export interface PairQuery {
  sourceCurrency: Currency;
  targetCurrency: Currency;
  basis: Basis;
  rates: RateTable;
}

const IDENTITY_RATE: ExchangeRate = {
  numerator: '1',
  denominator: '1',
  isEstimate: false,
  rateCodes: [],
};

export function getOtherBasis(basis: Basis): Basis {
  return basis === 'official' ? 'p2p' : 'official';
}

export function isBasisSelectable(sourceCurrency: Currency, targetCurrency: Currency): boolean {
  const pair = [sourceCurrency, targetCurrency];
  if (sourceCurrency === targetCurrency) return sourceCurrency === 'USD';
  return pair.includes('USDT') ? pair.includes('USD') : pair.includes('VES');
}

function getEffectiveBasis({ sourceCurrency, targetCurrency, basis }: PairQuery): Basis {
  if (isBasisSelectable(sourceCurrency, targetCurrency)) return basis;
  // Without USDT the basis cancels, and the official basis also works with P2P disabled.
  return sourceCurrency === 'USDT' || targetCurrency === 'USDT' ? 'p2p' : 'official';
}

function getStoredRate(code: RateCode, rates: RateTable): ExchangeRate | null {
  const vesPerUnit = rates[code];
  return vesPerUnit ? { ...IDENTITY_RATE, numerator: vesPerUnit, rateCodes: [code] } : null;
}

function estimateP2pRate(code: RateCode, rates: RateTable): ExchangeRate | null {
  const vesPerUnit = rates[code];
  if (!vesPerUnit || !rates.USD_OFF || !rates.USD_P2P) return null;
  return {
    numerator: Decimal(vesPerUnit).times(rates.USD_P2P).toFixed(),
    denominator: rates.USD_OFF,
    isEstimate: true,
    rateCodes: [code, 'USD_P2P', 'USD_OFF'],
  };
}

function getVesRate(currency: Currency, basis: Basis, rates: RateTable): ExchangeRate | null {
  if (currency === 'VES') return IDENTITY_RATE;
  if (currency === 'USD') return getStoredRate(basis === 'official' ? 'USD_OFF' : 'USD_P2P', rates);
  if (currency === 'USDT' || basis === 'official') return getStoredRate(currency, rates);
  return estimateP2pRate(currency, rates);
}

function divideRates(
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

/** Returns null when a required rate is missing. A currency converts to itself at 1. */
export function getExchangeRate(query: PairQuery): ExchangeRate | null {
  const { sourceCurrency, targetCurrency, rates } = query;
  if (sourceCurrency === targetCurrency) return IDENTITY_RATE;
  const basis = getEffectiveBasis(query);
  return divideRates(
    getVesRate(sourceCurrency, basis, rates),
    getVesRate(targetCurrency, basis, rates)
  );
}

export function getDollarToDollarRate(sourceBasis: Basis, rates: RateTable): ExchangeRate | null {
  return divideRates(
    getVesRate('USD', sourceBasis, rates),
    getVesRate('USD', getOtherBasis(sourceBasis), rates)
  );
}

export function invertExchangeRate(rate: ExchangeRate): ExchangeRate {
  return { ...rate, numerator: rate.denominator, denominator: rate.numerator };
}
