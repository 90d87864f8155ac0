import type { Pool, PoolClient } from 'pg';

const LEADER_LOCK_KEY = 7_266_001;

/** Elects the one process that runs scheduled jobs. PostgreSQL frees the lock with its connection. */
export interface LeaderLock {
  tryAcquire(): Promise<boolean>;
  release(): void;
}

async function tryAdvisoryLock(client: PoolClient): Promise<boolean> {
  const { rows } = await client.query<{ isAcquired: boolean }>(
    'SELECT pg_try_advisory_lock($1) AS "isAcquired"',
    [LEADER_LOCK_KEY]
  );
  return rows[0]?.isAcquired === true;
}

export function createLeaderLock(pool: Pool): LeaderLock {
  let client: PoolClient | null = null;
  let pendingAttempt: Promise<boolean> | null = null;

  function release(): void {
    client?.release(true);
    client = null;
  }

  // The lock is re-entrant, so each attempt also verifies that the holder's connection is alive.
  async function attemptLock(): Promise<boolean> {
    try {
      client ??= await pool.connect();
      return await tryAdvisoryLock(client);
    } catch (error) {
      release();
      throw error;
    } finally {
      pendingAttempt = null;
    }
  }

  // Concurrent jobs share one attempt, and therefore one connection.
  return { tryAcquire: () => (pendingAttempt ??= attemptLock()), release };
}
