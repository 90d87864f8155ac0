import type { PoolClient } from 'pg';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { Queryable } from '../../database/pool';

/** Returns the id of the new or existing user. */
export async function upsertUser(client: Queryable, email: string): Promise<string> {
  const result = await client.query<{ id: string }>(
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id`,
    [email]
  );
  return getOnlyRow(result).id;
}

/** Serialises one user's transactions across all processes. Returns false for a deleted user. */
export async function lockUser(client: PoolClient, userId: string): Promise<boolean> {
  const { rowCount } = await client.query('SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE', [
    userId,
  ]);
  return rowCount === 1;
}

/** Also deletes the user's sessions, votes and reports. */
export async function deleteUser(client: Queryable, userId: string): Promise<void> {
  await client.query('DELETE FROM users WHERE id = $1', [userId]);
}
