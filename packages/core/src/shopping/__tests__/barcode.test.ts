import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BARCODE_TYPES, isInStoreBarcode, normalizeBarcode } from '../barcode';

it.each([
  ['050000463916', 'upc_a', '0050000463916'],
  ['050000463916', 'ean13', '0050000463916'],
  ['0050000463916', 'ean13', '0050000463916'],
  ['04252614', 'upc_e', '0042100005264'],
  ['01234531', 'upc_e', '0012300000451'],
  ['01234543', 'upc_e', '0012340000053'],
  ['01234565', 'upc_e', '0012345000065'],
  ['01234565', 'ean8', '0000001234565'],
  ['https://example.com', 'qr', null],
])('normalises %s of type %s to %s', (data, type, expected) => {
  expect(normalizeBarcode(data, type)).toBe(expected);
});

it.each([
  ['02', true],
  ['04', true],
  ['20', true],
  ['29', true],
  ['00', false],
  ['75', false],
])('treats the prefix %s as in-store: %s', (prefix, expected) => {
  expect(isInStoreBarcode(prefix.padEnd(13, '1'))).toBe(expected);
});

it('gives any code 13 digits that end in its check digit', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^(\d{8}|\d{12,13})$/),
      fc.constantFrom(...BARCODE_TYPES),
      (data, type) => {
        expect(normalizeBarcode(data, type)).toMatch(new RegExp(`^\\d{12}${data.at(-1)}$`));
      }
    )
  );
});
