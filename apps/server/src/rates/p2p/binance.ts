import { createTolerantListSchema, positiveDecimalSchema } from '@morocota/core';
import { z } from 'zod';
import type { P2pPlatform } from './platform';

const replySchema = z.object({
  code: z.literal('000000'),
  data: createTolerantListSchema(
    z.object({
      adv: z.object({ price: positiveDecimalSchema }),
      privilegeType: z.unknown().default(null),
    })
  ),
});

export const binance: P2pPlatform = {
  buildRequest: (side, tradeAmountVes) => ({
    path: '/bapi/c2c/v2/friendly/c2c/adv/search',
    jsonBody: {
      page: 1,
      rows: 20,
      asset: 'USDT',
      fiat: 'VES',
      tradeType: side === 'ask' ? 'BUY' : 'SELL',
      payTypes: [],
      // Without this filter, very small ads with extreme prices lead the list.
      transAmount: tradeAmountVes ?? undefined,
    },
  }),
  // An ad with a privilegeType is a paid placement.
  parsePrices: (reply) =>
    replySchema
      .parse(reply)
      .data.filter((ad) => ad.privilegeType === null)
      .map((ad) => ad.adv.price),
};
