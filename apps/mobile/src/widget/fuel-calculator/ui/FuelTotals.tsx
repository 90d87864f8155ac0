import {
  Decimal,
  getFuelTotal,
  type Currency,
  type FuelOrder,
  type RateContext,
} from '@morocota/core';
import type { ReactNode } from 'react';
import { useFormatters } from '~/shared/i18n';
import { TotalLines } from '~/shared/ui';

interface FuelTotalsProps {
  order: FuelOrder;
  litres: string | null;
  currencies: Currency[];
  context: RateContext;
}

export function FuelTotals({ order, litres, currencies, context }: FuelTotalsProps): ReactNode {
  const { formatMoney, formatDecimal } = useFormatters();
  const lines = currencies.flatMap((currency) => {
    const total = currency === order.unit ? null : getFuelTotal(order, currency, context);
    return total ? formatMoney(total, currency) : [];
  });
  if (litres && order.unit !== 'litres')
    lines.unshift(`${formatDecimal(Decimal(litres).toFixed(2))} L`);
  return <TotalLines lines={lines} />;
}
