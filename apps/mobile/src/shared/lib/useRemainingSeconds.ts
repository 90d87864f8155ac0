import { SECOND_MS } from '@morocota/core';
import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` since mount. Remount the component to restart it. */
export function useRemainingSeconds(durationSeconds: number): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    // Timers pause in the background, so the elapsed time comes from the clock.
    const startMs = Date.now();
    const timer = setInterval(
      () =>
        setElapsedSeconds(
          Math.min(durationSeconds, Math.floor((Date.now() - startMs) / SECOND_MS))
        ),
      SECOND_MS / 4
    );
    return () => clearInterval(timer);
  }, [durationSeconds]);

  return durationSeconds - elapsedSeconds;
}
