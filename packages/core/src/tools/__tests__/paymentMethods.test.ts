import { expect, it } from 'vitest';
import { EXAMPLE_RATES } from '../../../test/exampleRates';
import { getShopTerms, rankPaymentMethods } from '../paymentMethods';

const PURCHASE = { usdPrice: '20', vesTotal: '800.00' };

it("derives the bolívar total from the shop's rate", () => {
  expect(getShopTerms('20', { kind: 'rate', value: '40' }, EXAMPLE_RATES).vesTotal).toBe('800.00');
});

it("derives the shop's rate and markup from its total", () => {
  expect(getShopTerms('20', { kind: 'total', value: '900' }, EXAMPLE_RATES)).toMatchObject({
    vesPerUsd: '45',
    markupPct: '12.5',
  });
});

it('ranks bolívares first at the official rate', () => {
  expect(rankPaymentMethods(PURCHASE, EXAMPLE_RATES)[0]).toEqual({
    currency: 'VES',
    amount: '800.00',
    costUsd: '16.00',
    savingPct: '20.0',
  });
});

it('applies the discount, then the tax, to foreign currency only', () => {
  const methods = rankPaymentMethods(
    { ...PURCHASE, discountPct: '25', igtfPct: '3' },
    EXAMPLE_RATES
  );

  expect(methods.map(({ currency, costUsd }) => `${currency} ${costUsd}`)).toEqual([
    'USD 15.45',
    'USDT 15.45',
    'VES 16.00',
  ]);
});

it("values pesos at the shop's peso rate", () => {
  expect(rankPaymentMethods({ ...PURCHASE, copPerUsd: '4200' }, EXAMPLE_RATES).at(-1)).toEqual({
    currency: 'COP',
    amount: '84000',
    costUsd: '21.00',
    savingPct: '-5.0',
  });
});
