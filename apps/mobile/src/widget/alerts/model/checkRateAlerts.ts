import { evaluateGapAlert, getCaracasDate, MANUAL_SOURCE } from '@morocota/core';
import { addLocalAlert } from '~/entity/inbox';
import { getCurrentRates } from '~/entity/rate';
import { getNow } from '~/shared/clock';
import { FORMATTERS, i18n } from '~/shared/i18n';
import type { LocalNotification, Push } from '~/shared/services';
import { settingsStore } from '~/shared/settings';
import { alertStateStore } from './alertState';

async function sendAlert(push: Push, notification: LocalNotification): Promise<void> {
  if ((await push.getPermission()) !== 'granted') return;
  await addLocalAlert({ ...notification, createdAt: getNow().toISOString() });
  await push.schedule(notification);
}

/** Evaluates the cached rates. The state changes before the first `await`, so concurrent calls alert once. */
export async function checkRateAlerts(push: Push): Promise<void> {
  const { language, gapAlertPct, isNewRateAlertEnabled } = settingsStore.getValue();
  const { formatPercent, formatRate, formatDate } = FORMATTERS[language];
  const rates = getCurrentRates();
  const { gap, lastValueDate } = alertStateStore.getValue();
  const { state: nextGap, alertGapPercent } = evaluateGapAlert(gap, gapAlertPct, rates);
  const latestRate = [rates.USD_OFF?.next, rates.USD_OFF].find(
    (rate) => rate && rate.source !== MANUAL_SOURCE
  );
  await alertStateStore.updateValue((state) => ({
    ...state,
    gap: nextGap,
    lastValueDate: latestRate?.valueDate ?? lastValueDate,
  }));

  if (alertGapPercent && gapAlertPct) {
    await sendAlert(push, {
      id: `gap-${getNow().getTime()}`,
      title: i18n.t('alerts.gapTitle', { gap: formatPercent(alertGapPercent) }),
      body: i18n.t('alerts.gapBody', { threshold: formatPercent(gapAlertPct) }),
      url: '/gap',
    });
  }
  if (
    isNewRateAlertEnabled &&
    lastValueDate &&
    latestRate?.valueDate &&
    latestRate.valueDate > lastValueDate
  ) {
    await sendAlert(push, {
      id: `rate-${latestRate.valueDate}`,
      title: i18n.t('alerts.newRateTitle'),
      body: i18n.t('alerts.newRateBody', {
        rate: formatRate(latestRate.vesPerUnit),
        date: formatDate(latestRate.valueDate, getCaracasDate(getNow())),
      }),
      url: '/sheet/rate?code=USD_OFF',
    });
  }
}
