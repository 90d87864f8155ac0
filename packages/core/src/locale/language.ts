export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const NUMBER_SEPARATORS: Record<Language, { decimal: string; grouping: string }> = {
  es: { decimal: ',', grouping: '.' },
  en: { decimal: '.', grouping: ',' },
};
