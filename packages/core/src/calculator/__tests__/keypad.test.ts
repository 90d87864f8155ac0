import fc from 'fast-check';
import { expect, it } from 'vitest';
import { evaluateExpression, formatExpression } from '../expression';
import { applyKeypadKey } from '../keypad';

it.each([
  ['drops a leading zero', '0', '5', '5'],
  ['starts a fraction with 0', '2+', '.', '2+0.'],
  ['ignores a second separator', '1.5', '.', '1.5'],
  ['ignores a 13th digit, counting fraction digits', '1234567890.12', '3', '1234567890.12'],
  ['ignores a leading operator', '', '-', ''],
  ['replaces a trailing operator', '2+', '*', '2*'],
  ['appends three zeros', '50', '000', '50000'],
  ['reduces three leading zeros to one', '', '000', '0'],
  ['removes the last character', '12+', 'backspace', '12'],
  ['clears the expression', '12+3', 'clear', ''],
])('%s', (_title, expression, key, expected) => {
  expect(applyKeypadKey(expression, key)).toBe(expected);
});

it.each([
  ['2+3*4', '14'],
  ['0.1+0.2', '0.3'],
  ['10-2*3', '4'],
  ['5+', '5'],
  ['5.', '5'],
])('evaluates %s to %s', (expression, amount) => {
  expect(evaluateExpression(expression)).toEqual({ isValid: true, amount });
});

it.each([
  ['', 'empty'],
  ['2-2', 'not_positive'],
  ['2-3', 'not_positive'],
  ['999999999999+1', 'too_many_digits'],
])('rejects "%s" as %s', (expression, error) => {
  expect(evaluateExpression(expression)).toEqual({ isValid: false, error });
});

it('shows grouping and a trailing separator while typing', () => {
  expect(formatExpression('1234*1000.', 'es')).toBe('1.234 × 1.000,');
});

it('evaluates any sequence of keys without throwing', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...'0019.+-*', '000', 'backspace'), { maxLength: 40 }),
      (keys) => {
        expect(evaluateExpression(keys.reduce(applyKeypadKey, ''))).toHaveProperty('isValid');
      }
    )
  );
});
