import type { PoolClient } from 'pg';
import type { Queryable } from '../../database/pool';
import { getOnlyRow } from '../../database/getOnlyRow';

export interface SignInCode {
  emailHmac: Buffer;
  addressHmac: Buffer;
  codeHmac: Buffer;
  createdAt: Date;
}

/** Blocks other transactions that lock the same `hmac`, until this transaction ends. */
export async function lockHmac(client: PoolClient, hmac: Buffer): Promise<void> {
  await client.query('SELECT pg_advisory_xact_lock($1)', [hmac.readBigInt64BE()]);
}

/** Returns request times, newest first. A failed delivery counts for the address only. */
export async function selectRequestTimes(
  client: Queryable,
  { emailHmac, addressHmac }: SignInCode,
  since: Date
): Promise<{ byEmail: Date[]; byAddress: Date[] }> {
  return getOnlyRow(
    await client.query(
      `SELECT
         ARRAY(SELECT created_at FROM sign_in_codes
               WHERE email_hmac = $1 AND created_at > $3 AND status <> 'failed'
               ORDER BY created_at DESC) AS "byEmail",
         ARRAY(SELECT created_at FROM sign_in_codes
               WHERE address_hmac = $2 AND created_at > $3
               ORDER BY created_at DESC) AS "byAddress"`,
      [emailHmac, addressHmac, since]
    )
  );
}

export async function insertSignInCode(client: Queryable, code: SignInCode): Promise<string> {
  const result = await client.query<{ id: string }>(
    `INSERT INTO sign_in_codes (email_hmac, address_hmac, code_hmac, created_at)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [code.emailHmac, code.addressHmac, code.codeHmac, code.createdAt]
  );
  return getOnlyRow(result).id;
}

/** Returns false when the code already had `status`. */
export async function updateCodeStatus(
  client: Queryable,
  id: string,
  status: 'sent' | 'failed' | 'used'
): Promise<boolean> {
  const { rowCount } = await client.query(
    'UPDATE sign_in_codes SET status = $2 WHERE id = $1 AND status <> $2',
    [id, status]
  );
  return rowCount === 1;
}

/** Atomically uses one attempt of the latest delivered code. Returns null when none is usable. */
export async function claimCodeAttempt(
  client: Queryable,
  emailHmac: Buffer,
  createdAfter: Date,
  maxAttemptCount: number
): Promise<{ id: string; codeHmac: Buffer } | null> {
  const { rows } = await client.query<{ id: string; codeHmac: Buffer }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE id = (SELECT max(id) FROM sign_in_codes
                 WHERE email_hmac = $1 AND status IN ('sent', 'used'))
       AND status = 'sent' AND created_at > $2 AND attempt_count < $3
     RETURNING id, code_hmac AS "codeHmac"`,
    [emailHmac, createdAfter, maxAttemptCount]
  );
  return rows[0] ?? null;
}
