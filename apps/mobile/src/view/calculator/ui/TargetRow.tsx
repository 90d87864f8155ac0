import { getOtherBasis, type Basis, type CurrencyPair } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { updateCalculator } from '~/entity/calculator';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { useRegionFeatures } from '~/shared/location';
import { AmountText, AppText, CurrencyChip, IconButton } from '~/shared/ui';

interface TargetRowProps {
  pair: CurrencyPair;
  basis: Basis;
  result: string | null;
}

export function TargetRow({ pair, basis, result }: TargetRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal, formatMoney } = useFormatters();
  const { currencies } = useRegionFeatures();
  const isDollarPair = pair.sourceCurrency === 'USD' && pair.targetCurrency === 'USD';

  function swapCurrencies(): void {
    if (isDollarPair) updateCalculator({ rateChoice: getOtherBasis(basis) });
    else
      updateCalculator({
        pair: { sourceCurrency: pair.targetCurrency, targetCurrency: pair.sourceCurrency },
      });
  }

  return (
    <>
      <View className="pointer-events-box-none z-10 -my-3 flex-row items-center">
        <View className="h-px flex-1 bg-border" />
        <IconButton
          icon="swap-vertical"
          tone="accent"
          label={t('calculator.swap')}
          onPress={swapCurrencies}
        />
        <View className="h-px flex-1 bg-border" />
      </View>
      <View className="flex-row items-center gap-3" aria-live="polite">
        <CurrencyChip
          title={t('calculator.target')}
          currencies={currencies}
          value={pair.targetCurrency}
          onChange={(targetCurrency) => updateCalculator({ pair: { ...pair, targetCurrency } })}
        />
        <AmountText
          size="result"
          align="right"
          className="flex-1"
          tone={result ? 'content' : 'content-secondary'}
          accessibilityLabel={t('calculator.result', {
            value: result ? formatMoney(result, pair.targetCurrency) : '—',
          })}>
          {result ? formatDecimal(result) : '—'}
        </AmountText>
      </View>
      {isDollarPair && (
        <AppText variant="caption" className="text-right">
          {t(`rates.bases.${basis}`)} → {t(`rates.bases.${getOtherBasis(basis)}`)}
        </AppText>
      )}
    </>
  );
}
