import type { DatedRate } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AmountText, AppText } from '~/shared/ui';

export function NextRateRow({ nextRate }: { nextRate: DatedRate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatShortRate } = useFormatters();
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-card px-4 py-3" accessible>
      <AppText variant="caption" className="flex-1">
        {t('rates.nextOfficial', { date: formatDate(nextRate.valueDate, useToday()) })}
      </AppText>
      <AmountText size="small" align="right" className="w-[27%]">
        {formatShortRate(nextRate.vesPerUnit)}
      </AmountText>
    </View>
  );
}
