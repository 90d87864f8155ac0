import type { ReactNode } from 'react';
import { useSettingPickers } from '~/entity/setting';
import { useTranslation } from '~/shared/i18n';
import { settingsStore, updateSettings, useSetting } from '~/shared/settings';
import { PickerRow, RowGroup, Screen, SectionTitle, StorageNotice, SwitchRow } from '~/shared/ui';
import { AlertSection } from '~/widget/alerts';
import { BackupSection } from '~/widget/backup';
import { AccountSection } from './AccountSection';
import { RegionSection } from './RegionSection';

export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const pickers = useSettingPickers();

  return (
    <Screen title={t('settings.title')}>
      <StorageNotice store={settingsStore} />
      <RegionSection />
      <RowGroup>
        <PickerRow icon="language-outline" {...pickers.language} />
        <PickerRow icon="contrast-outline" {...pickers.theme} />
        <PickerRow icon="grid-outline" {...pickers.homeView} />
        <SwitchRow
          label={t('settings.haptics')}
          value={useSetting('haptics')}
          onChange={(haptics) => updateSettings({ haptics })}
        />
      </RowGroup>
      <SectionTitle title={t('alerts.title')} />
      <AlertSection />
      <SectionTitle title={t('settings.data')} />
      <BackupSection />
      <AccountSection />
    </Screen>
  );
}
