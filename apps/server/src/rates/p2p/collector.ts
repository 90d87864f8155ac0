import { Decimal } from '@morocota/core';
import type { Dependencies } from '../../dependencies';
import { selectLatestP2pSample, upsertP2pSample, type P2pSample } from '../queries/p2pSamples';
import { upsertSourceSuccess } from '../queries/sourceStatuses';
import { reportSourceFailure } from '../reportSourceFailure';
import { fetchQuote, type RequestTiming } from './fetchQuote';
import { getMidpoint, isQuoteWithinTolerance, type P2pQuote } from './quote';

const MAX_UNCONFIRMED_MOVE = '0.10';
const AGREEMENT_TOLERANCE = '0.05';
const CONFIRMING_SAMPLE_COUNT = 3;
const TYPICAL_TRADE_USD = 100;

/** Yields a sample from each platform that answers, in configured order, and only on demand. */
async function* fetchSamples(
  dependencies: Dependencies,
  options: RequestTiming & { tradeAmountVes: string | null; signal: AbortSignal }
): AsyncGenerator<P2pSample, undefined> {
  const { pool, clock, config } = dependencies;
  for (const source of config.p2pSources) {
    try {
      const quote = await fetchQuote(source, { ...options, origin: config.sourceOrigins[source] });
      await upsertSourceSuccess(pool, source, clock.getNow());
      yield { ...quote, source, sampledAt: clock.getNow() };
    } catch (error) {
      options.signal.throwIfAborted();
      await reportSourceFailure(dependencies, source, error);
    }
  }
}

async function hasAgreeingSample(
  candidate: P2pQuote,
  samples: AsyncIterable<P2pQuote>
): Promise<boolean> {
  for await (const sample of samples) {
    if (isQuoteWithinTolerance(sample, candidate, AGREEMENT_TOLERANCE)) return true;
  }
  return false;
}

/**
 * Returns a function that stores one sample from the first platform that answers. A move above
 * 10% is stored only when another platform, or three consecutive samples, agree with it.
 */
export function createP2pCollector(
  dependencies: Dependencies,
  timing: RequestTiming
): (signal: AbortSignal) => Promise<void> {
  const { pool, logger } = dependencies;
  let unconfirmedQuotes: P2pQuote[] = [];

  function countConsecutiveSamples(candidate: P2pQuote): number {
    const previousQuote = unconfirmedQuotes.at(-1);
    const isConsistent =
      previousQuote && isQuoteWithinTolerance(candidate, previousQuote, AGREEMENT_TOLERANCE);
    unconfirmedQuotes = isConsistent ? [...unconfirmedQuotes, candidate] : [candidate];
    return unconfirmedQuotes.length;
  }

  return async (signal) => {
    const lastSample = await selectLatestP2pSample(pool);
    const tradeAmountVes =
      lastSample && Decimal(getMidpoint(lastSample)).times(TYPICAL_TRADE_USD).toFixed(0);
    const samples = fetchSamples(dependencies, { ...timing, tradeAmountVes, signal });
    const { value: candidate } = await samples.next();
    if (!candidate) return;

    const isAccepted =
      !lastSample ||
      isQuoteWithinTolerance(candidate, lastSample, MAX_UNCONFIRMED_MOVE) ||
      countConsecutiveSamples(candidate) >= CONFIRMING_SAMPLE_COUNT ||
      (await hasAgreeingSample(candidate, samples));
    if (!isAccepted) {
      logger.warn({ candidate, lastSample }, 'P2P move awaits confirmation');
      return;
    }
    unconfirmedQuotes = [];
    await upsertP2pSample(pool, candidate);
  };
}
