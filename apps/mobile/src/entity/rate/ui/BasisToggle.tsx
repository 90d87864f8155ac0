import type { ReactNode } from 'react';
import { useTranslation } from '~/shared/i18n';
import { openPicker, SegmentedControl } from '~/shared/ui';
import { getRateChoice } from '../model/rateSelection';
import { useBasisOptions } from '../model/useBasisOptions';
import { useCustomRateOptions } from '../model/useCustomRateOptions';
import type { RateControlProps } from './RateChip';

/** Offers the bases and the custom rates as segments. It is absent when there is no choice. */
export function BasisToggle({ selection, pair, onChange }: RateControlProps): ReactNode {
  const { t } = useTranslation();
  const { basis, options: basisOptions } = useBasisOptions(selection.basis, pair);
  const customOptions = useCustomRateOptions(selection.customRates);
  const options =
    customOptions.length > 0
      ? [...basisOptions, { value: 'custom', label: t('rates.custom') }]
      : basisOptions;
  if (options.length === 1) return null;

  function handleChange(value: string): void {
    const [firstOption, secondOption] = customOptions;
    if (value !== 'custom') onChange(value);
    else if (firstOption && !secondOption) onChange(firstOption.value);
    else
      openPicker({
        title: t('rates.rate'),
        options: customOptions,
        value: getRateChoice(selection),
        onChange,
      });
  }

  return (
    <SegmentedControl
      label={t('rates.rate')}
      options={options}
      value={selection.customRate ? 'custom' : basis}
      onChange={handleChange}
    />
  );
}
