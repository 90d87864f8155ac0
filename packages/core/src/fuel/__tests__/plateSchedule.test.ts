import { expect, it } from 'vitest';
import { getRefuelVerdict, resolvePlateDay } from '../plateSchedule';

const DATE = '2027-01-08';
const PUBLICATIONS = [
  { date: DATE, areaCode: 'VE', digits: [1] },
  { date: DATE, areaCode: 'VE15', digits: [2] },
  { date: DATE, areaCode: 'VE1503', digits: [3] },
];

it.each([
  ['2026-03-23', [1, 2]],
  ['2027-01-01', [9, 0]],
])('estimates the digits of %s as %j', (date, digits) => {
  expect(resolvePlateDay(date, 'VE0101', [])).toMatchObject({ digits, status: 'estimated' });
});

it.each([
  ['VE1503', [3]],
  ['VE1507', [2]],
  ['VE0101', [1]],
])('uses the most local publication for %s', (municipality, digits) => {
  expect(resolvePlateDay(DATE, municipality, PUBLICATIONS)).toMatchObject({
    digits,
    status: 'published',
  });
});

it.each(['VE2023', 'VE1412', 'VE0701'])('ignores the national schedule in %s', (municipality) => {
  expect(resolvePlateDay(DATE, municipality, PUBLICATIONS).status).toBe('unknown');
});

it('reads a publication without digits as no service', () => {
  expect(resolvePlateDay(DATE, null, [{ date: DATE, areaCode: 'VE', digits: [] }]).status).toBe(
    'no_service'
  );
});

it.each([
  ['published', 0, 'allowed'],
  ['published', 1, 'not_allowed'],
  ['published', null, 'no_digit'],
  ['unknown', 1, 'unknown'],
])(
  'gives a %s day with digits 9 and 0, and plate digit %s, the verdict %s',
  (status, plateDigit, expected) => {
    expect(getRefuelVerdict({ status, digits: [9, 0] }, plateDigit)).toBe(expected);
  }
);
