import { createTolerantListSchema, positiveDecimalSchema } from '@morocota/core';
import { z } from 'zod';
import type { P2pPlatform } from './platform';

// OKX names a side after what the advertiser does.
const ADVERTISER_SIDES = { ask: 'sell', bid: 'buy' } as const;

const adListSchema = createTolerantListSchema(z.object({ price: positiveDecimalSchema })).default(
  []
);
const replySchema = z.object({
  code: z.literal(0),
  data: z.object({ buy: adListSchema, sell: adListSchema }),
});

export const okx: P2pPlatform = {
  buildRequest: (side) => ({
    path: `/v3/c2c/tradingOrders/books?quoteCurrency=VES&baseCurrency=USDT&side=${ADVERTISER_SIDES[side]}&paymentMethod=all&userType=all`,
  }),
  parsePrices: (reply, side) =>
    replySchema.parse(reply).data[ADVERTISER_SIDES[side]].map((ad) => ad.price),
};
