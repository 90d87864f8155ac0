import { countDaysBetween, Decimal, getCaracasDate, type ManualRate } from '@morocota/core';
import type { PoolClient } from 'pg';
import { createInvalidInputError, HttpError } from '../http/HttpError';
import { buildOfficialRows } from './buildOfficialRows';
import {
  selectOfficialRatesAround,
  upsertOfficialRates,
  type OfficialRateRow,
} from './queries/officialRates';

const MAX_DAYS_FROM_TODAY = 14;
// A misplaced separator changes a rate by a factor of 10 or more.
const MAX_CHANGE_FACTOR = 3;

function assertPlausibleRow(
  { code, vesPerUnit }: OfficialRateRow,
  storedRows: OfficialRateRow[]
): void {
  const lastValue = storedRows.findLast((row) => row.code === code)?.vesPerUnit ?? vesPerUnit;
  const factor = Decimal(vesPerUnit).div(lastValue);
  if (factor.gt(MAX_CHANGE_FACTOR) || factor.times(MAX_CHANGE_FACTOR).lt(1)) {
    throw new HttpError(400, {
      code: 'implausible_rate',
      message: `${code}=${vesPerUnit} differs from the stored ${lastValue} by more than a factor of ${MAX_CHANGE_FACTOR}`,
    });
  }
}

export async function saveManualRate(
  client: PoolClient,
  rate: ManualRate,
  now: Date
): Promise<void> {
  const { valueDate } = rate;
  if (Math.abs(countDaysBetween(getCaracasDate(now), valueDate)) > MAX_DAYS_FROM_TODAY) {
    throw createInvalidInputError(
      `valueDate=${valueDate} is more than ${MAX_DAYS_FROM_TODAY} days from today`
    );
  }

  const storedRows = (await selectOfficialRatesAround(client, valueDate, valueDate)).filter(
    (row) => row.origin !== 'manual' || row.valueDate !== valueDate
  );
  if (storedRows.some((row) => row.valueDate === valueDate)) {
    throw new HttpError(409, {
      code: 'rate_exists',
      message: `BCV has already published valueDate=${valueDate}`,
    });
  }

  const rows = buildOfficialRows(rate, storedRows);
  for (const row of rows) assertPlausibleRow(row, storedRows);
  await upsertOfficialRates(
    client,
    rows.map((row) => ({ ...row, origin: 'manual', enteredAt: now }))
  );
}
