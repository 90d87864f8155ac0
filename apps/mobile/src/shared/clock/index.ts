import { estimateServerTime, getCaracasDate, SECOND_MS, type CalendarDate } from '@morocota/core';
import { useEffect } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { useForegroundEffect } from '../lib/useForegroundEffect';
import { createPersistedStore } from '../storage';

const TICK_INTERVAL_MS = 15 * SECOND_MS;

export const clockReadingStore = createPersistedStore({
  key: 'clock-reading',
  version: 1,
  schema: z.object({ serverTimeMs: z.number(), deviceTimeMs: z.number() }).nullable(),
  initialValue: null,
  isCache: true,
});

/** Returns the estimated server time. Rules that depend on time use it, never the device clock. */
export function getNow(): Date {
  return estimateServerTime(clockReadingStore.getValue(), Date.now());
}

export const useClockStore = create(() => ({ now: getNow() }));

function refreshNow(): void {
  useClockStore.setState({ now: getNow() });
}

clockReadingStore.useStore.subscribe((state, previousState) => {
  if (state.value !== previousState.value) refreshNow();
});

export function recordServerTime(dateHeader: string): void {
  const serverTimeMs = Date.parse(dateHeader);
  // The phone's HTTP cache replays a response with its original Date, which is no longer the time.
  if (Number.isNaN(serverTimeMs) || serverTimeMs === clockReadingStore.getValue()?.serverTimeMs)
    return;
  void clockReadingStore.updateValue(() => ({ serverTimeMs, deviceTimeMs: Date.now() }));
}

export function useClockTicks(): void {
  useForegroundEffect(refreshNow);
  useEffect(() => {
    const timer = setInterval(refreshNow, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}

export function useNow(): Date {
  return useClockStore((state) => state.now);
}

export function useToday(): CalendarDate {
  return useClockStore((state) => getCaracasDate(state.now));
}
