import * as core from '@morocota/core';
import { useSetting } from '../settings';
import { i18n } from './i18n';
import { time } from './messages';

/** Number and date formats in one language. Dates and times are those of Caracas. */
export interface Formatters {
  language: core.Language;
  formatDecimal(value: string): string;
  formatMoney(amount: string, currency: core.Currency): string;
  formatRate(rate: string, maxFractionDigits?: number): string;
  formatShortRate(rate: string): string;
  formatPercent(percent: string): string;
  formatDistance(distanceMeters: number): string;
  /** "vie" */
  formatShortWeekday(date: core.CalendarDate): string;
  /** "8 ene" */
  formatShortDate(date: core.CalendarDate): string;
  /** "viernes 8" within a week of `today`, otherwise "8 ene 2027". */
  formatDate(date: core.CalendarDate, today: core.CalendarDate): string;
  /** "hoy, 5:40 a. m." */
  formatInstant(instant: string, today: core.CalendarDate): string;
  /** "hace 3 min" */
  formatAge(instant: string, now: Date): string;
}

export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

function createFormatters(language: core.Language): Formatters {
  const t = i18n.getFixedT(language);
  const { weekdays, months } = time[language];

  const getWeekdayName = (date: core.CalendarDate): string =>
    weekdays[new Date(date).getUTCDay()] ?? '';

  function formatShortDate(date: core.CalendarDate): string {
    return `${new Date(date).getUTCDate()} ${months[new Date(date).getUTCMonth()]}`;
  }

  function formatDate(date: core.CalendarDate, today: core.CalendarDate): string {
    return Math.abs(core.countDaysBetween(today, date)) <= 7
      ? `${getWeekdayName(date)} ${new Date(date).getUTCDate()}`
      : `${formatShortDate(date)} ${new Date(date).getUTCFullYear()}`;
  }

  return {
    language,
    formatDecimal: (value) => core.formatDecimal(value, language),
    formatMoney: (amount, currency) => core.formatMoney(amount, currency, language),
    formatRate: (rate, maxFractionDigits) => core.formatRate(rate, language, maxFractionDigits),
    formatShortRate: (rate) => core.formatShortRate(rate, language),
    formatPercent: (percent) => core.formatPercent(percent, language),
    formatDistance(distanceMeters) {
      if (distanceMeters < 1000) return `${distanceMeters} m`;
      return `${core.formatDecimal((distanceMeters / 1000).toFixed(distanceMeters < 100_000 ? 1 : 0), language)} km`;
    },
    formatShortWeekday: (date) => getWeekdayName(date).slice(0, 3),
    formatShortDate,
    formatDate,
    formatInstant(instant, today) {
      const date = core.getCaracasDate(new Date(instant));
      const { hour, minute } = core.getCaracasTime(new Date(instant));
      const clockTime = `${hour % 12 || 12}:${String(minute).padStart(2, '0')} ${t(hour < 12 ? 'time.am' : 'time.pm')}`;
      return `${date === today ? t('time.today') : formatDate(date, today)}, ${clockTime}`;
    },
    formatAge(instant, now) {
      const ageMs = now.getTime() - Date.parse(instant);
      if (ageMs < core.MINUTE_MS) return t('time.justNow');
      if (ageMs < core.HOUR_MS)
        return t('time.minutesAgo', { minutes: Math.floor(ageMs / core.MINUTE_MS) });
      if (ageMs < core.DAY_MS)
        return t('time.hoursAgo', { hours: Math.floor(ageMs / core.HOUR_MS) });
      return t('time.daysAgo', { count: Math.floor(ageMs / core.DAY_MS) });
    },
  };
}

export const FORMATTERS: Record<core.Language, Formatters> = {
  es: createFormatters('es'),
  en: createFormatters('en'),
};

export function useFormatters(): Formatters {
  return FORMATTERS[useSetting('language')];
}
