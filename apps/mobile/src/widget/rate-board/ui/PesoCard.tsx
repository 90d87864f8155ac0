import {
  buildRateTable,
  getUnitRate,
  roundAmount,
  type ResolvedRate,
  type ResolvedRates,
} from '@morocota/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AmountText, AppText, Touchable } from '~/shared/ui';
import { RateAge } from './RateAge';

/** The peso as the border quotes it: pesos per bolívar on the P2P basis, and pesos per dollar. */
export function PesoCard({
  pesoRate,
  rates,
}: {
  pesoRate: ResolvedRate;
  rates: ResolvedRates;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRate, formatDecimal } = useFormatters();
  const basis = rates.USD_P2P ? 'p2p' : 'official';
  const query = { targetCurrency: 'COP', basis, rates: buildRateTable(rates) } as const;
  const pesosPerBolivar = getUnitRate({ ...query, sourceCurrency: 'VES' });
  const pesosPerDollar = getUnitRate({ ...query, sourceCurrency: 'USD' });

  return (
    <Touchable
      className="gap-1 rounded-2xl bg-card p-4"
      onPress={() => router.navigate('/sheet/rate?code=COP')}>
      <AppText variant="label" tone="content-secondary">
        {t('rates.names.COP')}
      </AppText>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <AmountText size="large">
            {pesosPerBolivar ? formatRate(pesosPerBolivar, 2) : '—'}
          </AmountText>
          <AppText variant="caption">
            {t('rates.pesosPerBolivar', { basis: t(`rates.bases.${basis}`) })}
          </AppText>
        </View>
        <View className="flex-1">
          <AmountText size="large">
            {pesosPerDollar ? formatDecimal(roundAmount(pesosPerDollar, 'COP')) : '—'}
          </AmountText>
          <AppText variant="caption">{t('rates.pesosPerDollar')}</AppText>
        </View>
      </View>
      <RateAge rate={rates.USD_P2P?.isStale ? rates.USD_P2P : pesoRate} unit="COP" />
    </Touchable>
  );
}
