import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import type { Dependencies } from './dependencies';
import { startListener } from './http/startListener';
import { createCleanupJob } from './jobs/cleanup';
import { startScheduler } from './jobs/scheduler';
import { createRateJobs } from './rates/jobs';

const SHUTDOWN_TIMEOUT_MS = 8000;

/** Serves `app` and runs the scheduled jobs until SIGTERM or SIGINT. */
export async function runServer(app: RequestListener, dependencies: Dependencies): Promise<void> {
  const { config, logger, pool } = dependencies;
  const listener = await startListener(app, config.host, config.port);
  const scheduler = startScheduler(
    [...createRateJobs(dependencies), createCleanupJob(dependencies)],
    dependencies
  );
  logger.info({ host: config.host, port: listener.port }, 'Server listening');

  const [signal] = await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ signal }, 'Server stopping');
  await Promise.all([listener.close(SHUTDOWN_TIMEOUT_MS), scheduler.stop()]);
  await pool.end();
}
