import { RATE_CODES } from '@morocota/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { updateCalculator, useRateDateStore } from '~/entity/calculator';
import { RATE_PAIRS, StaleBadge, useRates } from '~/entity/rate';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AmountText, Button, copyAmount, Notice, Sheet } from '~/shared/ui';
import { RateFacts } from './RateFacts';
import { RateTrend } from './RateTrend';

export function RateDetailSheet(): ReactNode {
  const { t } = useTranslation();
  const { formatRate } = useFormatters();
  const parameters = useLocalSearchParams();
  const code = RATE_CODES.find((rateCode) => rateCode === parameters.code) ?? 'USD_OFF';
  const rate = useRates()[code];

  function openCalculator(): void {
    const { currency, basis } = RATE_PAIRS[code];
    updateCalculator({
      pair: { sourceCurrency: currency, targetCurrency: 'VES' },
      rateChoice: basis,
      isCrossRateMode: false,
    });
    useRateDateStore.setState({}, true);
    router.dismissTo('/calculator');
  }

  return (
    <Sheet title={t(`rates.names.${code}`)}>
      {rate ? (
        <>
          <AmountText size="result">{`${formatRate(rate.vesPerUnit)} Bs`}</AmountText>
          {rate.isStale && <StaleBadge />}
          <View className="flex-row gap-3">
            <Button
              className="flex-1"
              variant="secondary"
              icon="copy-outline"
              label={t('common.copy')}
              onPress={() => copyAmount(rate.vesPerUnit)}
            />
            <Button className="flex-1" label={t('rates.convert')} onPress={openCalculator} />
          </View>
          <RateFacts rate={rate} />
          <RateTrend code={code} />
        </>
      ) : (
        <Notice message={t('rates.missingRate')} />
      )}
    </Sheet>
  );
}
