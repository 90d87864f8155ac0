import type { CalendarDate, PlatePublication } from '@morocota/core';
import type { Queryable } from '../database/pool';

/** Selects the latest publication per date for `areaCode` and each area that contains it. */
export async function selectPlatePublications(
  client: Queryable,
  dates: CalendarDate[],
  areaCode: string
): Promise<PlatePublication[]> {
  const { rows } = await client.query<PlatePublication>(
    `SELECT DISTINCT ON (date, area_code) date, area_code AS "areaCode", digits
     FROM plate_schedules WHERE date = ANY ($1) AND starts_with($2, area_code)
     ORDER BY date, area_code, id DESC`,
    [dates, areaCode]
  );
  return rows;
}

export async function insertPlatePublication(
  client: Queryable,
  { date, areaCode, digits }: PlatePublication,
  bulletinId?: string
): Promise<void> {
  await client.query(
    'INSERT INTO plate_schedules (date, area_code, digits, bulletin_id) VALUES ($1, $2, $3, $4)',
    [date, areaCode, digits, bulletinId]
  );
}
