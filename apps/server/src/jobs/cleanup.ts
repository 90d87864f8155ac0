import { MINUTE_MS } from '@morocota/core';
import type { Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import type { Job } from './scheduler';

export async function deleteExpiredRows(client: Queryable, now: Date): Promise<void> {
  await client.query(
    `WITH
       votes AS (DELETE FROM queue_votes WHERE created_at <= $1::timestamptz - interval '24 hours'),
       reports AS (DELETE FROM closure_reports WHERE created_at <= $1 - interval '24 hours'),
       codes AS (DELETE FROM sign_in_codes WHERE created_at <= $1 - interval '1 hour')
     DELETE FROM sessions WHERE expires_at <= $1`,
    [now]
  );
}

export function createCleanupJob({ pool, clock }: Dependencies): Job {
  return {
    name: 'delete-expired-rows',
    intervalMs: 5 * MINUTE_MS,
    run: () => deleteExpiredRows(pool, clock.getNow()),
  };
}
