export const P2P_SOURCE_NAMES = ['binance', 'okx', 'bybit'] as const;
export type P2pSourceName = (typeof P2P_SOURCE_NAMES)[number];
export type RateSourceName = 'bcv' | P2pSourceName;

export const SOURCE_LABELS: Record<RateSourceName, string> = {
  bcv: 'BCV',
  binance: 'Binance',
  okx: 'OKX',
  bybit: 'Bybit',
};
