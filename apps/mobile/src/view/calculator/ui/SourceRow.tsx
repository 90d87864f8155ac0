import {
  formatExpression,
  hasOperator,
  type AmountResult,
  type CurrencyPair,
} from '@morocota/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { updateCalculator } from '~/entity/calculator';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { useRegionFeatures } from '~/shared/location';
import { AmountText, AppText, CurrencyChip } from '~/shared/ui';

interface SourceRowProps {
  pair: CurrencyPair;
  expression: string;
  input: AmountResult;
}

export function SourceRow({ pair, expression, input }: SourceRowProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatDecimal } = useFormatters();
  const { currencies } = useRegionFeatures();
  const text = formatExpression(expression || '0', language);

  return (
    <View>
      <View className="flex-row items-center gap-3">
        <CurrencyChip
          title={t('calculator.source')}
          currencies={currencies}
          value={pair.sourceCurrency}
          onChange={(sourceCurrency) => updateCalculator({ pair: { ...pair, sourceCurrency } })}
        />
        <AmountText
          size="large"
          align="right"
          className="flex-1"
          tone={expression ? 'content' : 'content-secondary'}
          accessibilityLabel={t('calculator.amount', { value: text })}>
          {text}
        </AmountText>
      </View>
      {input.isValid && hasOperator(expression) && (
        <AppText variant="caption" className="text-right">
          = {formatDecimal(input.amount)}
        </AppText>
      )}
      {!input.isValid && hasOperator(expression) && (
        <AppText variant="caption" tone="danger" role="alert" className="text-right">
          {t(`form.${input.error}`)}
        </AppText>
      )}
    </View>
  );
}
