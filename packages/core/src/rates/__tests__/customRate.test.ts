import { expect, it } from 'vitest';
import { EXAMPLE_RATES } from '../../../test/exampleRates';
import { convertAmount } from '../convertAmount';

const PESOS_PER_DOLLAR = { baseCurrency: 'USD', quoteCurrency: 'COP', quotePerBase: '3900' };

it.each([
  ['10', 'USD', 'COP', '39000'],
  ['39000', 'COP', 'USD', '10.00'],
])(
  'converts %s %s to %s as %s without stored rates',
  (amount, sourceCurrency, targetCurrency, expected) => {
    expect(
      convertAmount({
        amount,
        sourceCurrency,
        targetCurrency,
        basis: 'official',
        rates: {},
        customRate: PESOS_PER_DOLLAR,
      }).amount
    ).toBe(expected);
  }
);

it("values pesos in bolívares through a shop's dollar rate", () => {
  const customRate = { baseCurrency: 'USD', quoteCurrency: 'VES', quotePerBase: '45' };

  expect(
    convertAmount({
      amount: '4000',
      sourceCurrency: 'COP',
      targetCurrency: 'VES',
      basis: 'official',
      rates: EXAMPLE_RATES,
      customRate,
    }).amount
  ).toBe('45.00');
});
