import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildDecimalArbitrary } from '../../../test/arbitraries';
import { EXAMPLE_RATES } from '../../../test/exampleRates';
import { Decimal } from '../../money';
import { createFixedRate, invertRate } from '../../rates';
import { getRemittance } from '../remittance';

const REQUEST = {
  sourceCurrency: 'COP',
  targetCurrency: 'VES',
  amountKind: 'received_official_usd',
  amount: '100',
  agentRate: createFixedRate('0.012'),
};

it("sends 333334 COP for 100 official dollars at an agent's 0.012, with a 4.0% margin", () => {
  expect(getRemittance(REQUEST, EXAMPLE_RATES)).toEqual({
    sentAmount: '333334',
    totalAmount: '333334',
    receivedAmount: '4000.01',
    receivedOfficialUsd: '100.00',
    marginPct: '4.0',
  });
});

it.each([
  ['COP', 'VES', '100000', '1250.00'],
  ['VES', 'COP', '1250', '100000'],
])(
  'converts from %s to %s at the market estimate',
  (sourceCurrency, targetCurrency, amount, expected) => {
    expect(
      getRemittance({ sourceCurrency, targetCurrency, amount, amountKind: 'sent' }, EXAMPLE_RATES)
        .receivedAmount
    ).toBe(expected);
  }
);

it('adds the fee to what the sender pays', () => {
  expect(
    getRemittance(
      { ...REQUEST, amountKind: 'sent', amount: '100000', feePct: '2', feeFixed: '500' },
      {}
    )
  ).toMatchObject({ totalAmount: '102500', receivedAmount: '1200.00' });
});

it('never falls short of the target', () => {
  const rateArbitrary = buildDecimalArbitrary(2000, 6).map(createFixedRate);
  fc.assert(
    fc.property(
      buildDecimalArbitrary(10_000, 2),
      fc.constantFrom('COP', 'CLP', 'USD', 'EUR', 'USDT'),
      fc.option(fc.oneof(rateArbitrary, rateArbitrary.map(invertRate))),
      buildDecimalArbitrary(2000, 4),
      (amount, sourceCurrency, agentRate, USD_OFF) => {
        const { receivedAmount } = getRemittance(
          { ...REQUEST, amount, sourceCurrency, agentRate },
          { ...EXAMPLE_RATES, USD_OFF }
        );
        expect(Decimal(receivedAmount).gte(Decimal(amount).times(USD_OFF))).toBe(true);
      }
    )
  );
});
