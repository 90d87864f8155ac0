import { buildHistoricalRateTable, type CurrencyPair, type ValueDateChoice } from '@morocota/core';
import { calculatorStore, useRateDateStore } from '~/entity/calculator';
import { useRates, useRateSelection, useRateSnapshot, type RateSelection } from '~/entity/rate';
import { useRegionFeatures } from '~/shared/location';

export interface CalculatorRates {
  selection: RateSelection;
  /** `history` is a date that the user picked from the stored history. */
  dateChoice: ValueDateChoice | 'history';
}

export function useCalculatorRates({
  sourceCurrency,
  targetCurrency,
}: CurrencyPair): CalculatorRates {
  const { rateChoice, isCrossRateMode } = calculatorStore.useValue();
  const { currencies } = useRegionFeatures();
  const { adjacentValueDate, historyPoint } = useRateDateStore();
  const dollarRate = useRates().USD_OFF;
  // Matching by date makes "next" become "current" when that rate comes into force at midnight.
  const valueDateChoice =
    (['previous', 'next'] as const).find(
      (direction) => adjacentValueDate && dollarRate?.[direction]?.valueDate === adjacentValueDate
    ) ?? 'current';
  const liveSnapshot = useRateSnapshot(valueDateChoice);
  const snapshot = historyPoint
    ? {
        rates: buildHistoricalRateTable(historyPoint),
        valueDate: historyPoint.date,
        isManual: historyPoint.isManual === true,
        staleCodes: [],
      }
    : liveSnapshot;

  return {
    selection: useRateSelection(
      snapshot,
      rateChoice,
      isCrossRateMode ? currencies : [sourceCurrency, targetCurrency]
    ),
    dateChoice: historyPoint ? 'history' : valueDateChoice,
  };
}
