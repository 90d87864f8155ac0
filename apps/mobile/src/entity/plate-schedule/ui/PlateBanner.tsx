import { getRefuelVerdict, type PlateDay } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '~/shared/clock';
import { useTranslation } from '~/shared/i18n';
import { useSetting } from '~/shared/settings';
import { AppText } from '~/shared/ui';
import { PlateDigits } from './PlateDigits';

export function PlateBanner({
  schedule,
  areaName,
}: {
  schedule: PlateDay[] | undefined;
  areaName: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const day = schedule?.find(({ date }) => date === today);
  const verdict = getRefuelVerdict(day, useSetting('plateDigit'));

  return (
    <View
      className={`flex-row items-center gap-2 rounded-2xl p-4 ${verdict === 'allowed' ? 'bg-accent-muted' : 'bg-card'}`}>
      <View className="flex-1">
        <AppText variant="heading">{t(day ? `plate.verdicts.${verdict}` : 'plate.title')}</AppText>
        <AppText variant="caption">
          {t(day?.status === 'estimated' ? 'plate.estimateIn' : 'plate.todayIn', {
            area: areaName ?? t('plate.national'),
          })}
        </AppText>
      </View>
      <PlateDigits digits={day?.digits ?? []} />
    </View>
  );
}
