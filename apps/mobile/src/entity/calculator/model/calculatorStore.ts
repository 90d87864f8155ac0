import { CURRENCIES, type CurrencyPair } from '@morocota/core';
import { z } from 'zod';
import { useRegionFeatures } from '~/shared/location';
import { createPersistedStore } from '~/shared/storage';

const preferencesSchema = z.object({
  /** Null until the user chooses one, so that the default follows the region. */
  pair: z
    .object({ sourceCurrency: z.enum(CURRENCIES), targetCurrency: z.enum(CURRENCIES) })
    .nullable(),
  rateChoice: z.string(),
  isCrossRateMode: z.boolean(),
});

export const calculatorStore = createPersistedStore({
  key: 'calculator',
  version: 1,
  schema: preferencesSchema,
  initialValue: { pair: null, rateChoice: 'official', isCrossRateMode: false },
  isCache: true,
});

export function updateCalculator(changes: Partial<z.infer<typeof preferencesSchema>>): void {
  void calculatorStore.updateValue((preferences) => ({ ...preferences, ...changes }));
}

export function useCalculatorPair(): CurrencyPair {
  const { defaultSourceCurrency } = useRegionFeatures();
  return (
    calculatorStore.useValue().pair ?? {
      sourceCurrency: defaultSourceCurrency,
      targetCurrency: 'VES',
    }
  );
}
