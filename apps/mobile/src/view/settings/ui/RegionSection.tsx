import type { Region } from '@morocota/core';
import type { ReactNode } from 'react';
import { useSettingPickers } from '~/entity/setting';
import { useTranslation } from '~/shared/i18n';
import { useLocationRequest, useRegionFeatures } from '~/shared/location';
import { settingsStore, updateSettings } from '~/shared/settings';
import { PickerRow, RowGroup, SwitchRow } from '~/shared/ui';

export function RegionSection(): ReactNode {
  const { t } = useTranslation();
  const { title, options, value } = useSettingPickers().region;
  const { isRegionAutomatic, isPagoMovilShownAbroad } = settingsStore.useValue();
  const { region } = useRegionFeatures();
  const requestLocation = useLocationRequest();
  const automaticLabel = isRegionAutomatic
    ? t('settings.automaticWithRegion', { region: t(`settings.regions.${region}`) })
    : t('settings.automatic');

  function handleChange(choice: Region | 'automatic'): void {
    if (choice === 'automatic') {
      updateSettings({ isRegionAutomatic: true });
      void requestLocation();
    } else {
      updateSettings({ region: choice, isRegionAutomatic: false });
    }
  }

  return (
    <RowGroup>
      <PickerRow
        icon="earth-outline"
        title={title}
        options={[
          { value: 'automatic', label: automaticLabel, description: t('settings.automaticHelp') },
          ...options,
        ]}
        value={isRegionAutomatic ? 'automatic' : value}
        onChange={handleChange}
      />
      {region === 'intl' && (
        <SwitchRow
          label={t('settings.pagoMovilAbroad')}
          description={t('settings.pagoMovilAbroadHelp')}
          value={isPagoMovilShownAbroad}
          onChange={(isShown) => updateSettings({ isPagoMovilShownAbroad: isShown })}
        />
      )}
    </RowGroup>
  );
}
