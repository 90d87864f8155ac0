import {
  createAmountTextSchema,
  createOptionalAmountTextSchema,
  Decimal,
  formatAmountInput,
  getTotalWithFee,
  type Fee,
  type Language,
  type ParseAmountOptions,
  type PaymentProfile,
} from '@morocota/core';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { saveProfile } from '~/entity/payment-profile';
import { useRemoteConfig } from '~/entity/remote-config';
import { useFormatters, useTranslation } from '~/shared/i18n';
import { AppText, Card, FormAmountField, SectionTitle, TextButton, TotalLines } from '~/shared/ui';

const FEE_FIELDS = ['feePct', 'feeMinimum', 'feeFixed'] as const;

function getParseOptions(field: keyof Fee): ParseAmountOptions {
  return { isZeroAllowed: true, isMeasurement: field === 'feePct' };
}

/** An empty field counts as 0. Returns undefined when a field is invalid. */
function parseFee(values: unknown, language: Language): Fee | undefined {
  const createFieldSchema = (field: keyof Fee): z.ZodType<string> =>
    createOptionalAmountTextSchema(language, getParseOptions(field)).transform(
      (amount) => amount ?? '0'
    );
  return z
    .object({
      feePct: createFieldSchema('feePct'),
      feeMinimum: createFieldSchema('feeMinimum'),
      feeFixed: createFieldSchema('feeFixed'),
    })
    .safeParse(values).data;
}

export function FeeCalculator({ profile }: { profile: PaymentProfile }): ReactNode {
  const { t } = useTranslation();
  const { language, formatMoney } = useFormatters();
  const { pagoMovilFee } = useRemoteConfig();
  const formatFee = (fee: Fee): Record<string, string> =>
    Object.fromEntries(
      FEE_FIELDS.map((field) => [
        field,
        formatAmountInput(fee[field], language, getParseOptions(field)),
      ])
    );
  const form = useForm<Record<string, string>>({
    defaultValues: { amount: '', ...formatFee(profile) },
  });
  const values = useWatch({ control: form.control });

  const amount = createAmountTextSchema(language).safeParse(values.amount).data;
  const fee = parseFee(values, language);
  const isFeeChanged = fee && FEE_FIELDS.some((field) => !Decimal(fee[field]).eq(profile[field]));

  return (
    <FormProvider {...form}>
      <Card className="gap-2">
        <SectionTitle title={t('payments.fee.title')} />
        <View className="flex-row flex-wrap gap-3">
          <FormAmountField name="amount" className="grow basis-2/5" label={t('payments.amount')} />
          {FEE_FIELDS.map((field) => (
            <FormAmountField
              key={field}
              name={field}
              className="grow basis-2/5"
              label={t(`payments.fee.${field}`)}
              parseOptions={getParseOptions(field)}
            />
          ))}
        </View>
        <AppText variant="caption" className="-mb-2 text-right">
          {t('payments.fee.total')}
        </AppText>
        <TotalLines
          lines={[
            amount && fee
              ? formatMoney(getTotalWithFee(amount, fee, profile.currency), profile.currency)
              : '—',
          ]}
        />
        {profile.type === 'pago_movil' && (
          <TextButton
            label={t('payments.fee.preset')}
            onPress={() => form.reset({ ...form.getValues(), ...formatFee(pagoMovilFee) })}
          />
        )}
        {isFeeChanged && (
          <TextButton
            icon="checkmark"
            label={t('payments.fee.save')}
            onPress={() => saveProfile({ ...profile, ...fee })}
          />
        )}
      </Card>
    </FormProvider>
  );
}
