import {
  CODE_RESEND_DELAY_MS,
  getRemainingSeconds,
  HOUR_MS,
  type CodeRequest,
} from '@morocota/core';
import type { PoolClient } from 'pg';
import { runTransaction } from '../database/runTransaction';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { buildCodeMessage } from './buildCodeMessage';
import {
  insertSignInCode,
  lockHmac,
  selectRequestTimes,
  updateCodeStatus,
  type SignInCode,
} from './queries/signInCodes';
import { computeHmac, generateCode } from './secrets';

const LIMITS = [
  { scope: 'byEmail', requestCount: 1, windowMs: CODE_RESEND_DELAY_MS },
  { scope: 'byEmail', requestCount: 5, windowMs: HOUR_MS },
  // High, because a mobile carrier puts many users behind one address.
  { scope: 'byAddress', requestCount: 300, windowMs: HOUR_MS },
] as const;

async function insertCodeWithinLimits(client: PoolClient, code: SignInCode): Promise<string> {
  const now = code.createdAt;
  await lockHmac(client, code.addressHmac);
  await lockHmac(client, code.emailHmac);
  const requestTimes = await selectRequestTimes(client, code, new Date(now.getTime() - HOUR_MS));

  const delaysSeconds = LIMITS.map(({ scope, requestCount, windowMs }) => {
    const limitingRequestAt = requestTimes[scope][requestCount - 1];
    return limitingRequestAt ? getRemainingSeconds(limitingRequestAt, windowMs, now) : 0;
  });
  const retryAfterSeconds = Math.max(...delaysSeconds);
  if (retryAfterSeconds > 0) {
    throw new HttpError(429, {
      code: 'too_many_codes',
      message: 'Sign-in code rate limit exceeded',
      retryAfterSeconds,
    });
  }
  return insertSignInCode(client, code);
}

export async function sendSignInCode(
  { pool, clock, config, mailer, logger }: Dependencies,
  request: CodeRequest,
  ipAddress: string
): Promise<void> {
  const code = generateCode();
  const codeId = await runTransaction(pool, (client) =>
    insertCodeWithinLimits(client, {
      emailHmac: computeHmac(config.authSecret, request.email),
      addressHmac: computeHmac(config.authSecret, ipAddress),
      codeHmac: computeHmac(config.authSecret, request.email, code),
      createdAt: clock.getNow(),
    })
  );

  try {
    await mailer.sendMail(buildCodeMessage(request, code));
  } catch (error) {
    // Only the codes are logged, because an SMTP error message can quote the recipient.
    const { code: errorCode, responseCode } = error as { code?: string; responseCode?: number };
    logger.error({ errorCode, responseCode }, 'SMTP delivery failed');
    await updateCodeStatus(pool, codeId, 'failed');
    throw new HttpError(503, {
      code: 'mail_failed',
      message: 'The SMTP server did not accept the message',
    });
  }
  await updateCodeStatus(pool, codeId, 'sent');
}
