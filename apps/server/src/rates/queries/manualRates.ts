import type { CalendarDate, ManualRate } from '@morocota/core';
import type { Queryable } from '../../database/pool';

export async function selectManualRates(client: Queryable): Promise<ManualRate[]> {
  const { rows } = await client.query<ManualRate>(
    `SELECT value_date AS "valueDate", ves_per_unit AS "usdVes"
     FROM official_rates WHERE origin = 'manual' AND code = 'USD_OFF' ORDER BY value_date DESC`
  );
  return rows;
}

/** Returns false when `valueDate` has no manual rate. */
export async function deleteManualRates(
  client: Queryable,
  valueDate: CalendarDate
): Promise<boolean> {
  const { rowCount } = await client.query(
    "DELETE FROM official_rates WHERE origin = 'manual' AND value_date = $1",
    [valueDate]
  );
  return rowCount !== 0;
}
