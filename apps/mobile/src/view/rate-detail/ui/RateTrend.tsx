import { HISTORY_FIELDS, type RateCode } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { buildRateSeries, useDailyHistory } from '~/entity/rate';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AppText, LineChart, QueryFallback, SectionTitle, ValueRow } from '~/shared/ui';

const DAY_COUNT = 7;

export function RateTrend({ code }: { code: RateCode }): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal, formatDate, formatRate } = useFormatters();
  const today = useToday();
  const { query, points } = useDailyHistory(DAY_COUNT);
  const [selectedIndex, setSelectedIndex] = useState(DAY_COUNT - 1);
  const series = buildRateSeries(points, code);
  const selectedPoint = points[selectedIndex];
  const selectedValue = selectedPoint?.[HISTORY_FIELDS[code]];

  if (!query.data) return <QueryFallback query={query} />;
  if (series.values.filter((value) => value !== null).length < 2)
    return <AppText variant="caption">{t('rates.notEnoughHistory')}</AppText>;
  return (
    <>
      <SectionTitle title={t('rates.trend')} />
      <ValueRow
        label={formatDate(selectedPoint?.date ?? today, today)}
        value={selectedValue ? `${formatRate(selectedValue, 4)} Bs` : '—'}
      />
      <LineChart
        dates={points.map((point) => point.date)}
        seriesList={[series]}
        height={150}
        formatTick={formatDecimal}
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
        accessibilityLabel={t('rates.trend')}
      />
    </>
  );
}
