import type { Language } from '@morocota/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { settingsStore } from '../settings';
import * as messages from './messages';

type Translation = { [Feature in keyof typeof messages]: (typeof messages)[Feature]['es'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

function buildResource(language: Language): { translation: object } {
  const entries = Object.entries(messages).map(([feature, texts]) => [feature, texts[language]]);
  return { translation: Object.fromEntries(entries) };
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { es: buildResource('es'), en: buildResource('en') },
  lng: settingsStore.getValue().language,
  initAsync: false,
  interpolation: { escapeValue: false },
});

settingsStore.useStore.subscribe(({ value: { language } }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
