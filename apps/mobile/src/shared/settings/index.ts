import { LANGUAGES, positiveDecimalSchema, REGIONS } from '@morocota/core';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { createPersistedStore } from '../storage';

export const THEMES = ['system', 'light', 'dark'] as const;
export const HOME_VIEWS = ['cards', 'compact'] as const;

const settingsSchema = z.object({
  onboarded: z.boolean().default(false),
  language: z.enum(LANGUAGES).default(getLocales()[0].languageCode === 'en' ? 'en' : 'es'),
  region: z.enum(REGIONS).default('ve'),
  isRegionAutomatic: z.boolean().default(true),
  isPagoMovilShownAbroad: z.boolean().default(false),
  theme: z.enum(THEMES).default('system'),
  homeView: z.enum(HOME_VIEWS).default('cards'),
  haptics: z.boolean().default(true),
  plateDigit: z.int().min(0).max(9).nullable().default(null),
  municipalityCode: z.string().nullable().default(null),
  isStationListPreferred: z.boolean().default(false),
  gapAlertPct: positiveDecimalSchema.nullable().default(null),
  isNewRateAlertEnabled: z.boolean().default(false),
  isPlateReminderEnabled: z.boolean().default(false),
  /** The area of an operator's last bulletin, or an empty string. */
  bulletinAreaCode: z.string().default(''),
});
export type Settings = z.infer<typeof settingsSchema>;

export const settingsStore = createPersistedStore({
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  initialValue: settingsSchema.parse({}),
});

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return settingsStore.useStore((state) => state.value[name]);
}

export function updateSettings(changes: Partial<Settings>): void {
  void settingsStore.updateValue((settings) => ({ ...settings, ...changes }));
}
