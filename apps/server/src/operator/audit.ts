import type { Pool, PoolClient } from 'pg';
import type { Queryable } from '../database/pool';
import { runTransaction } from '../database/runTransaction';

export interface AuditContext {
  pool: Pool;
  /** An operator's email, or `cli`. */
  actor: string;
  now: Date;
}

async function insertAuditEntry(
  client: Queryable,
  { actor, now }: AuditContext,
  action: string,
  details: object
): Promise<void> {
  await client.query(
    'INSERT INTO audit_entries (actor, action, details, created_at) VALUES ($1, $2, $3, $4)',
    [actor, action, details, now]
  );
}

/** Commits a write and its audit entry together. The entry holds `input` and the write's result. */
export function runAuditedWrite<Result>(
  context: AuditContext,
  action: string,
  input: object,
  runWrite: (client: PoolClient, now: Date) => Promise<Result>
): Promise<Result> {
  return runTransaction(context.pool, async (client) => {
    const result = await runWrite(client, context.now);
    await insertAuditEntry(client, context, action, { input, result });
    return result;
  });
}
