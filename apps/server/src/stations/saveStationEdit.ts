import type { StationEdit } from '@morocota/core';
import type { PoolClient } from 'pg';
import { createNotFoundError } from '../http/HttpError';
import { requireArea } from '../municipalities/requireArea';
import { applyStationChange } from './applyStationChange';
import { lockStations, selectStations, upsertStations } from './queries/stations';

/** Adds a station when `id` is null. Returns the station's id. */
export async function saveStationEdit(
  client: PoolClient,
  id: string | null,
  { validUntil, ...edit }: StationEdit,
  now: Date
): Promise<string | undefined> {
  await requireArea(client, edit.municipality);
  await lockStations(client);
  const [station] = id ? await selectStations(client, { id }) : [];
  if (id && !station) throw createNotFoundError('station', id);

  const change = { ...edit, validUntil: validUntil ? new Date(validUntil) : undefined };
  const [savedId] = await upsertStations(client, [applyStationChange(station, change, now)]);
  return savedId;
}
