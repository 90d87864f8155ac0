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

/** Returns the row in force on each date, or null for a date outside the stored value dates. */
function listRowsInForce(
  rows: OfficialRateRow[],
  code: OfficialRateCode,
  dates: CalendarDate[]
): (OfficialRateRow | null)[] {
  const entries = rows.filter((row) => row.code === code);
  return dates.map((date) => {
    const inForce = selectRateInForce(entries, date);
    if (!inForce) return null;
    const { current, previous } = inForce;
    return isValueDateConfirmed(current.valueDate, previous !== undefined, date) ? current : null;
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
  const usdRows = listRowsInForce(officialRows, 'USD_OFF', dates);
  const eurRows = listRowsInForce(officialRows, 'EUR', dates);
  const copRows = listRowsInForce(officialRows, 'COP', dates);
  const clpRows = listRowsInForce(officialRows, 'CLP', dates);

  const points = dates.map((date, index) => {
    const quote = quotesByDate.get(date);
    return {
      date,
      officialVes: usdRows[index]?.vesPerUnit ?? null,
      p2pVes: quote ? getMidpoint(quote) : null,
      eurVes: eurRows[index]?.vesPerUnit ?? null,
      copVes: copRows[index]?.vesPerUnit ?? null,
      clpVes: clpRows[index]?.vesPerUnit ?? null,
      usdtVes: quote?.bid ?? null,
      isManual: usdRows[index]?.origin === 'manual' || undefined,
    };
  });
  return points.filter((point) => Object.values(HISTORY_FIELDS).some((field) => point[field]));
}
