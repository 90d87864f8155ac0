import { getCurrencySymbol, type CustomRate } from '@morocota/core';
import { useNow } from '~/shared/clock';
import { useFormatters } from '~/shared/i18n';
import type { Option } from '~/shared/ui';

/** Describes each custom rate by its name, quote and age. */
export function useCustomRateOptions(customRates: CustomRate[]): Option<string>[] {
  const { formatRate, formatAge } = useFormatters();
  const now = useNow();
  return customRates.map(({ id, name, baseCurrency, quoteCurrency, quotePerBase, updatedAt }) => ({
    value: id,
    label: name,
    description: `${formatRate(quotePerBase)} ${getCurrencySymbol(quoteCurrency)}/${getCurrencySymbol(baseCurrency)} · ${formatAge(updatedAt, now)}`,
  }));
}
