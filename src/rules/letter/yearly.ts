import type { Entry } from './entry';
import { countIn, simplify } from './meaning';

const MOST_IN_A_YEAR = { week: 52, month: 12, term: 4 };

/**
 * An entry's amount for one year. Null unless the letter says how many of its periods there are.
 */
export function yearlyValue({ value, period, line }: Entry, letter: string): number | null {
  if (value === null || period === 'credit') return null;
  if (period === null || period === 'year') return value;
  if (period === 'degree') {
    const years = countIn(simplify(line), 'year') ?? countIn(letter, 'year');
    return years && value / years;
  }

  // Every charge shares the letter's terms, but a lease and a grant each have their own months.
  const count =
    countIn(simplify(line), period) ?? (period === 'term' ? countIn(letter, period) : null);
  return count && count <= MOST_IN_A_YEAR[period] ? value * count : null;
}
