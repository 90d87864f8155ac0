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

export async function grantOperatorRole(client: Queryable, email: string): Promise<void> {
  await client.query(
    `INSERT INTO users (email, is_operator) VALUES ($1, true)
     ON CONFLICT (email) DO UPDATE SET is_operator = true`,
    [email]
  );
}

/** Returns false when `email` is not an operator. */
export async function revokeOperatorRole(client: Queryable, email: string): Promise<boolean> {
  const { rowCount } = await client.query(
    'UPDATE users SET is_operator = false WHERE email = $1 AND is_operator',
    [email]
  );
  return rowCount === 1;
}
