import { setTimeout as sleep } from 'node:timers/promises';
import type { Dependencies } from '../dependencies';
import { createLeaderLock } from './leaderLock';

const LOCK_RETRY_INTERVAL_MS = 5000;

export interface Job {
  name: string;
  intervalMs: number;
  /** `signal` aborts at shutdown. */
  run(signal: AbortSignal): Promise<void>;
}

/** Runs each job at once and then at its interval, while this process holds the leader lock. */
export function startScheduler(
  jobs: Job[],
  { pool, logger }: Pick<Dependencies, 'pool' | 'logger'>
): { stop(): Promise<void> } {
  const leaderLock = createLeaderLock(pool);
  const abortController = new AbortController();
  const { signal } = abortController;

  async function checkLeadership(): Promise<boolean> {
    try {
      return await leaderLock.tryAcquire();
    } catch (error) {
      logger.warn({ err: error }, 'Leader lock check failed');
      return false;
    }
  }

  async function runJob(job: Job): Promise<void> {
    try {
      await job.run(signal);
    } catch (error) {
      if (!signal.aborted) logger.error({ err: error, job: job.name }, 'Job failed');
    }
  }

  async function repeatJob(job: Job): Promise<void> {
    while (!signal.aborted) {
      const isLeader = await checkLeadership();
      const delayMs = isLeader ? job.intervalMs : Math.min(job.intervalMs, LOCK_RETRY_INTERVAL_MS);
      // The timer rejects only on abort, which the loop condition handles.
      const timer = sleep(delayMs, undefined, { signal }).catch(() => undefined);
      if (isLeader) await runJob(job);
      await timer;
    }
  }

  const loops = jobs.map(repeatJob);
  return {
    async stop() {
      abortController.abort();
      await Promise.all(loops);
      leaderLock.release();
    },
  };
}
