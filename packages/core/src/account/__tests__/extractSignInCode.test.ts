import fc from 'fast-check';
import { expect, it } from 'vitest';
import { extractSignInCode } from '..';

it.each(['012345', ' 012 345 ', 'Vence en 10 minutos: 012345'])(
  'extracts the code from %j',
  (text) => {
    expect(extractSignInCode(text)).toBe('012345');
  }
);

it('returns at most six digits for any text', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(extractSignInCode(text)).toMatch(/^\d{0,6}$/);
    })
  );
});
