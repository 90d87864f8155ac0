import type { CalendarDate, RateHistoryPoint } from '@morocota/core';
import { create } from 'zustand';

interface RateDateState {
  /** The value date of the previous or next official rate. */
  adjacentValueDate?: CalendarDate;
  historyPoint?: RateHistoryPoint;
}

/** Which day's rates the calculator uses. It is not persisted, so each launch starts with today's. */
export const useRateDateStore = create<RateDateState>(() => ({}));
