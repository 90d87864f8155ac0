import fc from 'fast-check';
import { Decimal } from '../src';

/** Generates a positive decimal string with up to `fractionDigits` fraction digits. */
export function buildDecimalArbitrary(maxValue: number, fractionDigits: number) {
  const scale = 10 ** fractionDigits;
  return fc
    .bigInt(1n, BigInt(maxValue) * BigInt(scale))
    .map((units) => Decimal(units.toString()).div(scale).toFixed());
}
