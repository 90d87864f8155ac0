import type { Language } from '../locale';
import {
  Decimal,
  formatDecimal,
  MAX_AMOUNT_DIGITS,
  sumDecimals,
  type AmountResult,
  type DecimalValue,
} from '../money';

function evaluateTerm(signedTerm: string): DecimalValue {
  return signedTerm.split('*').reduce((product, factor) => product.times(factor), Decimal(1));
}

/** Evaluates a keypad expression, multiplication first. A trailing operator is ignored. */
export function evaluateExpression(expression: string): AmountResult {
  const signedTerms = expression.replace(/[-+*]$/, '').match(/-?[^-+]+/g);
  if (!signedTerms) return { isValid: false, error: 'empty' };

  const total = sumDecimals(signedTerms.map(evaluateTerm));
  if (total.lte(0)) return { isValid: false, error: 'not_positive' };
  if (total.gte(`1e${MAX_AMOUNT_DIGITS}`)) return { isValid: false, error: 'too_many_digits' };
  return { isValid: true, amount: total.toFixed() };
}

export function hasOperator(expression: string): boolean {
  return /[-+*]/.test(expression);
}

export function formatExpression(expression: string, language: Language): string {
  return expression
    .replace(/[\d.]+/g, (operand) => formatDecimal(operand, language))
    .replaceAll('+', ' + ')
    .replaceAll('-', ' − ')
    .replaceAll('*', ' × ')
    .trim();
}
