import { expect, it } from 'vitest';
import { EXAMPLE_RATES } from '../../../test/exampleRates';
import { createItemFormSchema } from '../itemForm';
import { getBudgetRemainder, getShoppingTotal } from '../shoppingTotals';

const CONTEXT = { basis: 'official', rates: EXAMPLE_RATES };

function buildItem(price, currency, quantity = '1') {
  return { price, currency, quantity };
}

it('sums before rounding', () => {
  expect(getShoppingTotal(Array(3).fill(buildItem('0.99', 'USD', '0.350')), 'USD', CONTEXT)).toBe(
    '1.04'
  );
});

it('keeps 1000 Bs as 1000 Bs at any rate', () => {
  expect(
    getShoppingTotal([buildItem('1000', 'VES')], 'VES', {
      basis: 'official',
      rates: { USD_OFF: '950.7704' },
    })
  ).toBe('1000.00');
});

it('sums three currencies, and skips an item without a price', () => {
  const items = [
    buildItem('2', 'USD', '3'),
    buildItem('100', 'VES'),
    buildItem('4000', 'COP'),
    buildItem(null, 'USD'),
  ];

  expect(getShoppingTotal(items, 'VES', CONTEXT)).toBe('380.00');
});

it('gives no partial total when a rate is missing', () => {
  expect(
    getShoppingTotal([buildItem('1', 'USD'), buildItem('1', 'VES')], 'VES', {
      basis: 'official',
      rates: {},
    })
  ).toBeNull();
});

it('gives a negative remainder above the budget', () => {
  expect(
    getBudgetRemainder([buildItem('3', 'USD')], { amount: '100', currency: 'VES' }, CONTEXT)
  ).toBe('-20.00');
});

it.each([
  ['kg', '1.250', '1.25'],
  ['unit', '3', '3'],
  ['unit', '1,5', undefined],
])('reads a quantity in %s of %s as %s', (unit, quantity, expected) => {
  expect(
    createItemFormSchema('es').safeParse({
      name: 'Queso',
      price: '',
      currency: 'USD',
      unit,
      quantity,
    }).data?.quantity
  ).toBe(expected);
});
