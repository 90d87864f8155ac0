import type { Currency } from '@morocota/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../i18n';
import { PickerChip } from './PickerChip';

interface CurrencyChipProps<Value> {
  title: string;
  currencies: readonly Value[];
  value: Value;
  onChange(currency: NoInfer<Value>): void;
}

export function CurrencyChip<Value extends Currency>({
  currencies,
  ...request
}: CurrencyChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const getName = (currency: Currency): string => t(`rates.currencies.${currency}`);
  const options = currencies.map((currency) => ({
    value: currency,
    label: currency,
    description: getName(currency),
  }));
  return <PickerChip options={options} {...request} />;
}
