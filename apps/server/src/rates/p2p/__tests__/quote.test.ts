import fc from 'fast-check';
import { expect, it } from 'vitest';
import { binance } from '../binance';
import { bybit } from '../bybit';
import { okx } from '../okx';
import { getBookPrice } from '../quote';

const PRICES = ['12', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11'];

it.each([
  ['ask', '5.5'],
  ['bid', '7.5'],
])('takes the median of the ten best %s prices', (side, expected) => {
  expect(getBookPrice(PRICES, side)).toBe(expected);
});

it('is not moved by one extreme price', () => {
  expect(getBookPrice(['9000', '1067', '1066', '1065', '1064'], 'bid')).toBe('1066');
});

it('requires five ads', () => {
  expect(() => getBookPrice(PRICES.slice(0, 4), 'ask')).toThrow('Received 4 ads for side=ask');
});

it('discards a paid Binance ad', () => {
  const data = [
    { adv: { price: '1' }, privilegeType: 1 },
    { adv: { price: '2' }, privilegeType: null },
    { adv: { price: '3' } },
  ];

  expect(binance.parsePrices({ code: '000000', data }, 'ask')).toEqual(['2', '3']);
});

it('rejects an OKX reply with an error code', () => {
  expect(() => okx.parsePrices({ code: 17007, data: { buy: [], sell: [] } }, 'ask')).toThrow(
    'code'
  );
});

it.each([
  ['binance', binance, (ads) => ({ code: '000000', data: ads.map((adv) => ({ adv })) })],
  ['okx', okx, (sell) => ({ code: 0, data: { sell } })],
  ['bybit', bybit, (items) => ({ ret_code: 0, result: { items } })],
])('%s returns only the valid prices among arbitrary ads', (_name, platform, buildReply) => {
  const invalidPrice = fc.oneof(
    fc.integer(),
    fc.constantFrom(null, '0', '-1', '1.006,03'),
    fc.lorem()
  );
  fc.assert(
    fc.property(fc.array(fc.record({ price: invalidPrice })), (invalidAds) => {
      expect(
        platform.parsePrices(buildReply([...invalidAds, { price: '745.000' }]), 'ask')
      ).toEqual(['745.000']);
    })
  );
});
