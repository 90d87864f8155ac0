import type { ResolvedRate } from '@morocota/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AmountText, AppText, Touchable } from '~/shared/ui';
import { RateAge } from './RateAge';

export function RateRow({ rate }: { rate: ResolvedRate }): ReactNode {
  const { t } = useTranslation();
  const { formatShortRate } = useFormatters();
  return (
    <Touchable
      className="flex-row items-center gap-2 py-2"
      testID="compact-rate"
      onPress={() => router.navigate(`/sheet/rate?code=${rate.code}`)}>
      <View className="max-w-[60%]">
        <AppText variant="label">{t(`rates.names.${rate.code}`)}</AppText>
        <RateAge rate={rate} />
      </View>
      <AmountText className="flex-1" align="right">
        {formatShortRate(rate.vesPerUnit)}
      </AmountText>
    </Touchable>
  );
}
