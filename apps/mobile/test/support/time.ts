import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { clockReadingStore } from '~/shared/clock';
import { runFixture } from './setUpServer';

const getSystemTime = Date.now;

/** Sets the phone's clock `offsetMs` ahead of its current time. The clock keeps running. */
export function shiftDeviceClock(offsetMs: number) {
  const totalOffsetMs = Date.now() - getSystemTime() + offsetMs;
  Date.now = () => getSystemTime() + totalOffsetMs;
}

/** Sets the time of both the phone and the server. */
export async function setTime(instant: string) {
  shiftDeviceClock(Date.parse(instant) - Date.now());
  await runFixture('setServerTime', instant);
}

export async function advanceTime(durationMs: number) {
  // A launch response that arrived later would set the app's clock back.
  await waitFor(() => expect(clockReadingStore.getValue()).not.toBeNull());
  shiftDeviceClock(durationMs);
  await runFixture('advanceServerTime', durationMs);
}

const appStateListeners = new Set<(state: string) => void>();

jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export async function setAppState(state: 'active' | 'background') {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}
