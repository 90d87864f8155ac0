import { createCustomRateFormSchema, formatAmountInput } from '@morocota/core';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { customRateStore } from '~/entity/rate';
import { getNow } from '~/shared/clock';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { createZodResolver } from '~/shared/lib/createZodResolver';
import { useEntryId } from '~/shared/lib/useEntryId';
import { useRegionFeatures } from '~/shared/location';
import { upsertById } from '~/shared/storage';
import {
  Button,
  CurrencyChip,
  DeleteButton,
  FormAmountField,
  FormSelectField,
  FormTextField,
  Screen,
  useDiscardGuard,
} from '~/shared/ui';

export function CustomRateFormPage(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { currencies, hasPesoTools } = useRegionFeatures();
  const id = useEntryId();
  const [rate] = useState(() =>
    customRateStore.getValue().find((candidate) => candidate.id === id)
  );
  const form = useForm({
    resolver: createZodResolver(createCustomRateFormSchema(language)),
    defaultValues: {
      name: rate?.name ?? '',
      baseCurrency: rate?.baseCurrency ?? 'USD',
      quoteCurrency: rate?.quoteCurrency ?? (hasPesoTools ? 'COP' : 'VES'),
      quotePerBase: rate ? formatAmountInput(rate.quotePerBase, language) : '',
    },
  });
  const { value: quoteCurrency, onChange: setQuoteCurrency } = useController({
    control: form.control,
    name: 'quoteCurrency',
  }).field;
  const { dialog, closeScreen } = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit((fields) => {
    void customRateStore.updateValue((rates) =>
      upsertById(rates, { ...fields, id, updatedAt: getNow().toISOString() })
    );
    closeScreen();
  });

  function deleteRate(): void {
    void customRateStore.updateValue((rates) => rates.filter((candidate) => candidate.id !== id));
    closeScreen();
  }

  return (
    <Screen
      title={t(rate ? 'tools.custom.editTitle' : 'tools.custom.add')}
      footer={<Button label={t('common.save')} onPress={submitForm} />}>
      <FormProvider {...form}>
        <FormTextField
          name="name"
          label={t('tools.custom.name')}
          hint={t('tools.custom.nameHint')}
          autoFocus={!rate}
        />
        <FormAmountField
          name="quotePerBase"
          label={t('tools.custom.rate')}
          accessory={
            <CurrencyChip
              title={t('tools.custom.quoteCurrency')}
              currencies={currencies}
              value={quoteCurrency}
              onChange={setQuoteCurrency}
            />
          }
        />
        <FormSelectField
          name="baseCurrency"
          label={t('tools.custom.baseCurrency')}
          options={currencies.map((value) => ({
            value,
            label: `1 ${value}`,
            description: t(`rates.currencies.${value}`),
          }))}
        />
      </FormProvider>
      {rate && <DeleteButton name={rate.name} onDelete={deleteRate} />}
      {dialog}
    </Screen>
  );
}
