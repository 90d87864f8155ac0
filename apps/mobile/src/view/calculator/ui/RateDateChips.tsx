import type { ReactNode } from 'react';
import { useRateDateStore } from '~/entity/calculator';
import { useRates } from '~/entity/rate';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { Chip, ChipRow } from '~/shared/ui';
import type { CalculatorRates } from '../model/useCalculatorRates';
import { PastDateChip } from './PastDateChip';

export function RateDateChips({ dateChoice }: Pick<CalculatorRates, 'dateChoice'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const dollarRate = useRates().USD_OFF;

  function renderAdjacentChip(direction: 'previous' | 'next'): ReactNode {
    const valueDate = dollarRate?.[direction]?.valueDate;
    if (!valueDate) return null;
    const isSelected = dateChoice === direction;
    return (
      <Chip
        label={t(`rates.${direction}`, { date: formatDate(valueDate, today) })}
        isSelected={isSelected}
        onPress={() =>
          useRateDateStore.setState(isSelected ? {} : { adjacentValueDate: valueDate }, true)
        }
      />
    );
  }

  return (
    <ChipRow>
      {renderAdjacentChip('previous')}
      {renderAdjacentChip('next')}
      <PastDateChip />
    </ChipRow>
  );
}
