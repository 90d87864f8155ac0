import { getCurrencySymbol, type CurrencyPair } from '@morocota/core';
import type { ReactNode } from 'react';
import { updateCalculator } from '~/entity/calculator';
import { Chip, ChipRow } from '~/shared/ui';

const PESO_PAIRS: CurrencyPair[] = [
  { sourceCurrency: 'COP', targetCurrency: 'VES' },
  { sourceCurrency: 'VES', targetCurrency: 'COP' },
  { sourceCurrency: 'COP', targetCurrency: 'USD' },
  { sourceCurrency: 'USD', targetCurrency: 'COP' },
];

function formatPair({ sourceCurrency, targetCurrency }: CurrencyPair): string {
  return `${getCurrencySymbol(sourceCurrency)} → ${getCurrencySymbol(targetCurrency)}`;
}

export function PesoPairChips({ selectedPair }: { selectedPair: CurrencyPair }): ReactNode {
  return (
    <ChipRow>
      {PESO_PAIRS.map((pair) => {
        const label = formatPair(pair);
        return (
          <Chip
            key={label}
            label={label}
            isSelected={label === formatPair(selectedPair)}
            onPress={() => updateCalculator({ pair })}
          />
        );
      })}
    </ChipRow>
  );
}
