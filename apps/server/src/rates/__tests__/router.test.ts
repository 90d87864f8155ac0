import request from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  storeExampleRates,
  storeOfficialRates,
  storeP2pSample,
} from '../../../test/fixtures/rates';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { createApp } from '../../createApp';

const context = await setUpTestContext();
const app = createApp(context);
const appWithoutP2p = createApp({ ...context, config: { ...context.config, p2pSources: [] } });

async function storeFridayAndMonday() {
  await storeOfficialRates(context, '2026-09-04', { USD_OFF: '807.3862' });
  await storeOfficialRates(context, '2026-09-07', { USD_OFF: '813.7361' });
}

beforeEach(() => context.clock.setNow('2026-09-04T19:00:00-04:00'));

describe('GET /rates', () => {
  it('returns an empty list before the first collection', async () => {
    expect((await request(app).get('/rates')).body).toEqual([]);
  });

  it("serves Friday's rate, with Monday's as next, on Friday evening", async () => {
    await storeFridayAndMonday();

    expect((await request(app).get('/rates')).body).toEqual([
      {
        code: 'USD_OFF',
        vesPerUnit: '807.3862',
        source: 'BCV',
        fetchedAt: '2026-09-04T23:00:00Z',
        valueDate: '2026-09-04',
        next: { valueDate: '2026-09-07', vesPerUnit: '813.7361' },
      },
    ]);
  });

  it.each(['2026-09-05', '2026-09-06', '2026-09-07', '2026-12-01'])(
    "serves Monday's rate, with Friday's as previous, on %s",
    async (date) => {
      await storeFridayAndMonday();
      context.clock.setNow(`${date}T00:00:00-04:00`);

      expect((await request(app).get('/rates')).body).toMatchObject([
        { vesPerUnit: '813.7361', previous: { valueDate: '2026-09-04', vesPerUnit: '807.3862' } },
      ]);
    }
  );

  it('serves the midpoint as USD_P2P and the bid as USDT', async () => {
    await storeP2pSample(context, { ask: '746.65', bid: '743' });

    expect((await request(app).get('/rates')).body).toMatchObject([
      { code: 'USD_P2P', vesPerUnit: '744.825', source: 'Binance', ask: '746.65', bid: '743' },
      { code: 'USDT', vesPerUnit: '743' },
    ]);
  });

  it('omits stored P2P values when P2P is disabled', async () => {
    await storeExampleRates(context);

    const { body } = await request(appWithoutP2p).get('/rates');

    expect(body.map((rate) => rate.code)).toEqual(['USD_OFF', 'EUR', 'COP', 'CLP']);
  });

  it('answers 304 to a matching ETag', async () => {
    const { headers } = await request(app).get('/rates');

    expect((await request(app).get('/rates').set('If-None-Match', headers.etag)).status).toBe(304);
  });

  it.each([
    ['gzip', 'gzip'],
    ['identity', undefined],
    ['gzip;q=0', undefined],
  ])('answers Accept-Encoding %s with Content-Encoding %s', async (accepted, expected) => {
    const { headers } = await request(app).get('/rates').set('Accept-Encoding', accepted);

    expect(headers['content-encoding']).toBe(expected);
  });
});

describe('GET /rates/history', () => {
  it('gives a weekend the rate of Monday, and omits days outside the stored data', async () => {
    await storeFridayAndMonday();
    context.clock.setNow('2026-09-08T12:00:00-04:00');

    const { body } = await request(app).get('/rates/history');

    expect(body.map((point) => [point.date, point.officialVes])).toEqual([
      ['2026-09-04', '807.3862'],
      ['2026-09-05', '813.7361'],
      ['2026-09-06', '813.7361'],
      ['2026-09-07', '813.7361'],
    ]);
  });

  it('uses the last P2P sample of each Caracas day', async () => {
    await storeP2pSample(context, { ask: '900', sampledAt: '2026-09-03T08:00:00-04:00' });
    await storeP2pSample(context, { ask: '910', sampledAt: '2026-09-03T23:59:00-04:00' });
    await storeP2pSample(context, { ask: '920', sampledAt: '2026-09-04T00:00:00-04:00' });

    expect((await request(app).get('/rates/history?days=2')).body).toMatchObject([
      { date: '2026-09-03', p2pVes: '910', officialVes: null },
      { date: '2026-09-04', p2pVes: '920', officialVes: null },
    ]);
  });

  it('omits stored P2P values when P2P is disabled', async () => {
    await storeExampleRates(context);

    expect((await request(appWithoutP2p).get('/rates/history')).body).toEqual([
      {
        date: '2026-09-04',
        officialVes: '40',
        p2pVes: null,
        eurVes: '44',
        copVes: '0.01',
        clpVes: '0.04',
        usdtVes: null,
      },
    ]);
  });

  it.each(['0', '367', '1.5', 'abc'])('answers 400 to days=%s', async (days) => {
    const response = await request(app).get(`/rates/history?days=${days}`);

    expect([response.status, response.body.code]).toEqual([400, 'invalid_input']);
  });
});
