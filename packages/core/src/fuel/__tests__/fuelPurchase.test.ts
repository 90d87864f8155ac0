import { expect, it } from 'vitest';
import { EXAMPLE_RATES } from '../../../test/exampleRates';
import { getFuelLitres, getFuelTotal, isLitresInRange } from '../fuelPurchase';

const CONTEXT = { basis: 'p2p', rates: EXAMPLE_RATES };

it.each([
  ['USD', '10.00'],
  ['VES', '500.00'],
  ['COP', '40000'],
])('totals 20 L at 0.50 USD in %s as %s', (currency, expected) => {
  expect(
    getFuelTotal({ quantity: '20', unit: 'litres', usdPerLitre: '0.50' }, currency, CONTEXT)
  ).toBe(expected);
});

it('converts the dollar total before rounding it', () => {
  expect(
    getFuelTotal({ quantity: '0.25', unit: 'litres', usdPerLitre: '0.50' }, 'VES', CONTEXT)
  ).toBe('6.25');
});

it('derives the litres from an amount', () => {
  expect(getFuelLitres({ quantity: '500', unit: 'VES', usdPerLitre: '0.50' }, CONTEXT)).toBe('20');
});

it.each([
  ['0.09', false],
  ['0.1', true],
  ['200', true],
  ['200.01', false],
])('accepts %s litres: %s', (litres, expected) => {
  expect(isLitresInRange(litres)).toBe(expected);
});
