import { expect, it } from 'vitest';
import { buildRateTable, resolveRates } from '../resolveRates';
import { rateListSchema } from '../schemas';

const FRIDAY = { valueDate: '2026-09-04', vesPerUnit: '807.3862' };
const MONDAY = { valueDate: '2026-09-07', vesPerUnit: '813.7361' };

function buildRate(fields, fetchedAt = '2026-09-04T23:00:00Z') {
  return { code: 'USD_OFF', source: 'BCV', fetchedAt, ...fields };
}

it("keeps Friday's rate until midnight in Caracas", () => {
  const rates = resolveRates(
    [buildRate({ ...FRIDAY, next: MONDAY })],
    new Date('2026-09-04T23:59:59-04:00')
  );

  expect(rates.USD_OFF).toMatchObject({ ...FRIDAY, next: MONDAY });
});

it("switches a cached rate to Monday's at midnight in Caracas", () => {
  const rates = resolveRates(
    [buildRate({ ...FRIDAY, next: MONDAY })],
    new Date('2026-09-05T00:00:00-04:00')
  );

  expect(rates.USD_OFF).toMatchObject({ ...MONDAY, previous: FRIDAY, next: undefined });
});

it.each([
  ['2026-09-04T23:30:00Z', false],
  ['2026-09-04T23:30:01Z', true],
])('marks a rate fetched at 23:00 as stale at %s: %s', (now, expected) => {
  expect(resolveRates([buildRate(FRIDAY)], new Date(now)).USD_OFF.isStale).toBe(expected);
});

it.each([
  ['a past value date', true, FRIDAY],
  ['a future value date without a previous one', true, MONDAY],
  ['a future value date with a previous one', false, { ...MONDAY, previous: FRIDAY }],
])('marks a just-fetched rate with %s as stale: %s', (_title, expected, fields) => {
  const now = '2026-09-05T16:00:00Z';

  expect(resolveRates([buildRate(fields, now)], new Date(now)).USD_OFF.isStale).toBe(expected);
});

it('omits an official code without a next value from the table of next rates', () => {
  const rates = resolveRates(
    [
      buildRate({ ...FRIDAY, next: MONDAY }),
      buildRate({ ...FRIDAY, code: 'EUR' }),
      buildRate({ code: 'USDT', vesPerUnit: '900' }),
    ],
    new Date('2026-09-04T23:00:00Z')
  );

  expect(buildRateTable(rates, 'next')).toEqual({ USD_OFF: '813.7361', USDT: '900' });
});

it('ignores a list item with an unknown code', () => {
  expect(rateListSchema.parse([buildRate({ ...FRIDAY, code: 'BRL' }), buildRate(FRIDAY)])).toEqual([
    buildRate(FRIDAY),
  ]);
});

it('rejects a list without a valid item', () => {
  expect(rateListSchema.safeParse([buildRate({ vesPerUnit: '0' })]).success).toBe(false);
});
