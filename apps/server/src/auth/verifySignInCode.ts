import { MINUTE_MS, type CodeVerification } from '@morocota/core';
import { timingSafeEqual } from 'node:crypto';
import { runTransaction } from '../database/runTransaction';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { claimCodeAttempt, updateCodeStatus } from './queries/signInCodes';
import { computeHmac, generateToken } from './secrets';
import { startSession } from './session';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;

function createExpiredCodeError(): HttpError {
  return new HttpError(401, {
    code: 'expired_code',
    message: 'The code is expired, used, or has no attempts left',
  });
}

/** Exchanges a correct code for a session token. */
export async function verifySignInCode(
  { pool, clock, config }: Dependencies,
  { email, code }: CodeVerification
): Promise<string> {
  const now = clock.getNow();
  const createdAfter = new Date(now.getTime() - CODE_LIFETIME_MS);
  const storedCode = await claimCodeAttempt(
    pool,
    computeHmac(config.authSecret, email),
    createdAfter,
    MAX_ATTEMPT_COUNT
  );
  if (!storedCode) throw createExpiredCodeError();
  if (!timingSafeEqual(storedCode.codeHmac, computeHmac(config.authSecret, email, code))) {
    throw new HttpError(401, { code: 'wrong_code', message: 'The code does not match' });
  }

  return runTransaction(pool, async (client) => {
    if (!(await updateCodeStatus(client, storedCode.id, 'used'))) throw createExpiredCodeError();
    const token = generateToken();
    await startSession(client, email, token, now);
    return token;
  });
}
