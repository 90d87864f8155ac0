import { Decimal, roundAmount, type Currency } from '../money';

export interface Fee {
  feePct: string;
  feeMinimum: string;
  feeFixed: string;
}

export function getTotalWithFee(
  amount: string,
  { feePct, feeMinimum, feeFixed }: Fee,
  currency: Currency
): string {
  const percentageFee = Decimal(amount).times(feePct).div(100);
  const variableFee = percentageFee.gt(feeMinimum) ? percentageFee : feeMinimum;
  return roundAmount(Decimal(amount).plus(variableFee).plus(feeFixed), currency);
}
