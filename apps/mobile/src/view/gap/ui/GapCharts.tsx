import { hasEnoughGapHistory, listDailyGaps } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { buildRateSeries, useDailyHistory } from '~/entity/rate';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AppText, Card, EmptyState, LineChart, QueryFallback } from '~/shared/ui';

export function GapCharts({ dayCount }: { dayCount: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal, formatPercent, formatShortRate, formatDate } = useFormatters();
  const today = useToday();
  const { query, points } = useDailyHistory(dayCount);
  const [selectedIndex, setSelectedIndex] = useState(dayCount - 1);
  const selectedPoint = points[selectedIndex];

  if (!query.data) return <QueryFallback query={query} />;
  if (!selectedPoint || !hasEnoughGapHistory(points)) {
    return (
      <EmptyState
        icon="analytics-outline"
        title={t('rates.notEnoughHistory')}
        message={t('gap.historyHelp')}
      />
    );
  }

  const { date, officialVes, p2pVes } = selectedPoint;
  const dates = points.map((point) => point.date);
  const gapsByDate = new Map(listDailyGaps(points).map((day) => [day.date, day.gapPercent]));
  const gapValues = dates.map((pointDate) =>
    gapsByDate.has(pointDate) ? Number(gapsByDate.get(pointDate)) : null
  );
  const selectedGap = gapsByDate.get(date);
  const selectionProps = { dates, selectedIndex, onSelectIndex: setSelectedIndex };

  return (
    <>
      <Card className="gap-2">
        <View className="flex-row flex-wrap gap-x-3" accessible aria-live="polite">
          <AppText variant="caption" className="basis-full">
            {formatDate(date, today)}
          </AppText>
          <AppText variant="label" tone="accent">
            {t('rates.bases.official')} {officialVes ? formatShortRate(officialVes) : '—'}
          </AppText>
          <AppText variant="label" tone="info">
            {t('rates.bases.p2p')} {p2pVes ? formatShortRate(p2pVes) : '—'}
          </AppText>
        </View>
        <LineChart
          {...selectionProps}
          seriesList={[buildRateSeries(points, 'USD_OFF'), buildRateSeries(points, 'USD_P2P')]}
          height={210}
          formatTick={formatDecimal}
          accessibilityLabel={t('gap.ratesChart')}
        />
      </Card>
      <Card className="gap-2">
        <AppText variant="label" tone="content-secondary">
          {t('gap.daily')} · {selectedGap ? formatPercent(selectedGap) : '—'}
        </AppText>
        <LineChart
          {...selectionProps}
          seriesList={[{ values: gapValues, color: 'content' }]}
          height={160}
          formatTick={formatPercent}
          accessibilityLabel={t('gap.daily')}
        />
      </Card>
    </>
  );
}
