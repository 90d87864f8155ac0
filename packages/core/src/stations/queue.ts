import { MINUTE_MS } from '../time';
import { QUEUE_LEVELS, type QueueLevel, type QueueSummary } from './schemas';

export const VOTE_INTERVAL_MS = 15 * MINUTE_MS;
const QUEUE_WINDOW_MS = 60 * MINUTE_MS;

export interface CountedVote {
  level: QueueLevel;
  createdAt: Date;
}

/** Only votes after this instant count. */
export function getQueueCutoff(now: Date): Date {
  return new Date(now.getTime() - QUEUE_WINDOW_MS);
}

/** `votes` holds each user's latest vote after the cutoff. A tied median goes to the longer queue. */
export function summarizeQueue(votes: readonly CountedVote[]): QueueSummary {
  const countsByLevel = { none: 0, short: 0, medium: 0, long: 0 };
  for (const { level } of votes) countsByLevel[level] += 1;

  const sortedLevels = votes
    .map((vote) => vote.level)
    .sort((left, right) => QUEUE_LEVELS.indexOf(left) - QUEUE_LEVELS.indexOf(right));
  const sortedInstants = votes.map((vote) => vote.createdAt.toISOString()).sort();
  return {
    level: sortedLevels[Math.floor(votes.length / 2)] ?? 'unknown',
    votes: votes.length,
    countsByLevel,
    windowStart: sortedInstants[0] ?? null,
    lastVoteAt: sortedInstants.at(-1) ?? null,
  };
}
