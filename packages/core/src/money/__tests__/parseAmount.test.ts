import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildDecimalArbitrary } from '../../../test/arbitraries';
import { LANGUAGES } from '../../locale';
import { formatDecimal, formatUngroupedDecimal } from '../formatNumber';
import { parseAmount } from '../parseAmount';

it.each([
  ['50.000', '50000', '50'],
  ['1,500', '1.5', '1500'],
  ['1.234,56', '1234.56', '1234.56'],
  ['Bs. 1.234,56', '1234.56', '1234.56'],
  ['1,234.56', '1234.56', '1234.56'],
  ['12,50', '12.5', '12.5'],
  ['$12.50', '12.5', '12.5'],
  ['0.350', '0.35', '0.35'],
  ['1.234.567', '1234567', '1234567'],
  ['1\u00a0234,56 Bs', '1234.56', '1234.56'],
  ['\u200e*Bs.500*', '500', '500'],
  ['20$', '20', '20'],
  [',5', '0.5', '0.5'],
  ['12,', '12', '12'],
  ['007', '7', '7'],
  ['1000.000', '1000000', '1000'],
])('parses %s as %s in Spanish and %s in English', (text, spanishAmount, englishAmount) => {
  expect(parseAmount(text, 'es')).toEqual({ isValid: true, amount: spanishAmount });
  expect(parseAmount(text, 'en')).toEqual({ isValid: true, amount: englishAmount });
});

it.each([
  ['1.2.3', 'invalid'],
  ['abc', 'invalid'],
  ['1e5', 'invalid'],
  ['10 20', 'invalid'],
  ['5 mil', 'invalid'],
  ['1'.repeat(65), 'invalid'],
  ['-5', 'not_positive'],
  ['0,00', 'not_positive'],
  ['  ', 'empty'],
  ['12345678901,23', 'too_many_digits'],
])('rejects %s as %s', (text, error) => {
  expect(parseAmount(text, 'es')).toEqual({ isValid: false, error });
});

it('reads a single separator as decimal in a measurement', () => {
  expect(parseAmount('1.250', 'es', { isMeasurement: true }).amount).toBe('1.25');
});

it('accepts 0 where it is allowed', () => {
  expect(parseAmount('0', 'es', { isZeroAllowed: true }).amount).toBe('0');
});

it.each([formatDecimal, formatUngroupedDecimal])('inverts %o', (format) => {
  fc.assert(
    fc.property(
      buildDecimalArbitrary(999_999_999, 3),
      fc.constantFrom(...LANGUAGES),
      (amount, language) => {
        expect(parseAmount(format(amount, language), language).amount).toBe(amount);
      }
    )
  );
});

it('returns an error or a positive decimal for any text', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d., $-]{0,12}$/)),
      (text) => {
        const result = parseAmount(text, 'es');
        expect(!result.isValid || Number(result.amount) > 0).toBe(true);
      }
    )
  );
});
