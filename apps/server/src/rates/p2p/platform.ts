import type { BookSide } from './quote';

/** Describes the order book API of one P2P platform. */
export interface P2pPlatform {
  /** `tradeAmountVes` is the size of a typical trade, or null while no rate is known. */
  buildRequest(side: BookSide, tradeAmountVes: string | null): { path: string; jsonBody?: object };
  parsePrices(reply: unknown, side: BookSide): string[];
}
