import type { Pool, PoolClient } from 'pg';

export async function runTransaction<Result>(
  pool: Pool,
  runQueries: (client: PoolClient) => Promise<Result>
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A client whose rollback fails can still be in the transaction, so it is destroyed.
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true)
    );
    throw error;
  }
}
