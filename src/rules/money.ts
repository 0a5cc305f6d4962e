import { currencySymbol, hasDecimals } from './currencies';

const formats = (locale: string) => ({
  whole: new Intl.NumberFormat(locale),
  withCents: new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }),
});

const IN_THOUSANDS = formats('en-GB');
const IN_LAKHS = formats('en-IN');

export const formatCount = (count: number): string => IN_THOUSANDS.whole.format(count);

/** The digits of an amount, with its cents if it has any: "12,500" or "753.60". */
export function formatDigits(amount: number, currency: string): string {
  const { whole, withCents } = currency === 'INR' ? IN_LAKHS : IN_THOUSANDS;
  const rounded = hasDecimals(currency) ? Math.round(amount * 100) / 100 : Math.round(amount);
  return (Number.isInteger(rounded) ? whole : withCents).format(rounded);
}

/** An amount just as it was published or typed: "€753.60". */
export function formatExactMoney(amount: number, currency: string): string {
  const sign = amount < 0 ? '−' : '';
  return `${sign}${currencySymbol(currency)}${formatDigits(Math.abs(amount), currency)}`;
}

/** A total or a converted amount, to the nearest whole unit: "US$157,573". */
export const formatMoney = (amount: number, currency: string): string =>
  formatExactMoney(Math.round(amount), currency);
