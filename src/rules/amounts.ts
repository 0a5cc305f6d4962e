import { CURRENCY_CODES } from './currencies';
import { toHalfWidth } from './decimals';

const LARGEST_AMOUNT = 1e12;

const CURRENCY = `(?:[A-Z]{0,3} ?\\$|[£€¥₹₩円]|Rs\\.?|${CURRENCY_CODES.join('|')})`;
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY} ?| ?${CURRENCY}$`, 'gi');

/** The Swiss and German "12'500.–" and the Indian "12,500/-" both mean no cents. */
const NO_CENTS = /[.,/][-–]{1,2}$/;

/** A mark with up to two digits after it is the decimal mark. With three it parts thousands. */
const WHOLE_AND_CENTS = /^(.*?)(?:([.,])(\d{0,2}))?$/;

const THOUSANDS = /^[1-9]\d{0,2}([., '’])\d{3}(\1\d{3})*$/;
const LAKHS = /^[1-9]\d?([, ])(\d{2}\1)+\d{3}$/;

function toNumber(text: string): number | null {
  const [, whole = '', decimalMark, cents = ''] = WHOLE_AND_CENTS.exec(text) ?? [];
  if (whole + cents === '' || (decimalMark && whole.includes(decimalMark))) return null;
  if (!/^\d*$/.test(whole) && !THOUSANDS.test(whole) && !LAKHS.test(whole)) return null;
  return Number(`${whole.replace(/\D/g, '')}.${cents}`);
}

export type AmountReading = { value: number } | { problem: string };

/** Reads money as people type it, with any common separator and with or without a currency sign. */
export function readAmount(text: string): AmountReading {
  const bare = toHalfWidth(text)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_AT_AN_END, '')
    .replace(NO_CENTS, '');
  if (/^[-−–]/.test(bare)) return { problem: 'Enter the amount without a minus sign.' };

  const value = toNumber(bare);
  if (value === null)
    return { problem: 'Enter one amount in digits, such as 12,500 or 12,500.50.' };
  if (value > LARGEST_AMOUNT) return { problem: 'That amount is too large. Check its digits.' };
  return { value };
}

/**
 * The amount, or null if the text is blank, negative, too large or unreadable. Never a guessed 0.
 */
export function parseAmount(text: string): number | null {
  const reading = readAmount(text);
  return 'value' in reading ? reading.value : null;
}
