import { PRICE_CURRENCIES, QUANTITY_UNITS, type ItemFormValues } from '@morocota/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from '~/shared/i18n';
import { CurrencyChip, FormAmountField, FormTextField, PickerChip } from '~/shared/ui';

export function ItemFormFields({ isNew }: { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const { value: unit, onChange: setUnit } = useController<ItemFormValues, 'unit'>({
    name: 'unit',
  }).field;
  const { value: currency, onChange: setCurrency } = useController<ItemFormValues, 'currency'>({
    name: 'currency',
  }).field;

  return (
    <>
      <FormTextField name="name" label={t('shopping.name')} autoFocus={isNew} />
      <FormAmountField
        name="price"
        label={t(`shopping.prices.${unit}`)}
        accessory={
          <CurrencyChip
            title={t('payments.currency')}
            currencies={PRICE_CURRENCIES}
            value={currency}
            onChange={setCurrency}
          />
        }
      />
      <FormAmountField
        name="quantity"
        label={t('shopping.quantity')}
        parseOptions={{ isMeasurement: unit === 'kg' }}
        accessory={
          <PickerChip
            title={t('shopping.soldBy')}
            options={QUANTITY_UNITS.map((value) => ({
              value,
              label: t(`shopping.units.${value}`),
            }))}
            value={unit}
            onChange={setUnit}
          />
        }
      />
    </>
  );
}
