import {
  addDays,
  DAY_MS,
  getCaracasDate,
  listDates,
  MINUTE_MS,
  type CalendarDate,
} from '@morocota/core';
import type { P2pQuote } from '../../src/rates/p2p/quote';
import type { BcvSheet } from './bcvFiles';
import type { FakeMarket } from './createRateSourcesApp';

export const SAMPLE_HISTORY_DAYS = 100;

// Invented rates, as a function of time, so that restarts continue the same series.
function getOfficialUsd(timeMs: number): number {
  const dayIndex = (timeMs - Date.parse('2027-01-01')) / DAY_MS;
  return 940 * 1.0015 ** dayIndex;
}

function isBusinessDay(date: CalendarDate): boolean {
  return ![0, 6].includes(new Date(date).getUTCDay());
}

function buildSheet(valueDate: CalendarDate): BcvSheet {
  const usd = getOfficialUsd(Date.parse(valueDate));
  return {
    valueDate,
    USD: usd.toFixed(4),
    EUR: (usd * 1.124).toFixed(8),
    COP: (usd / 3466).toFixed(8),
    CLP: (usd / 1023).toFixed(8),
  };
}

function getNextValueDate(): CalendarDate {
  let date = addDays(getCaracasDate(new Date()), 1);
  while (!isBusinessDay(date)) date = addDays(date, 1);
  return date;
}

export function getSampleQuote(instant: Date): P2pQuote {
  const timeMs = instant.getTime();
  const gap =
    0.17 + 0.012 * Math.sin(timeMs / (2 * DAY_MS)) + 0.001 * Math.sin(timeMs / (7 * MINUTE_MS));
  const midpoint = getOfficialUsd(timeMs) * (1 + gap);
  return { ask: (midpoint + 1.5).toFixed(2), bid: (midpoint - 1.5).toFixed(2) };
}

export const sampleMarket: FakeMarket = {
  getPageSheet: () => buildSheet(getNextValueDate()),
  listWorkbooks() {
    const dates = listDates(
      addDays(getNextValueDate(), -SAMPLE_HISTORY_DAYS),
      SAMPLE_HISTORY_DAYS + 1
    );
    return [dates.filter(isBusinessDay).reverse().map(buildSheet)];
  },
  getQuote: () => getSampleQuote(new Date()),
};
