import { createTolerantListSchema, positiveDecimalSchema } from '@morocota/core';
import { z } from 'zod';
import type { P2pPlatform } from './platform';

const replySchema = z.object({
  ret_code: z.literal(0),
  result: z.object({ items: createTolerantListSchema(z.object({ price: positiveDecimalSchema })) }),
});

export const bybit: P2pPlatform = {
  buildRequest: (side) => ({
    path: '/fiat/otc/item/online',
    jsonBody: {
      tokenId: 'USDT',
      currencyId: 'VES',
      payment: [],
      side: side === 'ask' ? '1' : '0',
      size: '10',
      page: '1',
      amount: '',
    },
  }),
  parsePrices: (reply) => replySchema.parse(reply).result.items.map((ad) => ad.price),
};
