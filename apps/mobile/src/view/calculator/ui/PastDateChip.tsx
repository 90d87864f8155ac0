import type { RateHistoryPoint } from '@morocota/core';
import type { ReactNode } from 'react';
import { useRateDateStore } from '~/entity/calculator';
import { usePastRatePoints } from '~/entity/rate';
import { useToday } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { Chip, usePicker, type Option } from '~/shared/ui';

export function PastDateChip(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRate } = useFormatters();
  const today = useToday();
  const points = usePastRatePoints();
  const { historyPoint } = useRateDateStore();

  // The numeric date lets the search match the date as an invoice prints it.
  function buildOption({ date, officialVes }: RateHistoryPoint): Option<string> {
    const numericDate = date.split('-').reverse().join('/');
    return {
      value: date,
      label: formatDate(date, today),
      description: officialVes ? `${numericDate} · ${formatRate(officialVes)} Bs` : numericDate,
    };
  }

  const openDatePicker = usePicker({
    title: t('calculator.dateTitle'),
    options: points.map(buildOption),
    value: historyPoint?.date ?? null,
    onChange: (date) =>
      useRateDateStore.setState(
        { historyPoint: points.find((point) => point.date === date) },
        true
      ),
  });

  return (
    points.length > 0 && (
      <Chip
        label={t('calculator.otherDate')}
        trailingIcon="calendar-outline"
        isSelected={historyPoint !== undefined}
        onPress={openDatePicker}
      />
    )
  );
}
