import type { Queryable } from '../../database/pool';

export interface Session {
  tokenHash: Buffer;
  userId: string;
  email: string;
  isOperator: boolean;
  isSuspended: boolean;
}

export async function upsertSession(
  client: Queryable,
  tokenHash: Buffer,
  userId: string,
  expiresAt: Date
): Promise<void> {
  await client.query(
    `INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (token_hash) DO UPDATE SET expires_at = $3`,
    [tokenHash, userId, expiresAt]
  );
}

export async function selectSession(
  client: Queryable,
  tokenHash: Buffer,
  now: Date
): Promise<Session | null> {
  const { rows } = await client.query<Session>(
    `SELECT token_hash AS "tokenHash", user_id AS "userId", email, is_operator AS "isOperator",
            EXISTS (SELECT FROM suspensions WHERE email_hash = hash_email(email)) AS "isSuspended"
     FROM sessions JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now]
  );
  return rows[0] ?? null;
}

export async function deleteSession(client: Queryable, tokenHash: Buffer): Promise<void> {
  await client.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}
