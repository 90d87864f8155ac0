import {
  DETAIL_FIELDS,
  isVenezuelanBankCode,
  PROFILE_CURRENCIES,
  type DetailField,
  type PaymentType,
  type ProfileFormValues,
} from '@morocota/core';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from '~/shared/i18n';
import {
  FormTextField,
  SegmentedControl,
  FormSelectField,
  SwitchRow,
  type TextFieldProps,
} from '~/shared/ui';
import { BankField } from './BankField';

export function ProfileFields({ types }: { types: PaymentType[] }): ReactNode {
  const { t } = useTranslation();
  const { value: type, onChange: setType } = useController<ProfileFormValues, 'type'>({
    name: 'type',
  }).field;
  const { value: isInternational, onChange: setIsInternational } = useController<
    ProfileFormValues,
    'international'
  >({ name: 'international' }).field;
  const bank = useWatch<ProfileFormValues, 'bank'>({ name: 'bank' });

  const inputProps: Record<Exclude<DetailField, 'bank'>, Partial<TextFieldProps>> = {
    phone: { inputMode: 'tel' },
    nationalId: {
      autoCapitalize: 'characters',
      placeholder: 'V-12345678',
      hint: type === 'transfer' ? t('payments.optional') : undefined,
    },
    account: {
      inputMode: isVenezuelanBankCode(bank) ? 'numeric' : 'text',
      autoCapitalize: 'characters',
    },
    email: { inputMode: 'email', autoCapitalize: 'none', hint: t('payments.zelleHint') },
    holder: {
      autoCapitalize: 'words',
      hint: type === 'pago_movil' ? t('payments.optional') : undefined,
    },
  };

  return (
    <>
      <SegmentedControl
        label={t('payments.type')}
        options={types.map((value) => ({ value, label: t(`payments.types.${value}`) }))}
        value={type}
        onChange={setType}
      />
      {DETAIL_FIELDS[type].map((field) =>
        field === 'bank' ? (
          <BankField key={field} />
        ) : (
          <FormTextField
            key={field}
            name={field}
            label={t(`payments.fields.${field}`)}
            autoCorrect={false}
            {...inputProps[field]}
          />
        )
      )}
      {type === 'transfer' && (
        <FormSelectField
          label={t('payments.currency')}
          options={PROFILE_CURRENCIES.map((value) => ({
            value,
            label: t(`rates.currencies.${value}`),
          }))}
          name="currency"
        />
      )}
      <FormTextField name="label" label={t('payments.label')} hint={t('payments.labelHint')} />
      <SwitchRow
        label={t('payments.international')}
        value={isInternational}
        onChange={setIsInternational}
      />
    </>
  );
}
