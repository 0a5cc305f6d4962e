import { parseAmount } from '../amounts';
import { CURRENCY_MARKS } from './vocabulary';

/** An amount of money, and where it is in its text. */
export interface Mention {
  /** Null when it is plainly money but its digits cannot be trusted. */
  value: number | null;
  start: number;
  end: number;
}

const MARK = `(?<![A-Za-z])(?:${Object.values(CURRENCY_MARKS).join('|')}|\\$)`;

// Text recognition mistakes 0 for O and 1 for l or I, and may put a space after a comma.
const DIGIT = '[\\dOolI]';
const NUMBER = `(?=[OolI,.]{0,3}\\d)${DIGIT}+(?:(?:[,.]|['’°]+|(?:,? | ,)(?=${DIGIT}{3}\\b))${DIGIT}+)*`;
const MONEY = new RegExp(
  `(${MARK} ?\\$? {0,2}|\\bS|\\b)(${NUMBER})(?![\\w%]|[,.]\\d| %)(?:[.,/][-–]+)?( ?${MARK}(?![a-z]| ?\\d))?`,
  'g',
);

const GROUPED = /^\d{1,3}([,.'’ ]\d{2,3})*[,.'’ ]\d{3}([.,]\d\d)?$|^\d{3,}[.,]\d\d$/;

/** Anything smaller is a piece of a misread number. */
const SMALLEST_AMOUNT = 10;
const SCALES: Record<string, number> = {
  thousand: 1e3,
  lakh: 1e5,
  lac: 1e5,
  million: 1e6,
  crore: 1e7,
};
const SCALE_WORD = new RegExp(`^ (${Object.keys(SCALES).join('|')})s?\\b`, 'i');

function valueOf(digits: string, textAfter: string): number | null {
  const amount = parseAmount(digits);
  if (amount === null) return null;
  const value = amount * (SCALES[SCALE_WORD.exec(textAfter)?.[1]?.toLowerCase() ?? ''] ?? 1);
  return value > 0 && value < SMALLEST_AMOUNT ? null : value;
}

/** What may stand around a number in a column of amounts: signs, brackets or a misread currency. */
const ONLY_TRIMMINGS = /^\W*([A-Z]{2,3}|S)?\W*$/;

/** A number is money if it has a currency mark, or if it is all there is in a table's cell. */
export function findMentions(text: string): Mention[] {
  return [...text.matchAll(MONEY)].flatMap(
    ({ 0: whole, 1: before, 2: number = '', 3: after, index: start }) => {
      const digits = number
        .replace(/[Oo]/g, '0')
        .replace(/[lI]/g, '1')
        .replace(/, | ,/g, ',')
        .replace(/['’°]+/g, "'");
      const hasMark = !!after || (before === 'S' ? GROUPED.test(digits) : !!before);
      const isWholeCell =
        ONLY_TRIMMINGS.test(text.replace(whole, '')) &&
        (GROUPED.test(digits) || /^\d{1,3}$/.test(whole));
      const end = start + whole.length;
      return hasMark || isWholeCell ? { value: valueOf(digits, text.slice(end)), start, end } : [];
    },
  );
}

const CURRENCIES = Object.entries(CURRENCY_MARKS).map(([code, marks]) => ({
  code,
  marks: new RegExp(`(?<![A-Za-z])(?:${marks})(?![A-Za-z]{2})`, 'g'),
}));

/** The currency that some text names most often. Null for none, or if a bare $ could be any. */
export function currencyOf(text: string): string | null {
  const counted = CURRENCIES.map(({ code, marks }) => ({
    code,
    count: text.match(marks)?.length ?? 0,
    firstAt: text.search(marks),
  }));
  const [commonest] = counted.sort((a, b) => b.count - a.count || a.firstAt - b.firstAt);
  if (!commonest?.count) return null;
  const isOutnumbered =
    !CURRENCY_MARKS[commonest.code]?.includes('$') &&
    (text.match(/\$/g)?.length ?? 0) > commonest.count;
  return isOutnumbered ? null : commonest.code;
}

/** Drops amounts given again in another currency, as in "HK$198,000 (about US$25,385)". */
export function withoutConversions(text: string, currency: string | null): string {
  return text.replace(MONEY, money =>
    /^[\d\s.,]+$/.test(money) || (currencyOf(money) ?? currency) === currency ? money : '…',
  );
}
