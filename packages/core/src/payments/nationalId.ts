import { validate as validateRif } from 'stdnum/lib/cjs/ve/rif.js';
import { formatDecimal } from '../money';
import { compactIdentifier } from './compactIdentifier';

/** Returns a cédula such as `V12345678`, a RIF such as `J123456784`, or null. */
export function normalizeNationalId(text: string): string | null {
  const match = compactIdentifier(text).match(/^(?:RIF|CI)?([VEJGPC]?)(\d{1,9})$/);
  const [, letter = '', digits = ''] = match ?? [];
  if (!Number(digits)) return null;
  if (/^[VE]?$/.test(letter) && digits.length <= 8) return `${letter || 'V'}${Number(digits)}`;

  const rif = letter + digits;
  // stdnum lacks the letter C (communal councils), which has the weight of J.
  return validateRif(rif.replace('C', 'J')).isValid ? rif : null;
}

/** Leaves an ID of another country unchanged. */
export function formatNationalId(nationalId: string): string {
  return nationalId
    .replace(/^([A-Z])(\d{8})(\d)$/, '$1-$2-$3')
    .replace(
      /^([VE])(\d{1,8})$/,
      (_, letter, digits) => `${letter}-${formatDecimal(digits, 'es')}`
    );
}
