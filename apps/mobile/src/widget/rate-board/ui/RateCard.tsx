import type { ResolvedRate } from '@morocota/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AmountText, AppText, Touchable } from '~/shared/ui';
import { RateAge } from './RateAge';

export function RateCard({ rate, isWide }: { rate: ResolvedRate; isWide: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatShortRate } = useFormatters();
  return (
    <Touchable
      className={`grow gap-1 rounded-2xl bg-card py-4 pl-4 pr-2 ${isWide ? 'basis-full' : 'basis-2/5'}`}
      onPress={() => router.navigate(`/sheet/rate?code=${rate.code}`)}>
      <AppText variant="label" tone="content-secondary">
        {t(`rates.names.${rate.code}`)}
      </AppText>
      <AmountText size="large">{formatShortRate(rate.vesPerUnit)}</AmountText>
      <RateAge rate={rate} />
    </Touchable>
  );
}
