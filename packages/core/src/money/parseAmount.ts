import { NUMBER_SEPARATORS, type Language } from '../locale';
import { Decimal } from './decimal';

export const MAX_AMOUNT_DIGITS = 12;
const MAX_TEXT_LENGTH = 64;

export type AmountError = 'empty' | 'invalid' | 'not_positive' | 'too_many_digits';
export type AmountResult =
  { isValid: true; amount: string } | { isValid: false; error: AmountError };

export interface ParseAmountOptions {
  /** For weight, litre and percentage fields, where a single separator is always decimal. */
  isMeasurement?: boolean;
  isZeroAllowed?: boolean;
}

const CURRENCY_LABEL = String.raw`(?:bs\.?[sdf]?\.?|bol[ií]vares|ves|usdt|usd|us\$|d[oó]lares|eur(?:os)?|cop|clp|pesos|ref\.?|[$€])`;
const LEADING_LABEL_PATTERN = new RegExp(String.raw`^${CURRENCY_LABEL}\s*:?\s*\$?\s*`, 'i');
const TRAILING_LABEL_PATTERN = new RegExp(String.raw`\s*${CURRENCY_LABEL}$`, 'i');
// Chat apps add zero-width and text direction characters to copied text.
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}(\s\d{3})+([.,]\d*)?$/;

function extractNumberText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/^[\s*]+|[\s*]+$/g, '')
    .replace(LEADING_LABEL_PATTERN, '')
    .replace(TRAILING_LABEL_PATTERN, '');
}

/** Returns the index of the decimal separator, or -1 when every separator is grouping. */
function findDecimalIndex(text: string, language: Language, isMeasurement: boolean): number {
  const separators = text.match(/[.,]/g) ?? [];
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (new Set(separators).size === 2 || SPACE_GROUPED_PATTERN.test(text)) return lastIndex;
  if (separators.length !== 1) return -1;
  if (isMeasurement || separators[0] === NUMBER_SEPARATORS[language].decimal) return lastIndex;
  return /^[1-9]\d*[.,]\d{3}$/.test(text) ? -1 : lastIndex;
}

/** Parses typed or pasted text into a decimal string. Accepts either separator in any language. */
export function parseAmount(
  text: string,
  language: Language,
  { isMeasurement = false, isZeroAllowed = false }: ParseAmountOptions = {}
): AmountResult {
  if (text.trim() === '') return { isValid: false, error: 'empty' };
  if (text.length > MAX_TEXT_LENGTH) return { isValid: false, error: 'invalid' };

  const numberText = extractNumberText(text);
  if (/^[-−]\s*\d/.test(numberText)) return { isValid: false, error: 'not_positive' };

  const decimalIndex = findDecimalIndex(numberText, language, isMeasurement);
  const integerText = decimalIndex < 0 ? numberText : numberText.slice(0, decimalIndex);
  const fractionText = decimalIndex < 0 ? '' : numberText.slice(decimalIndex + 1);
  const isIntegerValid = /^(\d*|[1-9]\d*([.,\s])\d{3}(\2\d{3})*)$/.test(integerText);
  if (!isIntegerValid || !/^\d*$/.test(fractionText) || !/\d/.test(numberText)) {
    return { isValid: false, error: 'invalid' };
  }

  const amount = Decimal(`0${integerText.replace(/\D/g, '')}.${fractionText}0`).toFixed();
  if (countDigits(amount) > MAX_AMOUNT_DIGITS) return { isValid: false, error: 'too_many_digits' };
  if (amount === '0' && !isZeroAllowed) return { isValid: false, error: 'not_positive' };
  return { isValid: true, amount };
}

export function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}
