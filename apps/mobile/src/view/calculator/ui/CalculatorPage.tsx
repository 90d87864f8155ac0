import type { ReactNode } from 'react';
import { calculatorStore, updateCalculator, useCalculatorPair } from '~/entity/calculator';
import { BasisToggle } from '~/entity/rate';
import { useTranslation } from '~/shared/i18n';
import { useRegionFeatures } from '~/shared/location';
import { IconButton, Keypad, Screen } from '~/shared/ui';
import { pressKey } from '../model/expressionStore';
import { useCalculatorRates } from '../model/useCalculatorRates';
import { ConversionPanel } from './ConversionPanel';
import { PesoPairChips } from './PesoPairChips';
import { RateDateChips } from './RateDateChips';
import { RateDateNotice } from './RateDateNotice';

export function CalculatorPage(): ReactNode {
  const { t } = useTranslation();
  const { hasPesoTools } = useRegionFeatures();
  const { isCrossRateMode } = calculatorStore.useValue();
  const pair = useCalculatorPair();
  const calculatorRates = useCalculatorRates(pair);
  const { selection, dateChoice } = calculatorRates;

  return (
    <Screen
      isTab
      title={t('common.tabs.calculator')}
      headerAction={
        <IconButton
          icon={isCrossRateMode ? 'swap-vertical' : 'list'}
          label={t(isCrossRateMode ? 'calculator.showOne' : 'calculator.showAll')}
          onPress={() => updateCalculator({ isCrossRateMode: !isCrossRateMode })}
        />
      }
      footer={<Keypad hasTripleZeroKey={hasPesoTools} onKeyPress={pressKey} />}>
      {dateChoice !== 'current' && selection.valueDate !== undefined && (
        <RateDateNotice date={selection.valueDate} />
      )}
      <BasisToggle
        selection={selection}
        pair={isCrossRateMode ? undefined : pair}
        onChange={(rateChoice) => updateCalculator({ rateChoice })}
      />
      <ConversionPanel pair={pair} isCrossRateMode={isCrossRateMode} {...calculatorRates}>
        {hasPesoTools && <PesoPairChips selectedPair={pair} />}
        <RateDateChips dateChoice={dateChoice} />
      </ConversionPanel>
    </Screen>
  );
}
