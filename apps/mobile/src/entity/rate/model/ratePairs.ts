import type { Basis, Currency, RateCode } from '@morocota/core';

/** The currency and basis whose value in bolívares each stored rate is. */
export const RATE_PAIRS: Record<RateCode, { currency: Currency; basis: Basis }> = {
  USD_OFF: { currency: 'USD', basis: 'official' },
  USD_P2P: { currency: 'USD', basis: 'p2p' },
  EUR: { currency: 'EUR', basis: 'official' },
  COP: { currency: 'COP', basis: 'official' },
  CLP: { currency: 'CLP', basis: 'official' },
  USDT: { currency: 'USDT', basis: 'p2p' },
};
