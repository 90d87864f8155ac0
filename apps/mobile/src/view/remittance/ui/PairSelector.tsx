import type { CurrencyPair } from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '~/shared/i18n';
import { useRegionFeatures } from '~/shared/location';
import { CurrencyChip, Icon, IconButton } from '~/shared/ui';

export function PairSelector({
  pair,
  onChange,
}: {
  pair: CurrencyPair;
  onChange(pair: CurrencyPair): void;
}): ReactNode {
  const { t } = useTranslation();
  const { currencies } = useRegionFeatures();
  const { sourceCurrency, targetCurrency } = pair;

  return (
    <View className="flex-row items-center gap-2">
      <CurrencyChip
        title={t('calculator.source')}
        currencies={currencies.filter((currency) => currency !== targetCurrency)}
        value={sourceCurrency}
        onChange={(currency) => onChange({ ...pair, sourceCurrency: currency })}
      />
      <Icon name="arrow-forward" tone="content-secondary" />
      <CurrencyChip
        title={t('calculator.target')}
        currencies={currencies.filter((currency) => currency !== sourceCurrency)}
        value={targetCurrency}
        onChange={(currency) => onChange({ ...pair, targetCurrency: currency })}
      />
      <View className="flex-1 items-end">
        <IconButton
          icon="swap-horizontal"
          tone="accent"
          label={t('calculator.swap')}
          onPress={() =>
            onChange({ sourceCurrency: targetCurrency, targetCurrency: sourceCurrency })
          }
        />
      </View>
    </View>
  );
}
