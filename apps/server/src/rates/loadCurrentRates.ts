import {
  getCaracasDate,
  OFFICIAL_RATE_CODES,
  selectRateInForce,
  type DatedRate,
  type Rate,
} from '@morocota/core';
import type { Dependencies } from '../dependencies';
import { getMidpoint } from './p2p/quote';
import { selectOfficialRatesAround } from './queries/officialRates';
import { selectLatestP2pSample } from './queries/p2pSamples';
import { selectSourceStatuses } from './queries/sourceStatuses';
import { SOURCE_LABELS } from './sourceNames';

function formatInstant(instant: Date): string {
  return instant.toISOString().replace(/\.\d+Z$/, 'Z');
}

function pickDatedRate({ valueDate, vesPerUnit }: DatedRate): DatedRate {
  return { valueDate, vesPerUnit };
}

async function loadOfficialRates({ pool, clock }: Dependencies): Promise<Rate[]> {
  const today = getCaracasDate(clock.getNow());
  const [rows, [status]] = await Promise.all([
    selectOfficialRatesAround(pool, today, today),
    selectSourceStatuses(pool, ['bcv']),
  ]);
  if (!status?.lastSuccessAt) return [];
  const fetchedAt = formatInstant(status.lastSuccessAt);

  return OFFICIAL_RATE_CODES.flatMap((code) => {
    const inForce = selectRateInForce(
      rows.filter((row) => row.code === code),
      today
    );
    if (!inForce) return [];
    return {
      code,
      ...pickDatedRate(inForce.current),
      source: SOURCE_LABELS.bcv,
      fetchedAt,
      previous: inForce.previous && pickDatedRate(inForce.previous),
      next: inForce.next && pickDatedRate(inForce.next),
    };
  });
}

async function loadP2pRates({ pool, config }: Dependencies): Promise<Rate[]> {
  const sample = config.p2pSources.length > 0 ? await selectLatestP2pSample(pool) : null;
  if (!sample) return [];
  const { ask, bid } = sample;
  const provenance = {
    source: SOURCE_LABELS[sample.source],
    fetchedAt: formatInstant(sample.sampledAt),
  };
  return [
    { code: 'USD_P2P', vesPerUnit: getMidpoint(sample), ...provenance, ask, bid },
    { code: 'USDT', vesPerUnit: bid, ...provenance },
  ];
}

export async function loadCurrentRates(dependencies: Dependencies): Promise<Rate[]> {
  const rateLists = await Promise.all([
    loadOfficialRates(dependencies),
    loadP2pRates(dependencies),
  ]);
  return rateLists.flat();
}
