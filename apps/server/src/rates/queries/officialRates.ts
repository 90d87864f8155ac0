import {
  OFFICIAL_RATE_CODES,
  type CalendarDate,
  type DatedRate,
  type OfficialRateCode,
} from '@morocota/core';
import type { Queryable } from '../../database/pool';

export interface OfficialRateRow extends DatedRate {
  code: OfficialRateCode;
  origin: 'page' | 'workbook' | 'derived' | 'manual';
  /** Set for a manual rate only. */
  enteredAt?: Date | null;
}

export interface DateRange {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

/** `rows` must not repeat a code and value date. A manual row never replaces one from BCV. */
export async function upsertOfficialRates(
  client: Queryable,
  rows: OfficialRateRow[]
): Promise<void> {
  await client.query(
    `INSERT INTO official_rates AS stored (code, value_date, ves_per_unit, origin, entered_at)
     SELECT * FROM json_to_recordset($1) AS input (
       code text, "valueDate" date, "vesPerUnit" numeric, origin text, "enteredAt" timestamptz)
     ON CONFLICT (code, value_date) DO UPDATE SET
       ves_per_unit = excluded.ves_per_unit, origin = excluded.origin, entered_at = excluded.entered_at,
       superseded_ves_per_unit = CASE
         WHEN stored.origin = 'workbook' AND excluded.origin <> 'workbook'
         THEN nullif(stored.ves_per_unit, excluded.ves_per_unit)
         ELSE stored.superseded_ves_per_unit END
     WHERE CASE excluded.origin
       WHEN 'manual' THEN stored.origin = 'manual'
       WHEN 'workbook' THEN excluded.ves_per_unit IS DISTINCT FROM stored.superseded_ves_per_unit
       ELSE true END`,
    [JSON.stringify(rows)]
  );
}

/** Selects, oldest first, each code's rows in the date range and its two nearest on either side. */
export async function selectOfficialRatesAround(
  client: Queryable,
  firstDate: CalendarDate,
  lastDate: CalendarDate
): Promise<OfficialRateRow[]> {
  const { rows } = await client.query<OfficialRateRow>(
    `SELECT rate.code, value_date AS "valueDate", ves_per_unit AS "vesPerUnit", origin,
            entered_at AS "enteredAt"
     FROM unnest($3::text[]) AS requested (code)
     CROSS JOIN LATERAL (
       (SELECT * FROM official_rates WHERE code = requested.code AND value_date < $1
        ORDER BY value_date DESC LIMIT 2)
       UNION ALL
       (SELECT * FROM official_rates WHERE code = requested.code AND value_date BETWEEN $1 AND $2)
       UNION ALL
       (SELECT * FROM official_rates WHERE code = requested.code AND value_date > $2
        ORDER BY value_date LIMIT 2)
     ) AS rate
     ORDER BY value_date`,
    [firstDate, lastDate, OFFICIAL_RATE_CODES]
  );
  return rows;
}

export async function selectWorkbookDateRange(client: Queryable): Promise<DateRange | null> {
  const { rows } = await client.query<DateRange>(
    `SELECT min(value_date) AS "firstDate", max(value_date) AS "lastDate"
     FROM official_rates WHERE origin = 'workbook' HAVING count(*) > 0`
  );
  return rows[0] ?? null;
}
