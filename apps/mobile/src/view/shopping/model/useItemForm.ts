import {
  createItemFormSchema,
  formatAmountInput,
  type ItemFields,
  type ItemFormValues,
} from '@morocota/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { shoppingStore } from '~/entity/shopping-item';
import { useFormatters } from '~/shared/i18n';
import { createZodResolver } from '~/shared/lib/createZodResolver';

export function useItemForm(item?: ItemFields): UseFormReturn<ItemFormValues, unknown, ItemFields> {
  const { language } = useFormatters();
  // A shop prices everything in one currency, so a new item starts with that of the last one.
  const lastCurrency = shoppingStore.useValue().items.at(-1)?.currency ?? 'USD';
  return useForm({
    resolver: createZodResolver(createItemFormSchema(language)),
    defaultValues: {
      name: item?.name ?? '',
      unit: item?.unit ?? 'unit',
      currency: item?.currency ?? lastCurrency,
      quantity: formatAmountInput(item?.quantity ?? '1', language, { isMeasurement: true }),
      price: item?.price ? formatAmountInput(item.price, language) : '',
    },
  });
}
