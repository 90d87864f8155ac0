import {
  getGapPercent,
  hasEnoughGapHistory,
  listDailyGaps,
  type ResolvedRate,
} from '@morocota/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GapText, useDailyHistory } from '~/entity/rate';
import { useTranslation } from '~/shared/i18n';
import { AppText, Icon, Sparkline, Touchable } from '~/shared/ui';

export function GapCard({
  officialRate,
  p2pRate,
}: {
  officialRate: ResolvedRate;
  p2pRate: ResolvedRate;
}): ReactNode {
  const { t } = useTranslation();
  const { points } = useDailyHistory(7);
  const values = listDailyGaps(points).map((day) => Number(day.gapPercent));

  return (
    <Touchable
      className="flex-row items-center gap-2 rounded-2xl bg-card p-4"
      onPress={() => router.navigate('/gap')}>
      <View className="flex-1 gap-1">
        <AppText variant="label" tone="content-secondary">
          {t('gap.title')}
        </AppText>
        <GapText
          size="large"
          gapPercent={getGapPercent(officialRate.vesPerUnit, p2pRate.vesPerUnit)}
        />
      </View>
      {hasEnoughGapHistory(points) && <Sparkline series={{ values, color: 'info' }} />}
      <Icon name="chevron-forward" tone="content-secondary" size={18} />
    </Touchable>
  );
}
