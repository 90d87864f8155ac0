import { expect, it, onTestFinished, vi } from 'vitest';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { startScheduler } from '../scheduler';

const context = await setUpTestContext();

function startJobs(...runFunctions) {
  const scheduler = startScheduler(
    runFunctions.map((run) => ({ name: 'test', intervalMs: 10, run })),
    context
  );
  onTestFinished(() => scheduler.stop());
  return scheduler;
}

function waitForCalls(run, callCount) {
  return expect
    .poll(() => run.mock.calls.length, { timeout: 10_000 })
    .toBeGreaterThanOrEqual(callCount);
}

it('repeats a job after it fails', async () => {
  const run = vi.fn().mockRejectedValue(new Error('failure'));

  startJobs(run);

  await waitForCalls(run, 3);
});

it('runs a job while another hangs', async () => {
  const run = vi.fn();

  startJobs((signal) => new Promise((resolve) => signal.addEventListener('abort', resolve)), run);

  await waitForCalls(run, 3);
});

it('runs jobs in only one of two schedulers', async () => {
  const [runInLeader, runInFollower] = [vi.fn(), vi.fn()];
  startJobs(runInLeader);
  await waitForCalls(runInLeader, 1);

  startJobs(runInFollower);
  await waitForCalls(runInLeader, 30);

  expect(runInFollower).not.toHaveBeenCalled();
});

it('resumes after its lock connection is terminated', async () => {
  const run = vi.fn();
  startJobs(run);
  await waitForCalls(run, 1);

  await context.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()`
  );
  run.mockClear();

  await waitForCalls(run, 3);
});
