import { defineMessages } from '../defineMessages';

const languages = { es: 'Español', en: 'English' };

export const settings = defineMessages({
  es: {
    title: 'Ajustes',
    data: 'Tus datos',
    language: 'Idioma',
    languages,
    region: 'Región',
    regions: { ve: 'Venezuela', border: 'Frontera', intl: 'Internacional' },
    regionHelp: {
      ve: 'Tasas, gasolina y Pago Móvil',
      border: 'Todo lo de Venezuela, con el peso de primero',
      intl: 'Tasas y remesas, sin gasolina ni Pago Móvil',
    },
    automatic: 'Automática',
    automaticWithRegion: 'Automática ({{region}})',
    automaticHelp: 'Sigue tu ubicación, si das el permiso',
    theme: 'Tema',
    themes: { system: 'Como el teléfono', light: 'Claro', dark: 'Oscuro' },
    homeView: 'Vista de inicio',
    homeViews: { cards: 'Tarjetas', compact: 'Lista compacta' },
    haptics: 'Vibrar al tocar',
    pagoMovilAbroad: 'Mostrar Pago Móvil',
    pagoMovilAbroadHelp: 'Para mandar dinero a Venezuela desde afuera',
  },
  en: {
    title: 'Settings',
    data: 'Your data',
    language: 'Language',
    languages,
    region: 'Region',
    regions: { ve: 'Venezuela', border: 'Border', intl: 'International' },
    regionHelp: {
      ve: 'Rates, fuel and Pago Móvil',
      border: 'Everything in Venezuela, with the peso first',
      intl: 'Rates and remittances, without fuel or Pago Móvil',
    },
    automatic: 'Automatic',
    automaticWithRegion: 'Automatic ({{region}})',
    automaticHelp: 'Follows your location, if you allow it',
    theme: 'Theme',
    themes: { system: 'Same as the phone', light: 'Light', dark: 'Dark' },
    homeView: 'Home view',
    homeViews: { cards: 'Cards', compact: 'Compact list' },
    haptics: 'Vibrate on touch',
    pagoMovilAbroad: 'Show Pago Móvil',
    pagoMovilAbroadHelp: 'For sending money to Venezuela from abroad',
  },
});
