import { ApiError } from '../api/ApiError';
import { formatCountdown } from './formatters';
import { i18n } from './i18n';
import { errors } from './messages';

function isTranslatedCode(code: string): code is keyof typeof errors.es {
  return code in errors.es;
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError) || !isTranslatedCode(error.code))
    return i18n.t('errors.unknown');
  return i18n.t(`errors.${error.code}`, { time: formatCountdown(error.retryAfterSeconds ?? 0) });
}
