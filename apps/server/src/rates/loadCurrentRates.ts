import {
  getCaracasDate,
  MANUAL_SOURCE,
  OFFICIAL_RATE_CODES,
  selectRateInForce,
  type DatedRate,
  type Rate,
} from '@morocota/core';
import type { Dependencies } from '../dependencies';
import { getMidpoint } from './p2p/quote';
import { selectOfficialRatesAround, type OfficialRateRow } from './queries/officialRates';
import { selectLatestP2pSample } from './queries/p2pSamples';
import { selectSourceStatuses } from './queries/sourceStatuses';
import { SOURCE_LABELS } from './sourceNames';

function formatInstant(instant: Date): string {
  return instant.toISOString().replace(/\.\d+Z$/, 'Z');
}

function getSourceLabel(row: OfficialRateRow): string {
  return row.origin === 'manual' ? MANUAL_SOURCE : SOURCE_LABELS.bcv;
}

function buildAdjacentRate(row: OfficialRateRow, currentSource: string): DatedRate {
  const source = getSourceLabel(row);
  return {
    valueDate: row.valueDate,
    vesPerUnit: row.vesPerUnit,
    source: source === currentSource ? undefined : source,
  };
}

async function loadOfficialRates({ pool, clock }: Dependencies): Promise<Rate[]> {
  const today = getCaracasDate(clock.getNow());
  const [rows, [status]] = await Promise.all([
    selectOfficialRatesAround(pool, today, today),
    selectSourceStatuses(pool, ['bcv']),
  ]);

  return OFFICIAL_RATE_CODES.flatMap((code) => {
    const inForce = selectRateInForce(
      rows.filter((row) => row.code === code),
      today
    );
    const fetchedAt = inForce?.current.enteredAt ?? status?.lastSuccessAt;
    if (!inForce || !fetchedAt) return [];
    const { current, previous, next } = inForce;
    const source = getSourceLabel(current);
    return {
      code,
      valueDate: current.valueDate,
      vesPerUnit: current.vesPerUnit,
      source,
      fetchedAt: formatInstant(fetchedAt),
      previous: previous && buildAdjacentRate(previous, source),
      next: next && buildAdjacentRate(next, source),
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
