import { expect, it } from 'vitest';
import { convertAmount } from '../convertAmount';
import { buildDailyHistory, buildHistoricalRateTable } from '../history';

it('leaves a day without stored data empty', () => {
  const points = buildDailyHistory(
    [{ date: '2027-01-06', officialVes: '39' }],
    {},
    '2027-01-08',
    3
  );

  expect(points.map((point) => point.officialVes)).toEqual(['39', null, null]);
});

it.each([
  [false, '51'],
  [true, '50'],
])("with isStale=%s, gives today's point the value %s", (isStale, expected) => {
  const currentRates = { USD_P2P: { code: 'USD_P2P', vesPerUnit: '51', isStale } };

  expect(
    buildDailyHistory([{ date: '2027-01-08', p2pVes: '50' }], currentRates, '2027-01-08', 1)[0]
      .p2pVes
  ).toBe(expected);
});

it('converts at the rates of a past date', () => {
  const rates = buildHistoricalRateTable({ date: '2026-12-01', officialVes: '36.5', p2pVes: null });

  expect(
    convertAmount({
      amount: '10',
      sourceCurrency: 'USD',
      targetCurrency: 'VES',
      basis: 'official',
      rates,
    }).amount
  ).toBe('365.00');
});
