import Big from 'big.js';

import { type Currency, getMinorUnitDigits } from './currencies';
import { MAX_AMOUNT, MAX_BALANCE } from '../constants/limits';

/** An integer count of a currency's minor unit: 1250 is 12.50 USD or 1,250 JPY. */
export type MinorUnits = number;

function calculateLimits(majorUnits: string): MinorUnits[] {
  return [0, 1, 2, 3].map((digitCount) =>
    Big(majorUnits)
      .times(10 ** digitCount)
      .round(0, Big.roundDown)
      .toNumber(),
  );
}

const MAX_AMOUNT_BY_DIGIT_COUNT = calculateLimits(MAX_AMOUNT);
const MAX_BALANCE_BY_DIGIT_COUNT = calculateLimits(MAX_BALANCE);

/** Rounds an exact value in major units once, half away from zero. */
export function toMinorUnits(majorUnits: Big | string, currency: Currency): MinorUnits {
  const rounded = Big(majorUnits)
    .times(10 ** getMinorUnitDigits(currency))
    .round(0, Big.roundHalfUp);
  return rounded.eq(0) ? 0 : rounded.toNumber();
}

export function toMajorUnits(amount: MinorUnits, currency: Currency): Big {
  return Big(`${amount}e-${getMinorUnitDigits(currency)}`);
}

/** Returns a dot-decimal string with every minor digit, such as `-12.50`. */
export function toDecimalString(amount: MinorUnits, currency: Currency): string {
  return toMajorUnits(amount, currency).toFixed(getMinorUnitDigits(currency));
}

export function getMaxAmount(currency: Currency): MinorUnits {
  return MAX_AMOUNT_BY_DIGIT_COUNT[getMinorUnitDigits(currency)] ?? 0;
}

export function getMaxBalance(currency: Currency): MinorUnits {
  return MAX_BALANCE_BY_DIGIT_COUNT[getMinorUnitDigits(currency)] ?? 0;
}

/** Negates an amount without producing -0. */
export function negateAmount(amount: MinorUnits): MinorUnits {
  return 0 - amount;
}

export function sumAmounts(amounts: readonly MinorUnits[]): MinorUnits {
  return amounts.reduce((total, amount) => total + amount, 0);
}
