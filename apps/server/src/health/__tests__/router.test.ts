import request from 'supertest';
import { expect, it } from 'vitest';
import { storeExampleRates } from '../../../test/fixtures/rates';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { createApp } from '../../createApp';

const context = await setUpTestContext();

it('reports the last success of each source', async () => {
  context.clock.setNow('2027-01-08T12:00:00Z');
  await storeExampleRates(context);

  expect((await request(createApp(context)).get('/health')).body.sources).toEqual([
    { source: 'bcv', lastSuccessAt: '2027-01-08T12:00:00.000Z' },
    { source: 'binance', lastSuccessAt: null },
    { source: 'okx', lastSuccessAt: null },
    { source: 'bybit', lastSuccessAt: null },
  ]);
});
