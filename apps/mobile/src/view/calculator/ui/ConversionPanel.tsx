import {
  convertAtRate,
  evaluateExpression,
  getCalculatorRate,
  type CurrencyPair,
} from '@morocota/core';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { getRateChoice, RateCaption } from '~/entity/rate';
import { useTranslation } from '~/shared/i18n';
import { copyAmount, TextButton } from '~/shared/ui';
import { pasteAmount, useExpressionStore } from '../model/expressionStore';
import type { CalculatorRates } from '../model/useCalculatorRates';
import { CrossRateList } from './CrossRateList';
import { SourceRow } from './SourceRow';
import { TargetRow } from './TargetRow';

interface ConversionPanelProps extends CalculatorRates, PropsWithChildren {
  pair: CurrencyPair;
  isCrossRateMode: boolean;
}

export function ConversionPanel({
  pair,
  isCrossRateMode,
  selection,
  dateChoice,
  children,
}: ConversionPanelProps): ReactNode {
  const { t } = useTranslation();
  const { expression } = useExpressionStore();
  const input = evaluateExpression(expression);
  const amount = input.isValid ? input.amount : null;
  const rate = getCalculatorRate({ ...selection, ...pair });
  const result = amount && rate ? convertAtRate(amount, rate, pair.targetCurrency) : null;
  const crossRateCaptionCurrency = pair.sourceCurrency === 'VES' ? 'USD' : 'VES';

  function openCharge(): void {
    router.navigate({
      pathname: '/charge',
      params: {
        amount,
        currency: pair.sourceCurrency,
        rate: getRateChoice(selection),
        valueDate: dateChoice,
      },
    });
  }

  return (
    <View>
      <View className="mb-2 rounded-2xl bg-card px-4 py-2">
        <SourceRow pair={pair} expression={expression} input={input} />
        {isCrossRateMode ? (
          <CrossRateList
            sourceCurrency={pair.sourceCurrency}
            amount={amount}
            selection={selection}
          />
        ) : (
          <TargetRow pair={pair} basis={selection.basis} result={result} />
        )}
      </View>
      <RateCaption
        selection={selection}
        sourceCurrency={pair.sourceCurrency}
        targetCurrency={isCrossRateMode ? crossRateCaptionCurrency : pair.targetCurrency}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <TextButton icon="clipboard-outline" label={t('common.paste')} onPress={pasteAmount} />
        {!isCrossRateMode && result !== null && (
          <TextButton
            icon="copy-outline"
            label={t('common.copy')}
            onPress={() => copyAmount(result)}
          />
        )}
        {amount !== null && dateChoice !== 'history' && (
          <TextButton icon="wallet-outline" label={t('payments.charge')} onPress={openCharge} />
        )}
      </View>
      {children}
    </View>
  );
}
