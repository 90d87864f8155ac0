import { getStateCode, isInArea } from '@morocota/core';
import type { Queryable } from '../database/pool';
import type { StationRecord } from '../stations/queries/stations';
import { selectBulletinsInForce, type BulletinInForce } from './queries';

/**
 * A bulletin is the complete list of open stations in its area. It yields only to `out_of_service`,
 * and to a status that was set after the bulletin came into force.
 */
function applyBulletin(station: StationRecord, bulletin: BulletinInForce): StationRecord {
  if (station.status === 'out_of_service' || station.statusUpdatedAt > bulletin.validFrom)
    return station;

  const { text, source, publishedAt, validUntil } = bulletin;
  const fuels = bulletin.fuelsByStationId[station.id];
  if (!fuels) return { ...station, status: 'unknown', validUntil: null };
  return {
    ...station,
    status: 'active',
    fuels,
    validUntil,
    statusUpdatedAt: publishedAt,
    sourcePost: { text, source, postedAt: publishedAt.toISOString() },
  };
}

/** Bulletins are applied on read, so that scheduling or withdrawing one changes no station row. */
export async function applyBulletins(
  client: Queryable,
  stations: StationRecord[],
  now: Date
): Promise<StationRecord[]> {
  const municipalityCodes = [...new Set(stations.map(({ municipality }) => municipality))];
  const bulletins = await selectBulletinsInForce(
    client,
    [...municipalityCodes, ...municipalityCodes.map(getStateCode)],
    stations.map(({ id }) => id),
    now
  );
  return stations.map((station) => {
    const bulletin = bulletins.find(({ areaCode }) => isInArea(station.municipality, areaCode));
    return bulletin ? applyBulletin(station, bulletin) : station;
  });
}
