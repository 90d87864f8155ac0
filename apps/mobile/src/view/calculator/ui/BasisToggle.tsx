import { BASES, getEffectiveBasis, isBasisSelectable, type CurrencyPair } from '@morocota/core';
import type { ReactNode } from 'react';
import { updateCalculator } from '~/entity/calculator';
import {
  getRateChoice,
  useCustomRateOptions,
  type RateChoice,
  type RateSelection,
} from '~/entity/rate';
import { useTranslation } from '~/shared/i18n';
import { openPicker, SegmentedControl, type Option } from '~/shared/ui';

interface BasisToggleProps {
  pair: CurrencyPair;
  selection: RateSelection;
  isCrossRateMode: boolean;
}

function setRateChoice(rateChoice: RateChoice): void {
  updateCalculator({ rateChoice });
}

/** Offers the bases that differ for the pair, and its custom rates. It is absent without a choice. */
export function BasisToggle({
  pair: { sourceCurrency, targetCurrency },
  selection,
  isCrossRateMode,
}: BasisToggleProps): ReactNode {
  const { t } = useTranslation();
  const customOptions = useCustomRateOptions(selection.customRates);
  const hasBothBases = isCrossRateMode || isBasisSelectable(sourceCurrency, targetCurrency);
  const basis = hasBothBases
    ? selection.basis
    : getEffectiveBasis(sourceCurrency, targetCurrency, selection.basis);

  const options: Option<string>[] = (hasBothBases ? BASES : [basis]).map((value) => ({
    value,
    label: t(`rates.bases.${value}`),
  }));
  if (customOptions.length > 0) options.push({ value: 'custom', label: t('rates.custom') });
  if (options.length === 1) return null;

  function handleChange(value: string): void {
    const [firstOption, secondOption] = customOptions;
    if (value !== 'custom') setRateChoice(value);
    else if (firstOption && !secondOption) setRateChoice(firstOption.value);
    else
      openPicker({
        title: t('rates.rate'),
        options: customOptions,
        value: getRateChoice(selection),
        onChange: setRateChoice,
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
