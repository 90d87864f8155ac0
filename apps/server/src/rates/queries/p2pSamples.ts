import { getCaracasDayStart, type CalendarDate } from '@morocota/core';
import type { Queryable } from '../../database/pool';
import type { P2pQuote } from '../p2p/quote';
import type { P2pSourceName } from '../sourceNames';

export interface P2pSample extends P2pQuote {
  source: P2pSourceName;
  sampledAt: Date;
}

export async function upsertP2pSample(client: Queryable, sample: P2pSample): Promise<void> {
  await client.query(
    `INSERT INTO p2p_samples (sampled_at, source, ask, bid) VALUES ($1, $2, $3, $4)
     ON CONFLICT (sampled_at) DO UPDATE SET source = $2, ask = $3, bid = $4`,
    [sample.sampledAt, sample.source, sample.ask, sample.bid]
  );
}

export async function selectLatestP2pSample(client: Queryable): Promise<P2pSample | null> {
  const { rows } = await client.query<P2pSample>(
    `SELECT sampled_at AS "sampledAt", source, ask, bid
     FROM p2p_samples ORDER BY sampled_at DESC LIMIT 1`
  );
  return rows[0] ?? null;
}

/** Costs one index lookup per date, whatever the number of samples. */
export async function selectLastP2pQuotePerDay(
  client: Queryable,
  dates: CalendarDate[]
): Promise<(P2pQuote & { date: CalendarDate })[]> {
  const { rows } = await client.query<P2pQuote & { date: CalendarDate }>(
    `SELECT day.date, sample.ask, sample.bid
     FROM unnest($1::date[], $2::timestamptz[]) AS day (date, starts_at)
     CROSS JOIN LATERAL (
       SELECT ask, bid FROM p2p_samples
       WHERE sampled_at >= day.starts_at AND sampled_at < day.starts_at + interval '24 hours'
       ORDER BY sampled_at DESC LIMIT 1
     ) AS sample`,
    [dates, dates.map(getCaracasDayStart)]
  );
  return rows;
}
