import { countDigits, MAX_AMOUNT_DIGITS } from '../money';

type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
type OperatorKey = '+' | '-' | '*';
export type KeypadKey = DigitKey | OperatorKey | '000' | '.' | 'backspace' | 'clear';

const MAX_OPERAND_COUNT = 50;

function splitOperands(expression: string): string[] {
  return expression.split(/[-+*]/);
}

function getLastOperand(expression: string): string {
  return splitOperands(expression).at(-1) ?? '';
}

function appendDigits(expression: string, digits: string): string {
  const operand = getLastOperand(expression);
  const nextOperand = (operand + digits).replace(/^0+(?=\d)/, '');
  if (countDigits(nextOperand) > MAX_AMOUNT_DIGITS) return expression;
  return expression.slice(0, expression.length - operand.length) + nextOperand;
}

function appendSeparator(expression: string): string {
  const operand = getLastOperand(expression);
  if (operand.includes('.') || countDigits(operand) >= MAX_AMOUNT_DIGITS) return expression;
  return expression + (operand === '' ? '0.' : '.');
}

function appendOperator(expression: string, operator: OperatorKey): string {
  const completeExpression = expression.replace(/[-+*.]$/, '');
  if (expression === '' || splitOperands(completeExpression).length >= MAX_OPERAND_COUNT) {
    return expression;
  }
  return completeExpression + operator;
}

/** Returns the expression after a key press. An expression is language-neutral: `12.5+3*4`. */
export function applyKeypadKey(expression: string, key: KeypadKey): string {
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return expression.slice(0, -1);
    case '.':
      return appendSeparator(expression);
    case '+':
    case '-':
    case '*':
      return appendOperator(expression, key);
    default:
      return appendDigits(expression, key);
  }
}
