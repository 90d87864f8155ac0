import { DAY_MS, MAX_HISTORY_DAYS, type RateHistoryPoint } from '@morocota/core';
import { useMemo } from 'react';
import { useToday } from '~/shared/clock';
import { rateStore } from './rateStore';
import { useRateHistoryQuery } from './useRateHistoryQuery';

/** Returns the stored days before today, newest first. */
export function usePastRatePoints(): RateHistoryPoint[] {
  const today = useToday();
  const hasP2p = rateStore.useStore((state) => state.value.some(({ code }) => code === 'USD_P2P'));
  // The year is downloaded rarely, and the small 7-day history covers the days since.
  const yearPoints = useRateHistoryQuery(MAX_HISTORY_DAYS, 5 * DAY_MS).data;
  const weekPoints = useRateHistoryQuery(7).data;

  return useMemo(() => {
    const pointsByDate = new Map(
      [...(yearPoints ?? []), ...(weekPoints ?? [])].map((point) => [point.date, point])
    );
    return [...pointsByDate.values()]
      .filter(({ date }) => date < today)
      .map((point) => (hasP2p ? point : { ...point, p2pVes: null, usdtVes: null }))
      .reverse();
  }, [yearPoints, weekPoints, today, hasP2p]);
}
