import { addDays, getCaracasDate, getCaracasDayStart, listDates } from '@morocota/core';
import type { Dependencies } from '../../src/dependencies';
import { upsertP2pSample } from '../../src/rates/queries/p2pSamples';
import { getSampleQuote, SAMPLE_HISTORY_DAYS } from '../rateSources/sampleMarket';

/** P2P platforms publish no history, so the charts need one invented sample per past day. */
export async function seedP2pHistory({ pool, clock }: Dependencies): Promise<void> {
  const startDate = addDays(getCaracasDate(clock.getNow()), -SAMPLE_HISTORY_DAYS);
  for (const sampledAt of listDates(startDate, SAMPLE_HISTORY_DAYS).map(getCaracasDayStart)) {
    await upsertP2pSample(pool, { ...getSampleQuote(sampledAt), source: 'binance', sampledAt });
  }
}
