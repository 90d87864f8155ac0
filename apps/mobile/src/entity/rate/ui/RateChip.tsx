import type { CurrencyPair } from '@morocota/core';
import type { ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { PickerChip } from '~/shared/ui';
import type { RateChoice, RateSelection } from '../model/rateSelection';
import { useBasisOptions } from '../model/useBasisOptions';
import { useCustomRateOptions } from '../model/useCustomRateOptions';

export interface RateControlProps {
  selection: RateSelection;
  /** Omit it on a screen that converts between more than two currencies. */
  pair?: CurrencyPair;
  onChange(choice: RateChoice): void;
}

export function RateChip({
  selection,
  pair,
  onChange,
  title,
}: RateControlProps & { title?: string }): ReactNode {
  const { t } = useTranslation();
  const { basis, options } = useBasisOptions(selection.basis, pair);
  const customOptions = useCustomRateOptions(selection.customRates);
  return (
    <PickerChip
      title={title ?? t('rates.rate')}
      options={[...options, ...customOptions]}
      value={selection.customRate?.id ?? basis}
      onChange={onChange}
    />
  );
}
