import { setTimeout as sleep } from 'node:timers/promises';
import { downloadBody } from '../downloadBody';
import type { P2pSourceName } from '../sourceNames';
import { binance } from './binance';
import { bybit } from './bybit';
import { okx } from './okx';
import type { P2pPlatform } from './platform';
import { getBookPrice, type BookSide, type P2pQuote } from './quote';

const PLATFORMS: Record<P2pSourceName, P2pPlatform> = { binance, okx, bybit };

export interface RequestTiming {
  timeoutMs: number;
  /** The delay between the ask request and the bid request. */
  requestIntervalMs: number;
}

interface QuoteOptions extends RequestTiming {
  origin: string;
  tradeAmountVes: string | null;
  signal: AbortSignal;
}

export async function fetchQuote(source: P2pSourceName, options: QuoteOptions): Promise<P2pQuote> {
  const { origin, tradeAmountVes, timeoutMs, requestIntervalMs, signal } = options;
  const platform = PLATFORMS[source];

  async function fetchPrice(side: BookSide): Promise<string> {
    const { path, jsonBody } = platform.buildRequest(side, tradeAmountVes);
    const body = await downloadBody(new URL(path, origin), { signal, timeoutMs, jsonBody });
    return getBookPrice(platform.parsePrices(JSON.parse(body.toString()), side), side);
  }

  const ask = await fetchPrice('ask');
  await sleep(requestIntervalMs, undefined, { signal });
  return { ask, bid: await fetchPrice('bid') };
}
