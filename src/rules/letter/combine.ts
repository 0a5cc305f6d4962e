import type { LetterField, ProposedAmount } from '../../types/letter';
import type { Entry } from './entry';
import { simplify } from './meaning';
import {
  ADDITION,
  GROUP_NAME,
  MIXED_TOTAL,
  PART_OF_TUITION,
  TERM_NAME,
  TOTAL,
  YOURS,
} from './vocabulary';
import { yearlyValue } from './yearly';

type Item = Entry & { yearly: number | null };

const sumOf = (items: Item[]) => items.reduce((sum, { yearly }) => sum + (yearly ?? NaN), 0);

function withoutSubtotal(items: Item[]): Item[] {
  const half = sumOf(items) / 2;
  return items.filter(
    ({ yearly, label }) => items.length < 3 || yearly !== half || !GROUP_NAME.test(label),
  );
}

/** Drops any sentence that says again what the letter has already said. */
function withoutRepeats(items: Item[]): Item[] {
  const kept = items.filter(item => item.isInTable && item.period !== 'degree');
  const rest =
    kept.length === 0
      ? [...items]
      : items.filter(item => !item.isInTable && ADDITION.test(simplify(item.line)));
  const said = new Set([sumOf(kept), ...kept.map(({ yearly }) => yearly)].filter(Boolean));
  const doubt = ({ period }: Item) =>
    ['year', 'term', 'month', 'week', null, 'degree', 'credit'].indexOf(period);

  for (const item of rest.sort(
    (a, b) => Number(a.yearly === null) - Number(b.yearly === null) || doubt(a) - doubt(b),
  )) {
    const { value, yearly, period } = item;
    const isWholeDegree =
      period === null && value !== null && (said.has(value / 3) || said.has(value / 4));
    const addsNothing = kept.length > 0 && (yearly === null || yearly === sumOf(kept));
    if (said.has(yearly) || isWholeDegree || addsNothing) continue;
    kept.push(item);
    said.add(yearly);
  }
  return kept;
}

const preferring = (items: Item[], isBetter: (item: Item) => boolean) =>
  items.some(isBetter) ? items.filter(isBetter) : items;

/** Several tuition rates are alternatives, so only one marked as the student's can be proposed. */
function oneTuition(items: Item[]): Item[] {
  const terms = new Set(items.flatMap(({ label }) => TERM_NAME.exec(label)?.[0] ?? []));
  const isPart = ({ label }: Item) =>
    PART_OF_TUITION.test(label) || (terms.size > 1 && TERM_NAME.test(label));
  const rates = items.filter(item => !isPart(item));
  const theirs = preferring(rates, ({ label }) => YOURS.test(label));
  const [rate, ...rivals] = preferring(
    preferring(theirs, ({ isInTable }) => isInTable),
    ({ period }) => period === 'year',
  );
  if (!rate) return items;
  return rivals.every(({ yearly }) => yearly === rate.yearly)
    ? [rate, ...items.filter(({ label }) => PART_OF_TUITION.test(label))]
    : [];
}

/** The letter's own total stands in for missing parts. One of tuition or fees must say for how long. */
function fromTotal(field: LetterField, total: Entry, letter: string): Entry {
  if (total.period !== null) return total;
  if (/\btotal covers\b/.test(letter)) return { ...total, period: 'degree' };
  return field === 'tuition' || field === 'fees' ? { ...total, value: null } : total;
}

/** Adds up one field's entries. One part in doubt leaves no proposal, since the sum would be wrong. */
export function combine(
  field: LetterField,
  entries: Entry[],
  letter: string,
): ProposedAmount | null {
  const parts = entries.filter(({ label }) => !TOTAL.test(label));
  const totals = entries.filter(({ label }) => TOTAL.test(label) && !MIXED_TOTAL.test(label));
  const isWhole = parts.length > 0 && parts.every(({ value }) => value !== null);
  const counted =
    isWhole || totals.length !== 1 ? parts : totals.map(total => fromTotal(field, total, letter));
  const priced = counted.map(entry => ({ ...entry, yearly: yearlyValue(entry, letter) }));
  const distinct = withoutSubtotal(withoutRepeats(priced));
  const items = field === 'tuition' ? oneTuition(distinct) : distinct;

  const value = Math.round(sumOf(items) * 100) / 100;
  return items.length > 0 && !Number.isNaN(value)
    ? { value, lines: [...new Set(items.map(({ line }) => line))] }
    : null;
}
