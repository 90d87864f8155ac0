import { listPlateReminders } from '@morocota/core';
import { nearestMunicipalityStore } from '~/entity/municipality';
import { getPlateSchedule } from '~/entity/plate-schedule';
import type { ApiClient } from '~/shared/api';
import { getNow } from '~/shared/clock';
import { i18n } from '~/shared/i18n';
import { getCurrentRegionFeatures } from '~/shared/location';
import type { Push } from '~/shared/services';
import { settingsStore } from '~/shared/settings';
import { alertStateStore } from './alertState';

async function replaceReminders(apiClient: ApiClient, push: Push): Promise<void> {
  const { isPlateReminderEnabled, plateDigit, municipalityCode } = settingsStore.getValue();
  if (!isPlateReminderEnabled || !getCurrentRegionFeatures().hasFuelTools)
    return push.cancelScheduled();

  const municipality = municipalityCode ?? nearestMunicipalityStore.getValue();
  const cachedSchedule = alertStateStore
    .getValue()
    .plateSchedule.filter((day) => day.municipality === municipality);
  const plateSchedule = await getPlateSchedule(apiClient, municipality).catch(() => cachedSchedule);
  await alertStateStore.updateValue((state) => ({ ...state, plateSchedule }));

  await push.cancelScheduled();
  for (const { day, deliverAt } of listPlateReminders(plateSchedule, plateDigit, getNow())) {
    await push.schedule({
      id: `plate-${day.date}`,
      title: i18n.t('plate.verdicts.allowed'),
      body: i18n.t(day.status === 'estimated' ? 'alerts.estimatedPlateBody' : 'alerts.plateBody', {
        digits: day.digits.join(', '),
      }),
      url: '/plate-schedule',
      deliverAt,
    });
  }
}

let lastRun = Promise.resolve();

/** Runs after any earlier call, so that the reminders of outdated settings cannot be scheduled last. */
export function schedulePlateReminders(apiClient: ApiClient, push: Push): Promise<void> {
  lastRun = Promise.allSettled([lastRun]).then(() => replaceReminders(apiClient, push));
  return lastRun;
}
