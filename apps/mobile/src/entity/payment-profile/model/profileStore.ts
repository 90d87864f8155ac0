import {
  PAYMENT_TYPES,
  paymentProfileSchema,
  type PaymentProfile,
  type PaymentType,
} from '@morocota/core';
import { z } from 'zod';
import { useRegionFeatures } from '~/shared/location';
import { createPersistedStore, upsertById } from '~/shared/storage';

export const profileStore = createPersistedStore({
  key: 'payment-profiles',
  version: 1,
  schema: z.object({
    profiles: z.array(paymentProfileSchema),
    defaultProfileId: z.string().nullable(),
  }),
  initialValue: { profiles: [], defaultProfileId: null },
});

export function usePaymentTypes(): PaymentType[] {
  const { hasPagoMovil } = useRegionFeatures();
  return PAYMENT_TYPES.filter((type) => hasPagoMovil || type !== 'pago_movil');
}

/** Returns the profiles that the region shows. The first one is the default. */
export function useProfiles(): PaymentProfile[] {
  const { profiles, defaultProfileId } = profileStore.useValue();
  const types = usePaymentTypes();
  const visibleProfiles = profiles.filter(({ type }) => types.includes(type));
  return [
    ...visibleProfiles.filter(({ id }) => id === defaultProfileId),
    ...visibleProfiles.filter(({ id }) => id !== defaultProfileId),
  ];
}

export function saveProfile(profile: PaymentProfile): void {
  void profileStore.updateValue((value) => ({
    ...value,
    profiles: upsertById(value.profiles, profile),
  }));
}

export function deleteProfile(profileId: string): void {
  void profileStore.updateValue((value) => ({
    ...value,
    profiles: value.profiles.filter(({ id }) => id !== profileId),
  }));
}

export function setDefaultProfile(defaultProfileId: string): void {
  void profileStore.updateValue((value) => ({ ...value, defaultProfileId }));
}
