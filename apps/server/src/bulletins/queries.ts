import type { Bulletin, BulletinRequest, Fuel } from '@morocota/core';
import { getOnlyRow } from '../database/getOnlyRow';
import type { Queryable } from '../database/pool';

export interface BulletinInForce {
  areaCode: string;
  text: string;
  source: string;
  publishedAt: Date;
  validFrom: Date;
  validUntil: Date;
  fuelsByStationId: Record<string, Fuel[]>;
}

export async function insertBulletin(
  client: Queryable,
  bulletin: BulletinRequest,
  publishedAt: Date,
  validFrom: Date
): Promise<string> {
  const result = await client.query<{ id: string }>(
    `INSERT INTO bulletins (area_code, date, text, source, valid_until, published_at, valid_from)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [
      bulletin.areaCode,
      bulletin.date,
      bulletin.text,
      bulletin.source,
      bulletin.validUntil,
      publishedAt,
      validFrom,
    ]
  );
  return getOnlyRow(result).id;
}

/** Links the listed stations that are in the bulletin's area, and returns their ids. */
export async function insertBulletinStations(
  client: Queryable,
  bulletinId: string,
  { stations, areaCode }: BulletinRequest
): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    `INSERT INTO bulletin_stations (bulletin_id, station_id, fuels)
     SELECT $1, id, listed.fuels
     FROM json_to_recordset($2) AS listed (id bigint, fuels text[]) JOIN stations USING (id)
     WHERE starts_with(municipality_code, $3)
     ON CONFLICT DO NOTHING RETURNING station_id AS id`,
    [bulletinId, JSON.stringify(stations), areaCode]
  );
  return rows.map((row) => row.id);
}

/** Selects the bulletin in force for each of `areaCodes`, the one that started last first. */
export async function selectBulletinsInForce(
  client: Queryable,
  areaCodes: string[],
  stationIds: string[],
  now: Date
): Promise<BulletinInForce[]> {
  const { rows } = await client.query<BulletinInForce>(
    `SELECT area_code AS "areaCode", text, source, published_at AS "publishedAt",
            valid_from AS "validFrom", valid_until AS "validUntil",
            (SELECT coalesce(json_object_agg(station_id, fuels), '{}') FROM bulletin_stations
             WHERE bulletin_id = bulletin.id AND station_id = ANY ($2)) AS "fuelsByStationId"
     FROM (SELECT DISTINCT ON (area_code) * FROM bulletins
           WHERE area_code = ANY ($1) AND valid_from <= $3 AND valid_until > $3
           ORDER BY area_code, valid_from DESC, id DESC) AS bulletin
     ORDER BY valid_from DESC, id DESC`,
    [areaCodes, stationIds, now]
  );
  return rows;
}

/** Selects newest first. */
export async function selectBulletins(
  client: Queryable,
  filter: { areaCode?: string; validAfter?: Date; limit?: number }
): Promise<(Omit<Bulletin, 'validUntil'> & { validUntil: Date })[]> {
  const { rows } = await client.query(
    `SELECT id, area_code AS "areaCode", date, text, source, valid_until AS "validUntil",
            (SELECT digits FROM plate_schedules WHERE bulletin_id = bulletins.id) AS "plateDigits",
            ARRAY(SELECT json_build_object('id', station_id::text, 'fuels', fuels)
                  FROM bulletin_stations WHERE bulletin_id = bulletins.id) AS stations
     FROM bulletins
     WHERE ($1::text IS NULL OR area_code = $1) AND ($2::timestamptz IS NULL OR valid_until > $2)
     ORDER BY id DESC LIMIT $3`,
    [filter.areaCode, filter.validAfter, filter.limit]
  );
  return rows;
}

/** Also deletes its station list and plate digits. Returns false when no bulletin has `id`. */
export async function deleteBulletin(client: Queryable, id: string): Promise<boolean> {
  return (await client.query('DELETE FROM bulletins WHERE id = $1', [id])).rowCount === 1;
}
