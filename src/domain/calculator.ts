import Big from 'big.js';

import type { Currency } from './currencies';
import { getMaxAmount, getMaxBalance, type MinorUnits, toMajorUnits, toMinorUnits } from './money';

export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type Operator = '+' | '-' | '*' | '/';
export type CalculatorKey = Digit | Operator | '.' | '=' | 'backspace' | 'clear';

export interface CalculatorState {
  /** The keys typed so far, such as `12.5*2`. */
  expression: string;
  /** After `=`, and on a prefilled amount: a digit starts over, an operator continues the result. */
  isEvaluated: boolean;
}

/** `amount` is a transaction's range (above zero); `balance` also allows zero and negatives. */
export type AmountRange = 'amount' | 'balance';
export type AmountError = 'empty' | 'divisionByZero' | 'notPositive' | 'tooLarge';
export type AmountResult =
  { amount: MinorUnits; error: null } | { amount: MinorUnits | null; error: AmountError };

const MAX_OPERAND_LENGTH = 16;
const MAX_EXPRESSION_LENGTH = 120;
const TRAILING_OPERATOR = /[+\-*/]$/;

interface Fraction {
  numerator: Big;
  denominator: Big;
}

export function createCalculatorState(
  amount: MinorUnits | null,
  currency: Currency,
): CalculatorState {
  return amount === null
    ? { expression: '', isEvaluated: false }
    : { expression: toMajorUnits(amount, currency).toFixed(), isEvaluated: true };
}

/** Evaluates one signed product, such as `-3*4/5`. */
function evaluateTerm(term: string): Fraction {
  let numerator = Big(term.startsWith('-') ? -1 : 1);
  let denominator = Big(1);
  for (const [, operator, operand = ''] of term.matchAll(/([*/]?)([\d.]+)/g)) {
    if (operator === '/') denominator = denominator.times(operand);
    else numerator = numerator.times(operand);
  }
  return { numerator, denominator };
}

function addFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator
      .times(right.denominator)
      .plus(right.numerator.times(left.denominator)),
    denominator: left.denominator.times(right.denominator),
  };
}

/** Divides only once, at the end, so that `1/3*3` is exactly 1. */
export function evaluateAmount(
  { expression }: CalculatorState,
  currency: Currency,
  range: AmountRange,
): AmountResult {
  const terms = expression.match(/[+-]?[^+-]+/g);
  if (!terms) return { amount: null, error: 'empty' };
  const { numerator, denominator } = terms.map(evaluateTerm).reduce(addFractions);
  if (denominator.eq(0)) return { amount: null, error: 'divisionByZero' };

  const amount = toMinorUnits(numerator.div(denominator), currency);
  const maxAmount = range === 'amount' ? getMaxAmount(currency) : getMaxBalance(currency);
  if (Math.abs(amount) > maxAmount) return { amount: null, error: 'tooLarge' };
  if (range === 'amount' && amount <= 0) return { amount, error: 'notPositive' };
  return { amount, error: null };
}

function appendOperator(expression: string, operator: Operator): string {
  const operands = expression.replace(TRAILING_OPERATOR, '');
  return operands === '' && operator !== '-' ? '' : operands + operator;
}

function appendToOperand(expression: string, key: Digit | '.'): string {
  const operand = /[\d.]*$/.exec(expression)?.[0] ?? '';
  if (operand.length >= MAX_OPERAND_LENGTH) return expression;
  if (key !== '.') return (operand === '0' ? expression.slice(0, -1) : expression) + key;
  if (operand.includes('.')) return expression;
  return expression + (operand === '' ? '0.' : '.');
}

function getEditedExpression(
  state: CalculatorState,
  key: Exclude<CalculatorKey, '='>,
  currency: Currency,
): string {
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return state.expression.slice(0, -1);
    case '+':
    case '-':
    case '*':
    case '/': {
      const result = state.isEvaluated ? evaluateAmount(state, currency, 'balance').amount : null;
      const { expression } = result === null ? state : createCalculatorState(result, currency);
      return appendOperator(expression, key);
    }
    default:
      return appendToOperand(state.isEvaluated ? '' : state.expression, key);
  }
}

export function pressKey(
  state: CalculatorState,
  key: CalculatorKey,
  currency: Currency,
): CalculatorState {
  if (key === '=') {
    return { expression: state.expression.replace(TRAILING_OPERATOR, ''), isEvaluated: true };
  }
  const expression = getEditedExpression(state, key, currency);
  return expression.length > MAX_EXPRESSION_LENGTH ? state : { expression, isEvaluated: false };
}
