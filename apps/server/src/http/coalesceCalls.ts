/**
 * Runs at most one `loadValue` at a time. Callers that arrive during a run share the next run, not
 * the current one, so that each result includes every write that preceded its call.
 */
export function coalesceCalls<Value>(loadValue: () => Promise<Value>): () => Promise<Value> {
  let lastRun: Promise<Value> | null = null;
  let nextRun: Promise<Value> | null = null;

  return () => {
    nextRun ??= Promise.allSettled([lastRun]).then(() => {
      nextRun = null;
      lastRun = loadValue();
      return lastRun;
    });
    return nextRun;
  };
}
