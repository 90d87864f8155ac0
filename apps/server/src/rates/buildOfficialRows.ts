import {
  Decimal,
  OFFICIAL_RATE_CODES,
  type ManualRate,
  type OfficialRateCode,
  type RateTable,
} from '@morocota/core';
import { BCV_FRACTION_DIGITS } from './bcv/parseWorkbook';
import type { OfficialRateRow } from './queries/officialRates';

/** Keeps the last known units per dollar, so that a cross rate does not move with the bolívar. */
function deriveValue(
  code: OfficialRateCode,
  { valueDate, usdVes }: ManualRate,
  storedRows: OfficialRateRow[]
): string | undefined {
  const lastRow = storedRows.findLast((row) => row.code === code && row.valueDate <= valueDate);
  const dollarRow = storedRows.find(
    (row) => row.code === 'USD_OFF' && row.valueDate === lastRow?.valueDate
  );
  if (!lastRow || !dollarRow) return undefined;
  return Decimal(lastRow.vesPerUnit)
    .times(usdVes)
    .div(dollarRow.vesPerUnit)
    .round(BCV_FRACTION_DIGITS)
    .toFixed();
}

/** Builds the rows of a value date that no workbook has yet. `storedRows` are oldest first. */
export function buildOfficialRows(
  knownRates: ManualRate,
  storedRows: OfficialRateRow[]
): OfficialRateRow[] {
  const knownValues: RateTable = { USD_OFF: knownRates.usdVes, EUR: knownRates.eurVes };
  return OFFICIAL_RATE_CODES.flatMap((code) => {
    const vesPerUnit = knownValues[code] ?? deriveValue(code, knownRates, storedRows);
    const origin = knownValues[code] ? 'page' : 'derived';
    return vesPerUnit ? [{ code, valueDate: knownRates.valueDate, vesPerUnit, origin }] : [];
  });
}
