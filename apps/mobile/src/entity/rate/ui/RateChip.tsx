import { BASES } from '@morocota/core';
import type { ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { PickerChip } from '~/shared/ui';
import { getRateChoice, type RateChoice, type RateSelection } from '../model/rateSelection';
import { useCustomRateOptions } from '../model/useCustomRateOptions';

export function RateChip({
  selection,
  onChange,
}: {
  selection: RateSelection;
  onChange(choice: RateChoice): void;
}): ReactNode {
  const { t } = useTranslation();
  const basisOptions = BASES.map((basis) => ({ value: basis, label: t(`rates.bases.${basis}`) }));
  const customOptions = useCustomRateOptions(selection.customRates);
  return (
    <PickerChip
      title={t('rates.rate')}
      options={[...basisOptions, ...customOptions]}
      value={getRateChoice(selection)}
      onChange={onChange}
    />
  );
}
