import { LANGUAGES, REGIONS } from '@morocota/core';
import { useTranslation } from '~/shared/i18n';
import {
  HOME_VIEWS,
  settingsStore,
  THEMES,
  updateSettings,
  type Settings,
} from '~/shared/settings';
import type { PickerRequest } from '~/shared/ui';

type SettingPickers = {
  [Name in 'language' | 'region' | 'theme' | 'homeView']: PickerRequest<Settings[Name]>;
};

/** The choices that both the setup assistant and Settings offer. */
export function useSettingPickers(): SettingPickers {
  const { t } = useTranslation();
  const settings = settingsStore.useValue();
  return {
    language: {
      title: t('settings.language'),
      options: LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) })),
      value: settings.language,
      onChange: (language) => updateSettings({ language }),
    },
    region: {
      title: t('settings.region'),
      options: REGIONS.map((value) => ({
        value,
        label: t(`settings.regions.${value}`),
        description: t(`settings.regionHelp.${value}`),
      })),
      value: settings.region,
      onChange: (region) => updateSettings({ region }),
    },
    theme: {
      title: t('settings.theme'),
      options: THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) })),
      value: settings.theme,
      onChange: (theme) => updateSettings({ theme }),
    },
    homeView: {
      title: t('settings.homeView'),
      options: HOME_VIEWS.map((value) => ({ value, label: t(`settings.homeViews.${value}`) })),
      value: settings.homeView,
      onChange: (homeView) => updateSettings({ homeView }),
    },
  };
}
