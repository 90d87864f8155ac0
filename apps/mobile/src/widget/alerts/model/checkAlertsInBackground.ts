import { refreshRates } from '~/entity/rate';
import type { ApiClient } from '~/shared/api';
import type { Push } from '~/shared/services';
import { settingsStore } from '~/shared/settings';
import { hasRateAlerts } from './alertState';
import { checkRateAlerts } from './checkRateAlerts';
import { schedulePlateReminders } from './schedulePlateReminders';

export async function checkAlertsInBackground(apiClient: ApiClient, push: Push): Promise<void> {
  if ((await push.getPermission()) !== 'granted') return;
  await schedulePlateReminders(apiClient, push);
  if (!hasRateAlerts(settingsStore.getValue())) return;
  await refreshRates(apiClient);
  await checkRateAlerts(push);
}
