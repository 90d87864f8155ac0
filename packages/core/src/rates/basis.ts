import type { Currency } from '../money';

export const BASES = ['official', 'p2p'] as const;
export type Basis = (typeof BASES)[number];

export function getOtherBasis(basis: Basis): Basis {
  return basis === 'official' ? 'p2p' : 'official';
}

export function isBasisSelectable(sourceCurrency: Currency, targetCurrency: Currency): boolean {
  const pair = [sourceCurrency, targetCurrency];
  if (sourceCurrency === targetCurrency) return sourceCurrency === 'USD';
  return pair.includes('USDT') ? pair.includes('USD') : pair.includes('VES');
}

export function getEffectiveBasis(
  sourceCurrency: Currency,
  targetCurrency: Currency,
  basis: Basis
): Basis {
  if (isBasisSelectable(sourceCurrency, targetCurrency)) return basis;
  // Without USDT the basis cancels, and the official basis also works with P2P disabled.
  return sourceCurrency === 'USDT' || targetCurrency === 'USDT' ? 'p2p' : 'official';
}
