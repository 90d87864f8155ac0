import { compactIdentifier } from './compactIdentifier';

export const MOBILE_PREFIX_PATTERN = '4(?:12|14|16|22|24|26)';
const MOBILE_NUMBER_PATTERN = new RegExp(`^(?:(?:00)?58)?0?(${MOBILE_PREFIX_PATTERN}\\d{7})$`);

/** Returns a Venezuelan mobile number as 11 digits, or null. */
export function normalizeMobileNumber(text: string): string | null {
  const digits = compactIdentifier(text).match(MOBILE_NUMBER_PATTERN)?.[1];
  return digits ? `0${digits}` : null;
}

/** Returns a US number as `+1` and 10 digits, or null. */
export function normalizeUsPhoneNumber(text: string): string | null {
  const digits = compactIdentifier(text).match(/^1?([2-9]\d\d[2-9]\d{6})$/)?.[1];
  return digits ? `+1${digits}` : null;
}

export function formatPhoneNumber(phone: string): string {
  return phone
    .replace(/^(0\d{3})(\d{7})$/, '$1-$2')
    .replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '+1 $1-$2-$3');
}
