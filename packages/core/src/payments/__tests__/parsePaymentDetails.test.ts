import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BANKS } from '../banks';
import { formatNationalId, normalizeNationalId } from '../nationalId';
import { parsePaymentDetails } from '../parsePaymentDetails';
import { normalizeMobileNumber } from '../phoneNumber';

function parsePagoMovil(message) {
  const { type, bank, phone, nationalId } = parsePaymentDetails(message);
  return [type, bank, normalizeMobileNumber(phone), normalizeNationalId(nationalId)];
}

it.each([
  '*Pago móvil* Banesco C.I. 12.345.678 Telf 0414-123.45.67',
  '0134\n04141234567\nV12345678\n123456,78',
  '0134 04141234567 12.345.678',
  '0134,04141234567,12345678',
  '📱 +58 414 1234567\n🪪 V-12345678\n🏦 BANESCO',
  'Monto: Bs. 1.500.000. Mi banco es Banesco, cédula 12345678, cel (0414) 123 45 67',
])('reads a Pago Móvil from %j', (message) => {
  expect(parsePagoMovil(message)).toEqual(['pago_movil', '0134', '04141234567', 'V12345678']);
});

it.each([
  [
    'Zelle\nAna Pérez\nana_perez@example.com',
    { type: 'zelle', holder: 'Ana Pérez', email: 'ana_perez@example.com' },
  ],
  [
    'Zelle (414) 555-0142 a nombre de ana pérez',
    { type: 'zelle', holder: 'ana pérez', phone: '(414) 555-0142' },
  ],
  [
    'Cuenta 0134-0001-63-0000000001 RIF J-12345678-4 Titular: Bodega Luz C.A.',
    {
      type: 'transfer',
      bank: '0134',
      account: '01340001630000000001',
      nationalId: 'J-12345678-4',
      holder: 'Bodega Luz C.A.',
    },
  ],
  ['Titular: José Plaza\nBDV 04141234567', { bank: '0102', holder: 'José Plaza' }],
])('reads %j', (message, expected) => {
  expect(parsePaymentDetails(message)).toMatchObject(expected);
});

it.each([
  ['a direction mark', '\u200e'],
  ['a direction isolate', '\u2068'],
  ['a word joiner', '\u2060'],
  ['a soft hyphen', '\u00ad'],
  ['a byte order mark', '\ufeff'],
])('ignores %s inside a field', (_name, character) => {
  const message = `Banesco E-${character}12.345.678 0414${character}-1234567`;

  expect(parsePagoMovil(message)).toEqual(['pago_movil', '0134', '04141234567', 'E12345678']);
});

it.each(['E _12.345.678_', '(E) 12345678', 'E/12345678', 'E\u221212345678', 'E  -  12345678'])(
  'keeps the letter of the ID %j',
  (idText) => {
    const { nationalId } = parsePaymentDetails(`Banesco ${idText} 04141234567`);

    expect(normalizeNationalId(nationalId)).toBe('E12345678');
  }
);

it.each([', ', ' - ', ' / ', '\n'])(
  'does not read an initial before %j as the letter of the ID',
  (separator) => {
    expect(parsePaymentDetails(`Ana E.${separator}12345678`).nationalId).toBe('12345678');
  }
);

it('returns null for a message without details', () => {
  expect(parsePaymentDetails('Hola, ¿cómo estás?')).toBeNull();
});

it('reads the fields in any order, with any separator and any name of the bank', () => {
  const bankArbitrary = fc.constantFrom(
    ...BANKS.flatMap(({ code, name, aliases }) =>
      [code, name, ...aliases].map((text) => ({ code, text }))
    )
  );
  fc.assert(
    fc.property(
      bankArbitrary,
      fc.stringMatching(/^04[12][246]\d{7}$/),
      fc.stringMatching(/^[VE][1-9]\d{6,7}$/),
      fc.constantFrom(' ', '\n', ', ', ' / '),
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      (bank, phone, nationalId, separator, order) => {
        const fields = [bank.text, phone, formatNationalId(nationalId)];
        expect(parsePagoMovil(order.map((index) => fields[index]).join(separator))).toEqual([
          'pago_movil',
          bank.code,
          phone,
          nationalId,
        ]);
      }
    )
  );
});
