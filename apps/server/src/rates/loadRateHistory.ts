import {
  addDays,
  getCaracasDate,
  HISTORY_FIELDS,
  isValueDateConfirmed,
  listDates,
  selectRateInForce,
  type CalendarDate,
  type OfficialRateCode,
  type RateHistoryPoint,
} from '@morocota/core';
import type { Dependencies } from '../dependencies';
import { getMidpoint } from './p2p/quote';
import { selectOfficialRatesAround, type OfficialRateRow } from './queries/officialRates';
import { selectLastP2pQuotePerDay } from './queries/p2pSamples';

/** Returns the value in force on each date, or null for a date outside the stored value dates. */
function listOfficialValues(
  rows: OfficialRateRow[],
  code: OfficialRateCode,
  dates: CalendarDate[]
): (string | null)[] {
  const entries = rows.filter((row) => row.code === code);
  return dates.map((date) => {
    const inForce = selectRateInForce(entries, date);
    if (!inForce) return null;
    const { valueDate, vesPerUnit } = inForce.current;
    return isValueDateConfirmed(valueDate, inForce.previous !== undefined, date)
      ? vesPerUnit
      : null;
  });
}

export async function loadRateHistory(
  { pool, clock, config }: Dependencies,
  dayCount: number
): Promise<RateHistoryPoint[]> {
  const today = getCaracasDate(clock.getNow());
  const startDate = addDays(today, 1 - dayCount);
  const dates = listDates(startDate, dayCount);
  const [officialRows, dailyQuotes] = await Promise.all([
    selectOfficialRatesAround(pool, startDate, today),
    config.p2pSources.length > 0 ? selectLastP2pQuotePerDay(pool, dates) : [],
  ]);

  const quotesByDate = new Map(dailyQuotes.map((quote) => [quote.date, quote]));
  const usdValues = listOfficialValues(officialRows, 'USD_OFF', dates);
  const eurValues = listOfficialValues(officialRows, 'EUR', dates);
  const copValues = listOfficialValues(officialRows, 'COP', dates);
  const clpValues = listOfficialValues(officialRows, 'CLP', dates);

  const points = dates.map((date, index) => {
    const quote = quotesByDate.get(date);
    return {
      date,
      officialVes: usdValues[index] ?? null,
      p2pVes: quote ? getMidpoint(quote) : null,
      eurVes: eurValues[index] ?? null,
      copVes: copValues[index] ?? null,
      clpVes: clpValues[index] ?? null,
      usdtVes: quote?.bid ?? null,
    };
  });
  return points.filter((point) => Object.values(HISTORY_FIELDS).some((field) => point[field]));
}
