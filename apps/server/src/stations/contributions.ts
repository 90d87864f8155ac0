import {
  CLOSURE_DURATION_MS,
  findProximityProblem,
  getQueueCutoff,
  getRemainingSeconds,
  summarizeQueue,
  VOTE_INTERVAL_MS,
  type ClosureRequest,
  type PositionFix,
  type QueueSummary,
  type VoteRequest,
} from '@morocota/core';
import type { PoolClient } from 'pg';
import type { Session } from '../auth/queries/sessions';
import { lockUser } from '../auth/queries/users';
import { createUnauthorizedError } from '../auth/session';
import { runTransaction } from '../database/runTransaction';
import type { Dependencies } from '../dependencies';
import { createNotFoundError, HttpError } from '../http/HttpError';
import {
  insertClosureReport,
  selectActiveClosuresByUser,
  type ClosureRecord,
} from './queries/closureReports';
import { insertQueueVote, selectLastVoteTime, selectLatestVotes } from './queries/queueVotes';
import { selectStations } from './queries/stations';

/** Checks the rules that votes and reports share, then locks the user against concurrent requests. */
async function authorizeContribution(
  client: PoolClient,
  session: Session,
  stationId: string,
  fix: PositionFix
): Promise<void> {
  if (session.isSuspended)
    throw new HttpError(403, { code: 'suspended', message: 'The account is suspended' });

  const [station] = await selectStations(client, { id: stationId }, { hasDetails: false });
  if (!station) throw createNotFoundError('station', stationId);

  const problem = findProximityProblem(fix, station);
  if (problem)
    throw new HttpError(422, {
      code: problem,
      message: 'The position must be within 500 m of the station, with accuracyMeters at most 100',
    });

  if (!(await lockUser(client, session.userId))) throw createUnauthorizedError();
}

export function castVote(
  { pool, clock }: Dependencies,
  session: Session,
  stationId: string,
  vote: VoteRequest
): Promise<QueueSummary> {
  return runTransaction(pool, async (client) => {
    await authorizeContribution(client, session, stationId, vote);
    const now = clock.getNow();
    const lastVoteAt = await selectLastVoteTime(client, stationId, session.userId);
    const retryAfterSeconds = lastVoteAt
      ? getRemainingSeconds(lastVoteAt, VOTE_INTERVAL_MS, now)
      : 0;
    if (retryAfterSeconds > 0) {
      throw new HttpError(409, {
        code: 'vote_too_soon',
        message: `The vote interval for stationId=${stationId} has not elapsed`,
        retryAfterSeconds,
      });
    }

    await insertQueueVote(client, { ...vote, stationId, userId: session.userId, createdAt: now });
    return summarizeQueue(await selectLatestVotes(client, [stationId], getQueueCutoff(now)));
  });
}

export function reportClosure(
  { pool, clock }: Dependencies,
  session: Session,
  stationId: string,
  request: ClosureRequest
): Promise<ClosureRecord> {
  return runTransaction(pool, async (client) => {
    await authorizeContribution(client, session, stationId, request);
    const now = clock.getNow();
    const ownReports = await selectActiveClosuresByUser(client, session.userId, now);
    if (ownReports.some((report) => report.stationId === stationId)) {
      throw new HttpError(409, {
        code: 'already_reported',
        message: `The user's report for stationId=${stationId} is still active`,
      });
    }

    const report = {
      stationId,
      reason: request.reason,
      createdAt: now,
      expiresAt: new Date(now.getTime() + CLOSURE_DURATION_MS),
    };
    return {
      id: await insertClosureReport(client, { ...report, userId: session.userId }),
      ...report,
    };
  });
}
