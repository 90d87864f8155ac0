import type { Municipality } from '@morocota/core';
import type { Queryable } from '../database/pool';

export async function selectMunicipalities(client: Queryable): Promise<Municipality[]> {
  const { rows } = await client.query<Municipality>(
    `SELECT code, name, state_code AS "stateCode", state_name AS "stateName",
            town_name AS "townName", lat, lng
     FROM municipalities ORDER BY code`
  );
  return rows;
}

/** `areaCode` is the code of the country, a state or a municipality. */
export async function hasArea(client: Queryable, areaCode: string): Promise<boolean> {
  const { rowCount } = await client.query(
    'SELECT 1 FROM municipalities WHERE starts_with(code, $1) LIMIT 1',
    [areaCode]
  );
  return rowCount === 1;
}
