import { SECOND_MS } from './durations';

export function getRemainingSeconds(startedAt: Date, durationMs: number, now: Date): number {
  const remainingMs = startedAt.getTime() + durationMs - now.getTime();
  // Rounded up, so that a client that waits this long is not rejected again.
  return Math.max(0, Math.ceil(remainingMs / SECOND_MS));
}
