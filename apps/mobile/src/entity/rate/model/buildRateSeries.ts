import { HISTORY_FIELDS, type RateCode, type RateHistoryPoint } from '@morocota/core';
import type { ChartSeries } from '~/shared/ui';
import { RATE_PAIRS } from './ratePairs';

export function buildRateSeries(points: RateHistoryPoint[], code: RateCode): ChartSeries {
  return {
    values: points
      .map((point) => point[HISTORY_FIELDS[code]])
      .map((value) => (value === null ? null : Number(value))),
    color: RATE_PAIRS[code].basis === 'official' ? 'accent' : 'info',
  };
}
