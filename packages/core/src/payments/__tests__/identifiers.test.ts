import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isValidAccountNumber } from '../accountNumber';
import { formatNationalId, normalizeNationalId } from '../nationalId';
import { formatPhoneNumber, normalizeMobileNumber } from '../phoneNumber';

it.each([
  '04141234567',
  '+58 414-123.45.67',
  '584141234567',
  '+58 0414 1234567',
  '4141234567',
  '(0414) 123 4567',
])('normalises the mobile number %s', (text) => {
  expect(normalizeMobileNumber(text)).toBe('04141234567');
});

it.each(['02121234567', '0414123456', '041412345678', '0414123456O'])(
  'rejects the mobile number %s',
  (text) => {
    expect(normalizeMobileNumber(text)).toBeNull();
  }
);

it.each([
  ['12.345.678', 'V12345678'],
  ['C.I. e-84.123.456', 'E84123456'],
  ['J-12345678-4', 'J123456784'],
  ['J-12345678-5', null],
  ['J-12345678', null],
  ['123456784', null],
])('normalises the national ID %s to %s', (text, expected) => {
  expect(normalizeNationalId(text)).toBe(expected);
});

it.each([
  ['01340001630000000001', true],
  ['01340001630000000010', false],
  ['01340002630000000001', false],
  ['0134000163000000001', false],
])('validates the account %s as %s', (account, expected) => {
  expect(isValidAccountNumber(account)).toBe(expected);
});

it.each([
  ['mobile number', /^04[12][246]\d{7}$/, formatPhoneNumber, normalizeMobileNumber],
  ['cédula', /^[VE][1-9]\d{3,7}$/, formatNationalId, normalizeNationalId],
])('reads back any formatted %s', (_name, pattern, formatValue, normalizeText) => {
  fc.assert(
    fc.property(fc.stringMatching(pattern), (value) => {
      expect(normalizeText(formatValue(value))).toBe(value);
    })
  );
});
