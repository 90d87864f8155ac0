import { expect, it } from 'vitest';
import { getTotalWithFee } from '../fee';
import { formatBankAppText, isNewProfileInternational } from '../paymentProfile';
import { profileFormSchema } from '../profileForm';

const EMPTY_FORM = {
  label: '',
  holder: '',
  nationalId: '',
  bank: '',
  phone: '',
  email: '',
  account: '',
  currency: 'COP',
  international: false,
};
const PAGO_MOVIL = {
  type: 'pago_movil',
  bank: '0102',
  phone: '04141234567',
  nationalId: 'V12345678',
};

function listErrors(values) {
  const issues = profileFormSchema.safeParse({ ...EMPTY_FORM, ...values }).error?.issues ?? [];
  return issues.map((issue) => `${issue.path[0]} ${issue.message}`);
}

it('rejects a text of more than 120 characters', () => {
  expect(listErrors({ ...PAGO_MOVIL, holder: 'a'.repeat(121) })).toEqual(['holder too_long']);
});

it.each([
  [{ type: 'pago_movil' }, ['bank required', 'phone required', 'nationalId required']],
  [{ type: 'zelle' }, ['email required', 'holder required']],
  [{ type: 'transfer' }, ['bank required', 'account required', 'holder required']],
  [{ ...PAGO_MOVIL, bank: '0199' }, []],
  [{ type: 'zelle', holder: 'Ana', phone: '(305) 555-0142' }, []],
  [
    {
      type: 'transfer',
      holder: 'Ana',
      bank: 'Bancolombia',
      account: '123-456',
      nationalId: '1.090.123.456',
    },
    [],
  ],
  [
    { type: 'transfer', holder: 'Ana', bank: 'banesco', account: '123-456' },
    ['account invalid_account'],
  ],
  [
    { type: 'transfer', holder: 'Ana', bank: '0102', account: '0134-0001-63-0000000001' },
    ['account account_bank_mismatch'],
  ],
])('validates %j with the errors %j', (values, expected) => {
  expect(listErrors(values)).toEqual(expected);
});

it('drops the details and currency of another type', () => {
  expect(profileFormSchema.parse({ ...EMPTY_FORM, ...PAGO_MOVIL, email: 'x' })).toMatchObject({
    email: '',
    currency: 'VES',
  });
});

it.each([
  ['100.00', '1', '0', '0.30', '101.30'],
  ['100', '10', '0', '5', '115.00'],
  ['1000', '0.3', '14', '0', '1014.00'],
  ['10000', '0.3', '14', '0', '10030.00'],
])(
  'totals %s at %s percent, minimum %s, plus %s as %s',
  (amount, feePct, feeMinimum, feeFixed, expected) => {
    expect(getTotalWithFee(amount, { feePct, feeMinimum, feeFixed }, 'VES')).toBe(expected);
  }
);

it('formats four lines for a bank app', () => {
  expect(formatBankAppText(PAGO_MOVIL, '1234.56', 'es')).toBe(
    '0102\n04141234567\nV12345678\n1234,56'
  );
});

it.each([
  ['VE', 'border', false],
  ['VE', 'intl', true],
  ['CO', 've', true],
  [null, 've', true],
])(
  'in country %s with region %s, tags a new profile International: %s',
  (country, region, expected) => {
    expect(isNewProfileInternational(country, region)).toBe(expected);
  }
);
