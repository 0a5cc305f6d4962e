import type { Rates } from '../types/saved';
import type { AmountReading } from './amounts';
import { parseDecimal } from './decimals';

/** What one unit of a currency is worth in another. Null when unknown, which is never 1:1. */
export function exchangeRate(from: string, to: string, table: Rates | null): number | null {
  if (from === to) return 1;
  if (!table) return null;
  const perBase = (currency: string) => (currency === table.base ? 1 : table.rates[currency]);
  const fromPerBase = perBase(from);
  const toPerBase = perBase(to);
  return fromPerBase && toPerBase ? toPerBase / fromPerBase : null;
}

/** Brings any currency into the one the student compares in. */
export interface Converter {
  currency: string;
  rateFrom(currency: string): number | null;
}

/** `overrides` holds rates the student typed, as units of `currency` for one unit of the key. */
export function converterTo(
  currency: string,
  table: Rates | null,
  overrides: Partial<Record<string, number>> = {},
): Converter {
  return { currency, rateFrom: from => overrides[from] ?? exchangeRate(from, currency, table) };
}

/** At least four significant digits, so that 1 JPY is 0.006712 USD and not 0.007. */
export function formatRate(rate: number): string {
  const decimals = 3 - Math.floor(Math.log10(rate));
  return rate.toFixed(Math.min(Math.max(decimals, 0), 20));
}

export function readRate(text: string): AmountReading {
  const value = parseDecimal(text);
  return value ? { value } : { problem: 'Enter a rate above 0, such as 1.35.' };
}
