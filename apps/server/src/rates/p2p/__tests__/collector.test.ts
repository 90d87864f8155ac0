import express from 'express';
import { describe, expect, it } from 'vitest';
import { createRateSourcesApp } from '../../../../dev/rateSources/createRateSourcesApp';
import { storeP2pSample } from '../../../../test/fixtures/rates';
import { serveOnLoopback } from '../../../../test/serveOnLoopback';
import { setUpTestContext } from '../../../../test/setUpTestContext';
import { SOURCE_FAULTS } from '../../../../test/sourceFaults';
import { selectLatestP2pSample } from '../../queries/p2pSamples';
import { selectSourceStatuses } from '../../queries/sourceStatuses';
import { createP2pCollector } from '../collector';

const context = await setUpTestContext();

function createPlatform(quote) {
  return createRateSourcesApp({ getQuote: () => quote });
}

/** Returns a function that collects one sample from `platforms`, and returns the latest stored. */
async function createCollector(platforms) {
  const sourceOrigins = {};
  for (const [source, handleRequest] of Object.entries(platforms)) {
    sourceOrigins[source] = await serveOnLoopback(handleRequest);
  }
  const config = { ...context.config, p2pSources: Object.keys(platforms), sourceOrigins };
  const collectRates = createP2pCollector(
    { ...context, config },
    { timeoutMs: 1000, requestIntervalMs: 0 }
  );

  return async () => {
    context.clock.advanceTime(60_000);
    await collectRates(new AbortController().signal);
    return selectLatestP2pSample(context.pool);
  };
}

describe.each([
  ['binance', 'okx'],
  ['okx', 'bybit'],
  ['bybit', 'binance'],
])('%s', (source, fallbackSource) => {
  it('provides the ask and the bid', async () => {
    const collectSample = await createCollector({
      [source]: createPlatform({ ask: '745.000', bid: '743.000' }),
    });

    expect(await collectSample()).toMatchObject({ source, ask: '745', bid: '743' });
  });

  it.each(SOURCE_FAULTS)(`is replaced by ${fallbackSource} when it $name`, async (fault) => {
    const collectSample = await createCollector({
      [source]: fault.handleRequest,
      [fallbackSource]: createPlatform({ ask: '745', bid: '743' }),
    });

    expect((await collectSample()).source).toBe(fallbackSource);
    expect((await selectSourceStatuses(context.pool, [source]))[0].lastError).toMatch(
      fault.expectedError
    );
  });
});

it('keeps the last sample and its time when every platform fails', async () => {
  await storeP2pSample(context, { ask: '700', sampledAt: '2026-09-04T12:00:00Z' });
  const collectSample = await createCollector({
    binance: (_, response) => response.writeHead(403).end(),
  });

  expect(await collectSample()).toMatchObject({
    ask: '700',
    sampledAt: new Date('2026-09-04T12:00:00Z'),
  });
});

it('filters Binance ads by the value of 100 USD', async () => {
  await storeP2pSample(context, { ask: '1100' });
  const requestBodies = [];
  const binance = express().use(express.json(), (request, response) => {
    requestBodies.push(request.body);
    response.end();
  });

  await (
    await createCollector({ binance })
  )();

  expect(requestBodies[0].transAmount).toBe('110000');
});

describe('a move from 1000', () => {
  async function createCollectorAfter1000(platforms) {
    await storeP2pSample(context, { ask: '1000' });
    return createCollector(platforms);
  }

  it('is stored at once when it is exactly 10%', async () => {
    const collectSample = await createCollectorAfter1000({
      binance: createPlatform({ ask: '900', bid: '900' }),
    });

    expect((await collectSample()).ask).toBe('900');
  });

  it.each([
    ['stored when a second platform agrees', '775', '770'],
    ['rejected when a second platform disagrees', '1000', '1000'],
  ])('to 770 is %s', async (_title, okxPrice, expectedAsk) => {
    const collectSample = await createCollectorAfter1000({
      binance: createPlatform({ ask: '770', bid: '770' }),
      okx: createPlatform({ ask: okxPrice, bid: okxPrice }),
    });

    expect((await collectSample()).ask).toBe(expectedAsk);
  });

  it('to 770 is stored on the third consecutive sample', async () => {
    const collectSample = await createCollectorAfter1000({
      binance: createPlatform({ ask: '770', bid: '770' }),
    });

    const samples = [await collectSample(), await collectSample(), await collectSample()];

    expect(samples.map((sample) => sample.ask)).toEqual(['1000', '1000', '770']);
  });

  it('is not confirmed by three samples that disagree with each other', async () => {
    const quote = {};
    const collectSample = await createCollectorAfter1000({ binance: createPlatform(quote) });

    for (const price of ['770', '1500', '300']) {
      Object.assign(quote, { ask: price, bid: price });
      expect((await collectSample()).ask).toBe('1000');
    }
  });
});
