import type { RateTable, ValueDateChoice } from '@morocota/core';
import { useState } from 'react';
import { useRateSnapshot, type RateSnapshot } from '~/entity/rate';

interface FixedRateSnapshot {
  snapshot: RateSnapshot;
  liveRates: RateTable;
  acceptLiveRates(): void;
}

/** Keeps the first snapshot that has rates, until `acceptLiveRates` replaces it. */
export function useFixedRateSnapshot(valueDateChoice: ValueDateChoice): FixedRateSnapshot {
  const liveSnapshot = useRateSnapshot(valueDateChoice);
  const [fixedSnapshot, setFixedSnapshot] = useState<RateSnapshot | null>(null);
  if (!fixedSnapshot && Object.keys(liveSnapshot.rates).length > 0) setFixedSnapshot(liveSnapshot);
  return {
    snapshot: fixedSnapshot ?? liveSnapshot,
    liveRates: liveSnapshot.rates,
    acceptLiveRates: () => setFixedSnapshot(liveSnapshot),
  };
}
