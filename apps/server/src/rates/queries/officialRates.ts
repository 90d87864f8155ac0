import {
  OFFICIAL_RATE_CODES,
  type CalendarDate,
  type DatedRate,
  type OfficialRateCode,
} from '@morocota/core';
import type { Queryable } from '../../database/pool';

export interface OfficialRateRow extends DatedRate {
  code: OfficialRateCode;
  origin: 'page' | 'workbook' | 'derived';
}

export interface DateRange {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

/** `rows` must not contain a code and value date twice. */
export async function upsertOfficialRates(
  client: Queryable,
  rows: OfficialRateRow[]
): Promise<void> {
  await client.query(
    `INSERT INTO official_rates (code, value_date, ves_per_unit, origin)
     SELECT code, "valueDate", "vesPerUnit", origin
     FROM json_to_recordset($1) AS input (code text, "valueDate" date, "vesPerUnit" numeric, origin text)
     ON CONFLICT (code, value_date)
     DO UPDATE SET ves_per_unit = excluded.ves_per_unit, origin = excluded.origin`,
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
    `SELECT rate.code, value_date AS "valueDate", ves_per_unit AS "vesPerUnit", origin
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
