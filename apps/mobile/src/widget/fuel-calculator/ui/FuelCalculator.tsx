import {
  FUELS,
  getCurrencySymbol,
  getFuelLitres,
  isLitresInRange,
  MAX_LITRES,
  MIN_LITRES,
  type Fuel,
  type FuelOrder,
} from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { RateCaption, RateChip, useRateSelection, useRateSnapshot } from '~/entity/rate';
import { useRemoteConfig } from '~/entity/remote-config';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { useRegionFeatures } from '~/shared/location';
import { AmountField, Card, PickerChip, SegmentedControl, useAmountInput } from '~/shared/ui';
import { FuelTotals } from './FuelTotals';

export function FuelCalculator(): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { totalCurrencies } = useRegionFeatures();
  const [fuel, setFuel] = useState<Fuel>('gasoline');
  const [unit, setUnit] = useState<FuelOrder['unit']>('litres');
  const [rateChoice, setRateChoice] = useState('official');
  const selection = useRateSelection(useRateSnapshot(), rateChoice, totalCurrencies);
  const quantity = useAmountInput(null, { isMeasurement: unit === 'litres' });
  const price = useAmountInput(useRemoteConfig().fuelPrices[fuel]);

  const order =
    quantity.amount && price.amount
      ? { quantity: quantity.amount, unit, usdPerLitre: price.amount }
      : null;
  const litres = order && getFuelLitres(order, selection);
  const isOutOfRange = litres !== null && !isLitresInRange(litres);

  function getUnitLabel(value: FuelOrder['unit']): string {
    return value === 'litres'
      ? t('fuel.litres')
      : t('fuel.amountIn', { currency: getCurrencySymbol(value) });
  }

  function selectFuel(value: Fuel): void {
    setFuel(value);
    price.resetText();
  }

  function selectUnit(value: FuelOrder['unit']): void {
    if (value !== unit) quantity.resetText();
    setUnit(value);
  }

  return (
    <Card className="gap-2.5">
      <SegmentedControl
        label={t('fuel.type')}
        options={FUELS.map((value) => ({ value, label: t(`fuel.shortNames.${value}`) }))}
        value={fuel}
        onChange={selectFuel}
      />
      <View className="flex-row gap-3">
        <AmountField
          className="flex-1"
          label={getUnitLabel(unit)}
          error={
            isOutOfRange
              ? t('fuel.outOfRange', { min: formatDecimal(MIN_LITRES), max: MAX_LITRES })
              : undefined
          }
          {...quantity.fieldProps}
        />
        <AmountField className="flex-1" label={t('fuel.price')} {...price.fieldProps} />
      </View>
      {order && !isOutOfRange && (
        <FuelTotals
          order={order}
          litres={litres}
          currencies={totalCurrencies}
          context={selection}
        />
      )}
      <View className="flex-row gap-2">
        <RateChip selection={selection} onChange={setRateChoice} />
        <PickerChip
          title={t('fuel.unit')}
          options={(['litres', ...totalCurrencies] as const).map((value) => ({
            value,
            label: getUnitLabel(value),
          }))}
          value={unit}
          onChange={selectUnit}
        />
      </View>
      <RateCaption selection={selection} sourceCurrency="USD" targetCurrency="VES" />
    </Card>
  );
}
