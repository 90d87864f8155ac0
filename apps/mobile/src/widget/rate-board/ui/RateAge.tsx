import { MANUAL_SOURCE, type ResolvedRate } from '@morocota/core';
import type { ReactNode } from 'react';
import { StaleBadge } from '~/entity/rate';
import { useNow, useToday } from '~/shared/clock';
import { useFormatters } from '~/shared/i18n';
import { AppText } from '~/shared/ui';

/** The unit and age of a rate, its value date unless that is today, and the stale badge. */
export function RateAge({ rate, unit = 'Bs' }: { rate: ResolvedRate; unit?: string }): ReactNode {
  const { formatAge, formatDate } = useFormatters();
  const today = useToday();
  return (
    <>
      <AppText variant="caption">
        {unit} · {formatAge(rate.fetchedAt, useNow())}
      </AppText>
      {rate.valueDate !== undefined && rate.valueDate !== today && (
        <AppText variant="caption">{formatDate(rate.valueDate, today)}</AppText>
      )}
      {rate.source === MANUAL_SOURCE && (
        <AppText variant="strongCaption" tone="warning">
          {MANUAL_SOURCE}
        </AppText>
      )}
      {rate.isStale && <StaleBadge />}
    </>
  );
}
