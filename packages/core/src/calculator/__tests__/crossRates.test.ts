import { expect, it } from 'vitest';
import { EXAMPLE_RATES } from '../../../test/exampleRates';
import { applyExchangeRate } from '../../rates';
import { getCalculatorRate } from '../calculatorRate';
import { listCrossRates } from '../crossRates';

function listDollarRows(sourceCurrency) {
  const rows = listCrossRates({ sourceCurrency, basis: 'official', rates: EXAMPLE_RATES }, ['USD']);
  return rows.map((row) => [row.dollarBasis, applyExchangeRate('100', row.rate)]);
}

it.each([
  ['official', '80'],
  ['p2p', '125'],
])('converts 100 %s dollars to %s of the other dollar', (basis, expected) => {
  const rate = getCalculatorRate({
    sourceCurrency: 'USD',
    targetCurrency: 'USD',
    basis,
    rates: EXAMPLE_RATES,
  });

  expect(applyExchangeRate('100', rate)).toBe(expected);
});

it('lists both dollars where they differ', () => {
  expect(listDollarRows('VES')).toEqual([
    ['official', '2.5'],
    ['p2p', '2'],
  ]);
});

it('lists one dollar where the basis cancels', () => {
  expect(listDollarRows('EUR')).toEqual([[null, '110']]);
});
