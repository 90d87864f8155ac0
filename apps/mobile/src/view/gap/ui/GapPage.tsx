import { Decimal, getGapPercent } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GapText, StaleBadge, useRates, useRatesQuery } from '~/entity/rate';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AppText, EmptyState, OfflineNotice, Screen, SegmentedControl } from '~/shared/ui';
import { GapCharts } from './GapCharts';

const DAY_COUNTS = [7, 30, 90];

export function GapPage(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const query = useRatesQuery();
  const { USD_OFF: officialRate, USD_P2P: p2pRate } = useRates();
  const [dayCount, setDayCount] = useState(7);

  if (!officialRate || !p2pRate) {
    return (
      <Screen title={t('gap.title')}>
        <EmptyState
          icon="analytics-outline"
          title={t('rates.unavailable')}
          message={t('gap.unavailable')}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      </Screen>
    );
  }

  const difference = Decimal(p2pRate.vesPerUnit).minus(officialRate.vesPerUnit);
  return (
    <Screen title={t('gap.title')} onRefresh={query.refetch}>
      <OfflineNotice query={query} />
      <View className="gap-1">
        <GapText
          size="hero"
          gapPercent={getGapPercent(officialRate.vesPerUnit, p2pRate.vesPerUnit)}
        />
        <AppText variant="caption">
          {t(difference.lt(0) ? 'gap.below' : 'gap.above', {
            amount: formatMoney(difference.abs().toFixed(), 'VES'),
          })}
        </AppText>
        {(officialRate.isStale || p2pRate.isStale) && <StaleBadge />}
      </View>
      <SegmentedControl
        label={t('gap.period')}
        options={DAY_COUNTS.map((value) => ({ value, label: t('gap.days', { dayCount: value }) }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <GapCharts key={dayCount} dayCount={dayCount} />
    </Screen>
  );
}
