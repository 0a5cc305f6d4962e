import type { LetterField, ProposedAmount } from '../../types/letter';
import { sumOf, type Entry } from './entry';
import { withoutRestatements, withoutSubtotal } from './repeats';
import { MIXED_TOTAL, PART_OF_TUITION, TERM_NAME, TOTAL, YOURS } from './vocabulary';
import { yearlyValue } from './yearly';

const preferring = (entries: Entry[], isBetter: (entry: Entry) => boolean) =>
  entries.some(isBetter) ? entries.filter(isBetter) : entries;

/** Terms and supplements add up, but rates are alternatives, so one must stand out or all agree. */
function oneTuition(entries: Entry[]): Entry[] {
  const terms = new Set(entries.flatMap(({ label }) => TERM_NAME.exec(label)?.[0] ?? []));
  const isSupplement = ({ label }: Entry) => PART_OF_TUITION.test(label);
  const isOneTerm = ({ label }: Entry) => terms.size > 1 && TERM_NAME.test(label);

  const rates = entries.filter(entry => !isSupplement(entry) && !isOneTerm(entry));
  const theirs = preferring(rates, ({ label }) => YOURS.test(label));
  const tabled = preferring(theirs, ({ isInTable }) => isInTable);
  const [rate, ...rivals] = preferring(tabled, ({ period }) => period === 'year');
  if (!rate) return entries;
  return rivals.every(({ value }) => value === rate.value)
    ? [rate, ...entries.filter(isSupplement)]
    : [];
}

/** A total of tuition or fees may be for a whole degree, so it must say for how long it is. */
function fromTotal(field: LetterField, total: Entry, letter: string): Entry {
  if (total.period !== null) return total;
  if (/\btotal covers\b/.test(letter)) return { ...total, period: 'degree' };
  return field === 'tuition' || field === 'fees' ? { ...total, value: null } : total;
}

/** The parts if they are all known, or else the letter's own total of them. */
function partsOrTotal(field: LetterField, entries: Entry[], letter: string): Entry[] {
  const parts = entries.filter(({ label }) => !TOTAL.test(label));
  const [total, secondTotal] = entries.filter(
    ({ label }) => TOTAL.test(label) && !MIXED_TOTAL.test(label),
  );
  const areAllKnown = parts.length > 0 && parts.every(({ value }) => value !== null);
  return total && !secondTotal && !areAllKnown ? [fromTotal(field, total, letter)] : parts;
}

/**
 * Adds up one field's entries. One part in doubt leaves no proposal, since the sum would be wrong.
 */
export function combine(
  field: LetterField,
  entries: Entry[],
  letter: string,
): ProposedAmount | null {
  const yearly = partsOrTotal(field, entries, letter).map(entry => ({
    ...entry,
    value: yearlyValue(entry, letter),
  }));
  const distinct = withoutSubtotal(withoutRestatements(yearly));
  const counted = field === 'tuition' ? oneTuition(distinct) : distinct;

  const value = Math.round(sumOf(counted) * 100) / 100;
  if (counted.length === 0 || Number.isNaN(value)) return null;
  return { value, lines: [...new Set(counted.map(({ line }) => line))] };
}
