import currencyData from './currencies.generated.json';

/** An ISO 4217 code, such as `USD`. */
export type Currency = string;

const CURRENCY_DATA: Record<Currency, { digits: number; symbol: string }> = currencyData;

export const CURRENCIES: readonly Currency[] = Object.keys(CURRENCY_DATA);

export function isCurrency(code: string): boolean {
  return Object.hasOwn(CURRENCY_DATA, code);
}

/** Returns the number of decimals of the currency's minor unit: 0, 2 or 3. */
export function getMinorUnitDigits(currency: Currency): number {
  return CURRENCY_DATA[currency]?.digits ?? 2;
}

/** Returns the symbol used in the currency's own country, such as `$` for CAD and `kr` for SEK. */
export function getLocalSymbol(currency: Currency): string {
  return CURRENCY_DATA[currency]?.symbol ?? currency;
}
