import Big from 'big.js';

/** A private big.js constructor that rounds half-even and never prints an exponent. */
export const Decimal = Big();
Decimal.RM = Big.roundHalfEven;
Decimal.DP = 40;
Decimal.NE = -1e6;
Decimal.PE = 1e6;

export type DecimalValue = Big;

export function sumDecimals(values: readonly (string | DecimalValue)[]): DecimalValue {
  return values.reduce<DecimalValue>((sum, value) => sum.plus(value), Decimal(0));
}
