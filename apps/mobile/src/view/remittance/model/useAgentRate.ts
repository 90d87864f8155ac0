import {
  createFixedRate,
  getExchangeRate,
  invertRate,
  type CurrencyPair,
  type ExchangeRate,
} from '@morocota/core';
import { useState } from 'react';
import {
  useRateSelection,
  useRateSnapshot,
  type RateChoice,
  type RateSelection,
} from '~/entity/rate';
import { useAmountInput, type AmountInput } from '~/shared/ui';

type QuoteDirection = 'target_per_source' | 'source_per_target';

export interface AgentRate {
  /** The typed rate, or else the chosen custom rate. Null means the market estimate. */
  rate: ExchangeRate | null;
  input: AmountInput;
  direction: QuoteDirection;
  setDirection(direction: QuoteDirection): void;
  selection: RateSelection;
  setRateChoice(choice: RateChoice): void;
}

export function useAgentRate(pair: CurrencyPair): AgentRate {
  const input = useAmountInput();
  const [direction, setDirection] = useState<QuoteDirection>('target_per_source');
  const [rateChoice, setRateChoice] = useState('p2p');
  const selection: RateSelection = {
    ...useRateSelection(useRateSnapshot(), rateChoice, [pair.sourceCurrency, pair.targetCurrency]),
    basis: 'p2p',
  };

  function getRate(): ExchangeRate | null {
    if (!input.amount)
      return selection.customRate ? getExchangeRate({ ...selection, ...pair }) : null;
    const typedRate = createFixedRate(input.amount);
    return direction === 'target_per_source' ? typedRate : invertRate(typedRate);
  }

  return { rate: getRate(), input, direction, setDirection, selection, setRateChoice };
}
