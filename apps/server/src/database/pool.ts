import pg, { type Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { InputError } from '../InputError';

/** The first parameter of every query function: the pool, or the client of a transaction. */
export type Queryable = Pool | PoolClient;

// pg would otherwise parse `date` into a Date in the time zone of the process.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

export async function openPool(databaseUrl: string, logger: Logger): Promise<Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // Frees a connection whose packets are silently dropped.
    query_timeout: 30_000,
  });
  // An `error` event without a listener ends the process. The pool listens to idle clients only.
  pool.on('error', (error) => logger.debug({ err: error }, 'Idle database client removed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });

  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new InputError(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`);
  }
  return pool;
}
