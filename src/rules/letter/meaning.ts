import type { LetterField } from '../../types/letter';
import {
  FIELD_WORDS,
  NUMBER_WORDS,
  OTHER_PERIODS,
  PERIOD_WORDS,
  UNITS,
  type Period,
} from './vocabulary';

/** Lower case without accents, and with a 0 inside a word read as the o it must be. */
export function simplify(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/([a-z]{2})0/g, '$1o');
}

/** The field a label names. Its first phrase decides: a "fee for the scholarship fund" is a fee. */
export function fieldNamedBy(label: string): LetterField | null {
  for (const phrase of label.split(
    / (?:for|towards?|against|including|incl|excluding|covering|covers) |\(/,
  )) {
    const entry = FIELD_WORDS.find(([, words]) => words.test(phrase));
    if (entry) return entry[0];
  }
  return null;
}

const PERIODS = Object.keys(PERIOD_WORDS) as Period[];

/** The first period that some text names. */
export function periodNamedBy(text: string): Period | null {
  const relevant = text.replace(OTHER_PERIODS, '');
  const named = PERIODS.map(period => ({
    period,
    at: relevant.search(PERIOD_WORDS[period]),
  })).filter(({ at }) => at >= 0);
  return named.sort((a, b) => a.at - b.at)[0]?.period ?? null;
}

const COUNT = `\\b([2-9]|[1-5]\\d|${Object.keys(NUMBER_WORDS).join('|')})[ -](?:equal |academic |regular )?`;

/**
 * How many of a unit some text speaks of, as in "two semesters". Null unless it gives one answer.
 */
export function countIn(text: string, unit: keyof typeof UNITS): number | null {
  const found = [...text.matchAll(new RegExp(`${COUNT}(?:${UNITS[unit]})(?:ly)?\\b`, 'g'))];
  const [count, otherCount] = new Set(
    found.map(([, word = '']) => NUMBER_WORDS[word] ?? Number(word)),
  );
  return count && !otherCount ? count : null;
}
