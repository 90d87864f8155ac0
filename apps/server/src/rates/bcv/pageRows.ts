import { Decimal, type CalendarDate, type OfficialRateCode } from '@morocota/core';
import type { OfficialRateRow } from '../queries/officialRates';
import type { PageRates } from './parsePage';
import { BCV_FRACTION_DIGITS } from './parseWorkbook';

function findRow(
  rows: OfficialRateRow[],
  code: OfficialRateCode,
  valueDate: CalendarDate
): OfficialRateRow | undefined {
  return rows.find((row) => row.code === code && row.valueDate === valueDate);
}

/** True when `rows` has a workbook sheet for the page's value date, with the page's values. */
export function hasMatchingSheet(rows: OfficialRateRow[], page: PageRates): boolean {
  const workbookRows = rows.filter((row) => row.origin === 'workbook');
  return (
    findRow(workbookRows, 'USD_OFF', page.valueDate)?.vesPerUnit === page.usdVes &&
    findRow(workbookRows, 'EUR', page.valueDate)?.vesPerUnit === page.eurVes
  );
}

/** Keeps the last known pesos per dollar, so that USD to COP does not move with the bolívar. */
function derivePesoRow(
  code: OfficialRateCode,
  page: PageRates,
  storedRows: OfficialRateRow[]
): OfficialRateRow[] {
  const pesoRow = storedRows.findLast(
    (row) => row.code === code && row.valueDate <= page.valueDate
  );
  const dollarRow = pesoRow && findRow(storedRows, 'USD_OFF', pesoRow.valueDate);
  if (!pesoRow || !dollarRow) return [];
  const vesPerUnit = Decimal(pesoRow.vesPerUnit)
    .times(page.usdVes)
    .div(dollarRow.vesPerUnit)
    .round(BCV_FRACTION_DIGITS)
    .toFixed();
  return [{ code, valueDate: page.valueDate, vesPerUnit, origin: 'derived' }];
}

/** Builds the rows for a value date that no workbook has yet. `storedRows` are oldest first. */
export function buildPageRows(page: PageRates, storedRows: OfficialRateRow[]): OfficialRateRow[] {
  return [
    { code: 'USD_OFF', valueDate: page.valueDate, vesPerUnit: page.usdVes, origin: 'page' },
    { code: 'EUR', valueDate: page.valueDate, vesPerUnit: page.eurVes, origin: 'page' },
    ...derivePesoRow('COP', page, storedRows),
    ...derivePesoRow('CLP', page, storedRows),
  ];
}
