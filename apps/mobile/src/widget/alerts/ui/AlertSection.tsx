import { getGapPercent } from '@morocota/core';
import { openSettings } from 'expo-linking';
import { useCallback, useState, type ReactNode } from 'react';
import { getCurrentRates } from '~/entity/rate';
import { useTranslation } from '~/shared/i18n';
import { useForegroundEffect } from '~/shared/lib/useForegroundEffect';
import { useRegionFeatures } from '~/shared/location';
import { useServices, type PushPermission } from '~/shared/services';
import { settingsStore, updateSettings, type Settings } from '~/shared/settings';
import { Notice, RowGroup, SwitchRow } from '~/shared/ui';
import { ThresholdField } from './ThresholdField';

const THRESHOLD_STEP = 5;

/** Returns the next multiple of 5 above the current gap. */
function suggestThreshold(): string {
  const { USD_OFF, USD_P2P } = getCurrentRates();
  const gap =
    USD_OFF && USD_P2P ? Number(getGapPercent(USD_OFF.vesPerUnit, USD_P2P.vesPerUnit)) : 0;
  return String((Math.floor(Math.max(0, gap) / THRESHOLD_STEP) + 1) * THRESHOLD_STEP);
}

export function AlertSection(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const { hasFuelTools } = useRegionFeatures();
  const { gapAlertPct, isNewRateAlertEnabled, isPlateReminderEnabled, plateDigit } =
    settingsStore.useValue();
  const [permission, setPermission] = useState<PushPermission>('granted');
  useForegroundEffect(useCallback(() => push.getPermission().then(setPermission), [push]));
  const isGranted = permission === 'granted';

  async function changeAlerts(changes: Partial<Settings>): Promise<void> {
    const nextPermission = await push.requestPermission();
    setPermission(nextPermission);
    if (nextPermission === 'granted') updateSettings(changes);
  }

  if (permission === 'denied') {
    return (
      <Notice
        tone="content-secondary"
        icon="notifications-off-outline"
        message={t('alerts.denied')}
        action={{ label: t('common.openSettings'), onPress: openSettings }}
      />
    );
  }
  return (
    <RowGroup>
      <SwitchRow
        label={t('alerts.gapSwitch')}
        value={isGranted && gapAlertPct !== null}
        onChange={(isOn) => changeAlerts({ gapAlertPct: isOn ? suggestThreshold() : null })}
      />
      {isGranted && gapAlertPct !== null && <ThresholdField thresholdPct={gapAlertPct} />}
      <SwitchRow
        label={t('alerts.newRateSwitch')}
        value={isGranted && isNewRateAlertEnabled}
        onChange={(isOn) => changeAlerts({ isNewRateAlertEnabled: isOn })}
      />
      {hasFuelTools && (
        <SwitchRow
          label={t('alerts.plateSwitch')}
          description={t(plateDigit === null ? 'plate.verdicts.no_digit' : 'alerts.plateHelp')}
          value={isGranted && isPlateReminderEnabled}
          onChange={(isOn) => changeAlerts({ isPlateReminderEnabled: isOn })}
        />
      )}
    </RowGroup>
  );
}
