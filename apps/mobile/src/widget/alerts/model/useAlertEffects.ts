import { router } from 'expo-router';
import { useEffect } from 'react';
import { nearestMunicipalityStore } from '~/entity/municipality';
import { rateStore } from '~/entity/rate';
import { useApiClient } from '~/shared/api';
import { useToday } from '~/shared/clock';
import { useRegionFeatures } from '~/shared/location';
import { useServices } from '~/shared/services';
import { settingsStore } from '~/shared/settings';
import { hasRateAlerts } from './alertState';
import { checkRateAlerts } from './checkRateAlerts';
import { schedulePlateReminders } from './schedulePlateReminders';

/** Repeats each alert check whenever one of its inputs changes. */
export function useAlertEffects(): void {
  const { push, backgroundTask } = useServices();
  const apiClient = useApiClient();
  const rates = rateStore.useValue();
  const today = useToday();
  const { hasFuelTools } = useRegionFeatures();
  const nearestMunicipality = nearestMunicipalityStore.useValue();
  const settings = settingsStore.useValue();
  const { gapAlertPct, isPlateReminderEnabled, plateDigit, municipalityCode, language } = settings;
  const hasAlerts = hasRateAlerts(settings) || isPlateReminderEnabled;

  useEffect(() => void checkRateAlerts(push), [push, rates, gapAlertPct]);
  useEffect(
    () => void schedulePlateReminders(apiClient, push),
    [
      apiClient,
      push,
      isPlateReminderEnabled,
      plateDigit,
      municipalityCode,
      nearestMunicipality,
      hasFuelTools,
      language,
      today,
    ]
  );
  useEffect(() => void backgroundTask.setEnabled(hasAlerts), [backgroundTask, hasAlerts]);
}

/** Opens the route of a tapped notification. Call it where the navigator is mounted. */
export function useNotificationLinks(): void {
  const { push } = useServices();
  useEffect(() => push.onMessage(({ url }) => router.navigate(url)), [push]);
}
