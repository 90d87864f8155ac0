import type { Queryable } from '../database/pool';

/** Returns the overrides as `{ section: { name: value } }`. */
export async function selectConfigOverrides(client: Queryable): Promise<object> {
  const { rows } = await client.query<{ section: string; values: object }>(
    'SELECT section, json_object_agg(name, value::text) AS values FROM config_values GROUP BY section'
  );
  return Object.fromEntries(rows.map((row) => [row.section, row.values]));
}

export async function upsertConfigValue(
  client: Queryable,
  section: string,
  name: string,
  value: string
): Promise<void> {
  await client.query(
    `INSERT INTO config_values (section, name, value) VALUES ($1, $2, $3)
     ON CONFLICT (section, name) DO UPDATE SET value = $3`,
    [section, name, value]
  );
}
