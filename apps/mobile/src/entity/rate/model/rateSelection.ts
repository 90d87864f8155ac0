import {
  isCustomRateApplicable,
  type Currency,
  type CustomRate,
  type RateContext,
} from '@morocota/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { customRateStore } from './customRateStore';
import type { RateSnapshot } from './useRateSnapshot';

/** `official`, `p2p`, or the id of a custom rate. */
export type RateChoice = string;

export interface RateSelection extends RateContext, RateSnapshot {
  /** The custom rates that the user can choose on this screen. */
  customRates: CustomRate[];
}

/** A custom rate that was deleted, or is not a pair within `currencies`, resolves to `official`. */
export function useRateSelection(
  snapshot: RateSnapshot,
  choice: RateChoice,
  currencies: readonly Currency[]
): RateSelection {
  const customRates = customRateStore.useStore(
    useShallow((state) => state.value.filter((rate) => isCustomRateApplicable(rate, currencies)))
  );
  return useMemo(
    () => ({
      ...snapshot,
      basis: choice === 'p2p' ? 'p2p' : 'official',
      customRate: customRates.find((rate) => rate.id === choice),
      customRates,
    }),
    [snapshot, choice, customRates]
  );
}

export function getRateChoice({ basis, customRate }: RateContext): RateChoice {
  return customRate?.id ?? basis;
}
