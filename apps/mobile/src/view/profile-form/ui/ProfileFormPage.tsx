import {
  findBank,
  isNewProfileInternational,
  parsePaymentDetails,
  profileFormSchema,
  type ProfileFormValues,
} from '@morocota/core';
import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { saveProfile, usePaymentTypes, useProfiles } from '~/entity/payment-profile';
import { getNow } from '~/shared/clock';
import { useTranslation } from '~/shared/i18n';
import { createZodResolver } from '~/shared/lib/createZodResolver';
import { useEntryId } from '~/shared/lib/useEntryId';
import { useDeviceCountry } from '~/shared/location';
import { useSetting } from '~/shared/settings';
import { Button, Screen, showToast, useDiscardGuard } from '~/shared/ui';
import { ProfileFields } from './ProfileFields';

const EMPTY_FIELDS = {
  label: '',
  holder: '',
  nationalId: '',
  bank: '',
  phone: '',
  email: '',
  account: '',
  currency: 'VES',
} as const;
const NO_FEE = { feePct: '0', feeMinimum: '0', feeFixed: '0' };

export function ProfileFormPage(): ReactNode {
  const { t } = useTranslation();
  const id = useEntryId();
  const types = usePaymentTypes();
  const [profile] = useState(useProfiles().find((candidate) => candidate.id === id));
  const international = isNewProfileInternational(useDeviceCountry(), useSetting('region'));
  const form = useForm({
    resolver: createZodResolver(profileFormSchema),
    mode: 'onTouched',
    defaultValues: profile ?? { ...EMPTY_FIELDS, type: types[0], international },
  });
  const { dialog, closeScreen } = useDiscardGuard(form.formState.isDirty);

  async function pasteDetails(): Promise<void> {
    const details = parsePaymentDetails(await getStringAsync());
    if (!details) return showToast(t('payments.nothingPasted'));
    if (!types.includes(details.type)) return showToast(t('payments.pagoMovilHidden'));

    // All details are replaced, so that the data of two people is never mixed.
    form.reset({ ...form.getValues(), ...details }, { keepDefaultValues: true });
    showToast(t('payments.pasted'));
    await form.trigger();
  }

  function submitProfile(values: ProfileFormValues): void {
    // A fee is an amount in the profile's currency, so it does not survive a change of currency.
    const fee = profile?.currency === values.currency ? profile : NO_FEE;
    const label = values.label || values.holder || (findBank(values.bank)?.name ?? values.bank);
    saveProfile({
      ...fee,
      ...values,
      id,
      label,
      createdAt: profile?.createdAt ?? getNow().toISOString(),
    });
    closeScreen();
  }

  return (
    <Screen
      title={t(profile ? 'payments.editTitle' : 'payments.newTitle')}
      footer={<Button label={t('common.save')} onPress={form.handleSubmit(submitProfile)} />}>
      <Button
        variant="secondary"
        icon="clipboard-outline"
        label={t('payments.pasteDetails')}
        onPress={pasteDetails}
      />
      <FormProvider {...form}>
        <ProfileFields types={types} />
      </FormProvider>
      {dialog}
    </Screen>
  );
}
