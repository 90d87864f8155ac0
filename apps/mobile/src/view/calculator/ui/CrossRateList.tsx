import { convertAtRate, listCrossRates, type Currency } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StaleBadge, type RateSelection } from '~/entity/rate';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { useRegionFeatures } from '~/shared/location';
import { AmountText, AppText, copyAmount, Icon, Touchable } from '~/shared/ui';

interface CrossRateListProps {
  sourceCurrency: Currency;
  amount: string | null;
  selection: RateSelection;
}

export function CrossRateList({
  sourceCurrency,
  amount,
  selection,
}: CrossRateListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { currencies } = useRegionFeatures();

  return listCrossRates({ ...selection, sourceCurrency }, currencies).map(
    ({ currency, dollarBasis, rate }) => {
      const label = dollarBasis ? `${currency} ${t(`rates.bases.${dollarBasis}`)}` : currency;
      const result = amount && rate ? convertAtRate(amount, rate, currency) : null;
      const resultText = result ? formatDecimal(result) : '—';
      return (
        <Touchable
          key={label}
          className="flex-row items-center gap-2 border-t border-border py-1"
          aria-label={`${label}: ${resultText}`}
          accessibilityHint={t('common.copy')}
          disabled={!result}
          onPress={() => result && copyAmount(result)}>
          <View>
            <AppText variant="label">{label}</AppText>
            {!rate && <AppText variant="caption">{t('rates.unavailable')}</AppText>}
            {rate?.isEstimate && <AppText variant="caption">{t('rates.estimate')}</AppText>}
            {rate?.rateCodes.some((code) => selection.staleCodes.includes(code)) && <StaleBadge />}
          </View>
          <AmountText align="right" className="flex-1">
            {resultText}
          </AmountText>
          <Icon name="copy-outline" tone="content-secondary" size={16} />
        </Touchable>
      );
    }
  );
}
