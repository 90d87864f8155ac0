import { DAY_MS } from '@morocota/core';
import type { Request } from 'express';
import type { Queryable } from '../database/pool';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { selectSession, upsertSession, type Session } from './queries/sessions';
import { upsertUser } from './queries/users';
import { hashToken } from './secrets';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** Creates the user on first sign-in, and returns the user's id. */
export async function startSession(
  client: Queryable,
  email: string,
  token: string,
  now: Date
): Promise<string> {
  const userId = await upsertUser(client, email);
  await upsertSession(
    client,
    hashToken(token),
    userId,
    new Date(now.getTime() + SESSION_LIFETIME_MS)
  );
  return userId;
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, { code: 'unauthorized', message: 'A valid bearer token is required' });
}

/** Reads the session from the database on every request, so that revocation applies at once. */
export async function requireSession(
  { pool, clock }: Dependencies,
  request: Request
): Promise<Session> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await selectSession(pool, hashToken(token), clock.getNow()));
  if (!session) throw createUnauthorizedError();
  return session;
}
