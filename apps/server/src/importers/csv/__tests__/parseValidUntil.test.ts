import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseValidUntil } from '../parseValidUntil';

it.each([
  ['2027-01-15', '2027-01-16T04:00Z'],
  ['15/1/27', '2027-01-16T04:00Z'],
  ['1/15/2027 0:00', '2027-01-16T04:00Z'],
  ['15/01/2027 6:30 p. m.', '2027-01-15T22:30Z'],
  ['2027-01-15T18:30', '2027-01-15T22:30Z'],
  ['2027-01-15T18:30:00Z', '2027-01-15T18:30Z'],
])('parses %s as %s', (text, expected) => {
  expect(parseValidUntil(text)).toEqual(new Date(expected));
});

it.each([
  ['01/02/2027', '--date-order'],
  ['30/02/2027', 'is not a date'],
  ['46402', 'is not a date'],
  ['2027-01-15 25:00', 'invalid time'],
])('refuses %s', (text, expectedMessage) => {
  expect(() => parseValidUntil(text)).toThrow(expectedMessage);
});

it('reads any date alike in all three orders', () => {
  fc.assert(
    fc.property(
      fc.date({ min: new Date('2020-01-01'), max: new Date('2090-01-01'), noInvalidDate: true }),
      (instant) => {
        const [year, month, day] = instant.toISOString().split(/[-T]/);
        const expected = parseValidUntil(`${year}-${month}-${day}`);
        expect([
          parseValidUntil(`${day}/${month}/${year}`, 'dmy'),
          parseValidUntil(`${month}/${day}/${year}`, 'mdy'),
        ]).toEqual([expected, expected]);
      }
    )
  );
});
