import { getExchangeRate, type Currency, type CurrencyPair, type Tender } from '@morocota/core';
import { useState } from 'react';
import {
  useRateSelection,
  useRateSnapshot,
  type RateChoice,
  type RateSelection,
} from '~/entity/rate';
import { useAmountInput, type AmountInput } from '~/shared/ui';

export interface TenderInput extends Tender {
  input: AmountInput;
  pair: CurrencyPair;
  selection: RateSelection;
  setRateChoice(choice: RateChoice): void;
}

/** One currency of a mixed payment. Each has its own rate, because a shop sets them separately. */
export function useTenderInput(currency: Currency, priceCurrency: Currency): TenderInput {
  const pair = { sourceCurrency: priceCurrency, targetCurrency: currency };
  const [rateChoice, setRateChoice] = useState('official');
  const selection = useRateSelection(useRateSnapshot(), rateChoice, [priceCurrency, currency]);
  const input = useAmountInput(null, { isZeroAllowed: true });
  return {
    currency,
    paidAmount: input.amount === '0' ? null : input.amount,
    rate: getExchangeRate({ ...selection, ...pair }),
    input,
    pair,
    selection,
    setRateChoice,
  };
}
