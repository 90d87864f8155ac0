import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { coalesceCalls } from '../coalesceCalls';

it('gives callers that arrive during a run one shared, later run', async () => {
  let finishFirstRun;
  const loadValue = coalesceCalls(
    vi
      .fn()
      .mockReturnValueOnce(new Promise((resolve) => (finishFirstRun = resolve)))
      .mockResolvedValueOnce('second')
  );
  const firstCall = loadValue();
  await waitForNextTurn();

  const laterCalls = [loadValue(), loadValue()];
  finishFirstRun('first');

  expect(await Promise.all([firstCall, ...laterCalls])).toEqual(['first', 'second', 'second']);
});

it('runs again after a failure', async () => {
  const loadValue = coalesceCalls(
    vi.fn().mockRejectedValueOnce(new Error('failure')).mockResolvedValueOnce('value')
  );
  await Promise.allSettled([loadValue()]);

  expect(await loadValue()).toBe('value');
});
