import { Decimal, type Currency } from '../money';
import { getEffectiveBasis, getOtherBasis, type Basis } from './basis';
import { createFixedRate, divideRates, type ExchangeRate } from './exchangeRate';
import type { RateCode, RateTable } from './schemas';

function getStoredRate(code: RateCode, rates: RateTable): ExchangeRate | null {
  const vesPerUnit = rates[code];
  return vesPerUnit ? { ...createFixedRate(vesPerUnit), rateCodes: [code] } : null;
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
  if (currency === 'VES') return createFixedRate('1');
  if (currency === 'USD') return getStoredRate(basis === 'official' ? 'USD_OFF' : 'USD_P2P', rates);
  if (currency === 'USDT' || basis === 'official') return getStoredRate(currency, rates);
  return estimateP2pRate(currency, rates);
}

export function getMarketRate(
  sourceCurrency: Currency,
  targetCurrency: Currency,
  basis: Basis,
  rates: RateTable
): ExchangeRate | null {
  if (sourceCurrency === targetCurrency) return createFixedRate('1');
  const effectiveBasis = getEffectiveBasis(sourceCurrency, targetCurrency, basis);
  return divideRates(
    getVesRate(sourceCurrency, effectiveBasis, rates),
    getVesRate(targetCurrency, effectiveBasis, rates)
  );
}

export function getDollarToDollarRate(sourceBasis: Basis, rates: RateTable): ExchangeRate | null {
  return divideRates(
    getVesRate('USD', sourceBasis, rates),
    getVesRate('USD', getOtherBasis(sourceBasis), rates)
  );
}
