import { currencies } from 'countries-list/currencies';
import { COUNTRY_CODES, currencyOf } from './countries';

const CURRENCIES: Partial<Record<string, { name: string; decimals: number }>> = currencies;

/** Every currency that is some country's main one. */
export const CURRENCY_CODES = [
  ...new Set(COUNTRY_CODES.flatMap(code => currencyOf(code) ?? [])),
].sort();

/** A dollar always says whose. A currency not listed here is shown by its code. */
export const CURRENCY_SYMBOLS: Record<string, string> = {
  USD: 'US$',
  CAD: 'CA$',
  AUD: 'A$',
  NZD: 'NZ$',
  HKD: 'HK$',
  SGD: 'S$',
  GBP: '£',
  EUR: '€',
  JPY: '¥',
  INR: '₹',
};

export const currencyName = (code: string): string => CURRENCIES[code]?.name ?? code;

export const currencySymbol = (code: string): string => CURRENCY_SYMBOLS[code] ?? `${code}\u00a0`;

export const hasDecimals = (code: string): boolean => CURRENCIES[code]?.decimals !== 0;
