import { expect, it } from 'vitest';
import { getGapPercent, hasEnoughGapHistory } from '../gap';

it.each([
  ['40', '50', '25.0'],
  ['50', '40', '-20.0'],
  ['1000', '1002.5', '0.2'],
  ['1000', '999.9', '0.0'],
])('gives official %s and P2P %s a gap of %s', (officialVes, p2pVes, expected) => {
  expect(getGapPercent(officialVes, p2pVes)).toBe(expected);
});

it.each([
  [null, false],
  ['49', true],
])('needs two days with both values (second P2P value %s: %s)', (p2pVes, expected) => {
  const history = [
    { date: '2027-01-07', officialVes: '40', p2pVes },
    { date: '2027-01-08', officialVes: '40', p2pVes: '50' },
  ];

  expect(hasEnoughGapHistory(history)).toBe(expected);
});
