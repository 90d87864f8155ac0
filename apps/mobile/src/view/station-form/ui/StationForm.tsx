import { BASE_STATUSES, type Station, type StationEdit } from '@morocota/core';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';
import { buildMunicipalityOptions, useMunicipalitiesQuery } from '~/entity/municipality';
import { getValidUntil, postStation, putStation, useOperatorMutation } from '~/entity/operator';
import { FuelChips } from '~/entity/station';
import { useToday } from '~/shared/clock';
import { useTranslation } from '~/shared/i18n';
import { createZodResolver } from '~/shared/lib/createZodResolver';
import {
  Button,
  ErrorNotice,
  FieldFrame,
  FormSelectField,
  FormTextField,
  Screen,
  useDiscardGuard,
} from '~/shared/ui';
import { STATION_VALIDITIES, stationFormSchema } from '../model/stationFormSchema';

export function StationForm({ station }: { station?: Station }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const municipalityOptions = buildMunicipalityOptions(useMunicipalitiesQuery().data);
  const form = useForm({
    resolver: createZodResolver(stationFormSchema),
    defaultValues: {
      name: station?.name ?? '',
      municipality: station?.municipality ?? '',
      coordinates: station ? `${station.lat}, ${station.lng}` : '',
      fuels: station?.fuels ?? ['gasoline' as const],
      status: station?.baseStatus ?? 'unknown',
      validity: 'oneDay' as const,
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const isBeingActivated =
    useWatch({ control: form.control, name: 'status' }) === 'active' && dirtyFields.status === true;
  const { dialog, closeScreen } = useDiscardGuard(isDirty);
  const saving = useOperatorMutation(
    (apiClient, edit: StationEdit) =>
      station ? putStation(apiClient, station.id, edit) : postStation(apiClient, edit),
    closeScreen
  );

  // The status and fuels shown can come from a bulletin, so they are sent only when changed.
  const submitForm = form.handleSubmit(
    ({ name, municipality, coordinates, fuels, status, validity }) =>
      saving.mutate({
        name,
        municipality,
        ...coordinates,
        fuels: station && String(fuels) === String(station.fuels) ? undefined : fuels,
        status: dirtyFields.status ? status : undefined,
        validUntil:
          isBeingActivated && validity !== 'none' ? getValidUntil(today, validity) : undefined,
      })
  );

  return (
    <Screen
      title={t(station ? 'operator.editStation' : 'operator.addStation')}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button label={t('common.save')} isLoading={saving.isPending} onPress={submitForm} />
        </>
      }>
      <FormProvider {...form}>
        <FormTextField name="name" label={t('operator.name')} autoCapitalize="words" />
        <FormSelectField
          name="municipality"
          label={t('station.municipality')}
          options={municipalityOptions}
        />
        <FormTextField
          name="coordinates"
          label={t('operator.coordinates')}
          placeholder="7.767, -72.225"
          autoCorrect={false}
          isMonospace
        />
        <FieldFrame label={t('operator.fuels')}>
          <Controller
            control={form.control}
            name="fuels"
            render={({ field }) => <FuelChips fuels={field.value} onChange={field.onChange} />}
          />
        </FieldFrame>
        <FormSelectField
          name="status"
          label={t('operator.status')}
          options={BASE_STATUSES.map((value) => ({ value, label: t(`station.statuses.${value}`) }))}
        />
        {isBeingActivated && (
          <FormSelectField
            name="validity"
            label={t('operator.validity')}
            options={STATION_VALIDITIES.map((value) => ({
              value,
              label: t(`operator.validities.${value}`),
            }))}
          />
        )}
      </FormProvider>
      {dialog}
    </Screen>
  );
}
