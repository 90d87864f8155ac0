import { timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

const intervals = new Map<number, { callback(): void; delayMs: number }>();
let lastIntervalId = 0;

/** Puts the polling intervals of queries under the control of `runPollingIntervals`. */
export function setUpQueryTimers() {
  timeoutManager.setTimeoutProvider({
    // The five-minute cache timers would otherwise keep the Jest process alive.
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout: (timer) => clearTimeout(timer),
    setInterval(callback, delayMs) {
      intervals.set(++lastIntervalId, { callback, delayMs });
      return lastIntervalId;
    },
    clearInterval: (intervalId) => intervals.delete(intervalId),
  });
}

export function listPollingIntervals() {
  return [...intervals.values()]
    .map((interval) => interval.delayMs)
    .sort((left, right) => left - right);
}

export async function runPollingIntervals() {
  await act(async () => [...intervals.values()].forEach((interval) => interval.callback()));
}
