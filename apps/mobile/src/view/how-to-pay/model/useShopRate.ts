import { Decimal, getUnitRate, type CurrencyPair } from '@morocota/core';
import { useState } from 'react';
import { useRateSelection, useRateSnapshot, type RateControlProps } from '~/entity/rate';
import { useAmountInput, type AmountInput } from '~/shared/ui';

/** The shop's units per dollar. The field follows the chosen basis or custom rate until it is typed. */
export function useShopRate(targetCurrency: 'VES' | 'COP'): {
  input: AmountInput;
  chipProps: RateControlProps;
} {
  const pair: CurrencyPair = { sourceCurrency: 'USD', targetCurrency };
  const [rateChoice, setRateChoice] = useState('official');
  const selection = useRateSelection(useRateSnapshot(), rateChoice, ['USD', targetCurrency]);
  const unitRate = getUnitRate({ ...selection, ...pair });
  const input = useAmountInput(unitRate && Decimal(unitRate).round(4).toFixed());

  function selectRate(choice: string): void {
    setRateChoice(choice);
    input.resetText();
  }

  return { input, chipProps: { selection, pair, onChange: selectRate } };
}
