import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildDecimalArbitrary } from '../../../test/arbitraries';
import { Decimal, FRACTION_DIGITS, sumDecimals } from '../../money';
import { createFixedRate } from '../../rates';
import { getPaymentBalance } from '../paymentBalance';

function getBalance(usdPrice, paidAmounts, unitsPerUsd = { USD: '1', VES: '40', COP: '4000' }) {
  const tenders = Object.entries(unitsPerUsd).map(([currency, rate]) => ({
    currency,
    paidAmount: paidAmounts[currency] ?? null,
    rate: rate && createFixedRate(rate),
  }));
  return getPaymentBalance(usdPrice, tenders);
}

it('leaves 136.00 Bs of 23.40 USD after a 20 USD note', () => {
  expect(getBalance('23.40', { USD: '20' })).toMatchObject({
    status: 'remaining',
    amounts: [{ amount: '3.40' }, { amount: '136.00' }, { amount: '13600' }],
  });
});

it('gives 26.60 USD, or 26 USD and 24.00 Bs, for a 50 USD note', () => {
  const { amounts, splitChange } = getBalance('23.40', { USD: '50' });

  expect(
    [amounts[0], ...splitChange].map(({ amount, currency }) => `${amount} ${currency}`)
  ).toEqual(['26.60 USD', '26 USD', '24.00 VES']);
});

it('settles a payment in three currencies', () => {
  expect(getBalance('23.40', { USD: '20', VES: '56', COP: '8000' }).status).toBe('settled');
});

it('gives no balance when a currency that was handed over has no rate', () => {
  expect(getBalance('23.40', { USD: '20', VES: '56' }, { USD: '1', VES: null })).toBeNull();
});

it('makes change plus price equal what was paid, within one rounding unit', () => {
  const amountArbitrary = buildDecimalArbitrary(100_000, 2);
  const rateArbitrary = buildDecimalArbitrary(5000, 4);
  fc.assert(
    fc.property(
      amountArbitrary,
      fc.record({ USD: amountArbitrary, VES: amountArbitrary, COP: amountArbitrary }),
      fc.record({ USD: fc.constant('1'), VES: rateArbitrary, COP: rateArbitrary }),
      (price, paidAmounts, unitsPerUsd) => {
        const sumInUsd = (values) =>
          sumDecimals(
            values.map(({ amount, currency }) => Decimal(amount).div(unitsPerUsd[currency]))
          );
        const paidUsd = sumInUsd(
          Object.entries(paidAmounts).map(([currency, amount]) => ({ currency, amount }))
        );
        const { status, amounts, splitChange } = getBalance(price, paidAmounts, unitsPerUsd);

        for (const change of [...amounts.map((money) => [money]), splitChange].filter(Boolean)) {
          const { currency } = change.at(-1);
          const errorUsd = sumInUsd(change)
            .times(status === 'remaining' ? -1 : 1)
            .plus(price)
            .minus(paidUsd);
          expect(errorUsd.times(unitsPerUsd[currency]).abs().toNumber()).toBeLessThan(
            10 ** -FRACTION_DIGITS[currency]
          );
        }
      }
    )
  );
});
