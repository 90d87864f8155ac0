import { read, utils } from '@e965/xlsx';
import {
  calendarDateSchema,
  Decimal,
  OFFICIAL_RATE_CODES,
  type CalendarDate,
} from '@morocota/core';
import type { OfficialRateRow } from '../queries/officialRates';

export const BCV_FRACTION_DIGITS = 8;

type SheetRow = unknown[];

function findValueDate(rows: SheetRow[]): CalendarDate | undefined {
  const match = rows
    .flat()
    .join('\n')
    .match(/Fecha\s*Valor\s*:?\s*(\d\d?)\s*\/\s*(\d\d?)\s*\/\s*(\d{4})/i);
  const [, day = '', month = '', year = ''] = match ?? [];
  return calendarDateSchema.safeParse(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    .data;
}

/** The first `Venta (ASK)` column is in dollars, and the last is in bolívares. */
function findRateColumnIndex(rows: SheetRow[]): number | undefined {
  return rows
    .map((row) => row.findLastIndex((cell) => /^\s*Venta\s*\(ASK\)/i.test(String(cell))))
    .find((index) => index >= 0);
}

function parseSheet(rows: SheetRow[]): OfficialRateRow[] {
  const valueDate = findValueDate(rows);
  const columnIndex = findRateColumnIndex(rows);
  if (!valueDate || columnIndex === undefined) return [];

  return OFFICIAL_RATE_CODES.flatMap((code) => {
    const currency = code === 'USD_OFF' ? 'USD' : code;
    const value = rows.find((row) => row.some((cell) => String(cell).trim() === currency))?.[
      columnIndex
    ];
    if (typeof value !== 'number' || value <= 0) return [];
    const vesPerUnit = Decimal(value).round(BCV_FRACTION_DIGITS).toFixed();
    return { code, valueDate, vesPerUnit, origin: 'workbook' as const };
  });
}

/** Returns one row per code and value date. Sheets without rates are skipped. */
export function parseWorkbook(file: Buffer): OfficialRateRow[] {
  const workbook = read(file, { dense: true, cellText: false });
  const rowsByKey = new Map<string, OfficialRateRow>();
  // Sheets are newest first, so in reverse order a corrected sheet replaces the original.
  for (const sheetName of workbook.SheetNames.toReversed()) {
    const sheetRows = utils.sheet_to_json<SheetRow>(workbook.Sheets[sheetName] ?? {}, {
      header: 1,
    });
    for (const row of parseSheet(sheetRows)) rowsByKey.set(`${row.code} ${row.valueDate}`, row);
  }
  if (rowsByKey.size === 0) {
    throw new Error(`BCV workbook has no rate in its ${workbook.SheetNames.length} sheets`);
  }
  return [...rowsByKey.values()];
}
