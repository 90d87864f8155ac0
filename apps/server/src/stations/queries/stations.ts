import type { BaseStatus, Coordinates, Fuel, SourcePost } from '@morocota/core';
import type { PoolClient } from 'pg';
import type { Queryable } from '../../database/pool';

export interface StationFacts extends Coordinates {
  name: string;
  municipality: string;
  fuels: Fuel[];
}

/** A station as stored, before bulletins, reports and expiry are applied. */
export interface StationRecord extends StationFacts {
  id: string;
  status: BaseStatus;
  validUntil: Date | null;
  statusUpdatedAt: Date;
  sourcePost: SourcePost | null;
  osmLink: { key: string; importedFacts: StationFacts } | null;
}

export type StationDraft = Omit<StationRecord, 'id'> & { id?: string };

/** An empty scope selects every station. */
export interface StationScope {
  id?: string;
  municipality?: string;
}

/** Lists pass `hasDetails: false`, which leaves the large `sourcePost` and `osmLink` null. */
export async function selectStations(
  client: Queryable,
  scope: StationScope,
  { hasDetails = true } = {}
): Promise<StationRecord[]> {
  const { rows } = await client.query<StationRecord>(
    `SELECT id, name, municipality_code AS municipality, lat, lng, to_json(fuels) AS fuels, status,
            valid_until AS "validUntil", status_updated_at AS "statusUpdatedAt",
            CASE WHEN $3 THEN source_post END AS "sourcePost",
            CASE WHEN $3 THEN osm_link END AS "osmLink"
     FROM stations
     WHERE ($1::bigint IS NULL OR id = $1) AND ($2::text IS NULL OR municipality_code = $2)
     ORDER BY id`,
    [scope.id, scope.municipality, hasDetails]
  );
  return rows;
}

/** Inserts the drafts without an id, and replaces the others. Returns the ids. */
export async function upsertStations(client: Queryable, drafts: StationDraft[]): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    `INSERT INTO stations (id, name, municipality_code, lat, lng, fuels, status, valid_until,
                           status_updated_at, source_post, osm_link)
     SELECT coalesce(id, nextval('stations_id_seq')), name, municipality, lat, lng, fuels, status,
            "validUntil", "statusUpdatedAt", "sourcePost", "osmLink"
     FROM json_to_recordset($1) AS draft (
       id bigint, name text, municipality text, lat float8, lng float8, fuels text[], status text,
       "validUntil" timestamptz, "statusUpdatedAt" timestamptz, "sourcePost" jsonb, "osmLink" jsonb)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, municipality_code = excluded.municipality_code,
       lat = excluded.lat, lng = excluded.lng, fuels = excluded.fuels, status = excluded.status,
       valid_until = excluded.valid_until, status_updated_at = excluded.status_updated_at,
       source_post = excluded.source_post, osm_link = excluded.osm_link
     RETURNING id`,
    [JSON.stringify(drafts)]
  );
  return rows.map((row) => row.id);
}

/** Blocks other writers of stations until the transaction ends. Reads and votes continue. */
export async function lockStations(client: PoolClient): Promise<void> {
  await client.query('LOCK TABLE stations IN SHARE ROW EXCLUSIVE MODE');
}
