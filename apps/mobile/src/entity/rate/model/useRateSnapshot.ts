import {
  buildRateTable,
  MANUAL_SOURCE,
  RATE_CODES,
  type CalendarDate,
  type RateCode,
  type RateTable,
  type ValueDateChoice,
} from '@morocota/core';
import { useMemo } from 'react';
import { useRates } from './rateStore';

/** The rates of one moment, with what a caption must say about them. */
export interface RateSnapshot {
  rates: RateTable;
  /** The date of the official rates. */
  valueDate: CalendarDate | undefined;
  /** True when an operator entered the official rates. */
  isManual: boolean;
  staleCodes: RateCode[];
}

export function useRateSnapshot(valueDateChoice: ValueDateChoice = 'current'): RateSnapshot {
  const resolvedRates = useRates();
  return useMemo(() => {
    const dollarRate =
      valueDateChoice === 'current'
        ? resolvedRates.USD_OFF
        : resolvedRates.USD_OFF?.[valueDateChoice];
    return {
      rates: buildRateTable(resolvedRates, valueDateChoice),
      valueDate: dollarRate?.valueDate,
      isManual: dollarRate?.source === MANUAL_SOURCE,
      staleCodes: RATE_CODES.filter((code) => resolvedRates[code]?.isStale),
    };
  }, [resolvedRates, valueDateChoice]);
}
