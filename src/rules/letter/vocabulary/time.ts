import { anyOf } from './anyOf';

// The words that say how long an amount is for.

export const FIRST_YEAR =
  /^(year (1|i|one)|(first|1st|[il1]|per|full|academic|whole) year|annual|1e?re annee)\b|^year\W*$/;

// prettier-ignore
export const TERM_NAME = anyOf(
  'fall\\b', 'autumn', 'winter', 'spring', 'summer', 'sommer',
  '(sem|semester|term|trimester|quarter|instal+ment) ?([1-4ab]|[il]{1,3})\\b', 'michaelmas',
  'lent\\b', 'easter\\b', '(first|second|third|1st|2nd|3rd) (sem|term|half|instal)',
);

const EACH =
  '(per|a|an|each|each of (the |your )?\\w+|every|one|pro|par|im|je) (academic |school )?';

const period = (unit: string, ...others: string[]) =>
  new RegExp(`((\\b${EACH}|/ ?)(${unit})\\b|\\b(${others.join('|')}))`);

export const UNITS = {
  week: 'weeks?|wochen?|semaines?',
  month: 'months?|mo|monate?|mois|maand(en)?',
  term: 'semester[sn]?|(?:study|teaching) periods?|semestres?|sessions?|sem|terms?|quarters?|trimesters?',
  year: 'years?|yr|annum|jahre?|ans?|annee|jaar',
};

// prettier-ignore
export const PERIOD_WORDS = {
  credit: period('credit|unit|course|module|paper|hour|night|ects', 'hourly'),
  week: period(UNITS.week, 'weekly'),
  month: period(UNITS.month, 'monthly', 'monatlich', 'mensuel'),
  term: period(UNITS.term, 'termly', 'twice', 'zweimal', 'quarterly', 'semester(beitr|geb)'),
  year: period(
    UNITS.year,
    'annual', 'yearly', '(first|full|academic|the) year', 'p\\.a\\b', 'jahrlich', 'annuel',
  ),
  degree: anyOf(
    '(whole|entire|full|total) (\\w+.year )?(course|degree|program)',
    '(over|across|for|all) (the |your |all )?([2-6]|two|three|four|five|six) years',
    '([2-6]|three|four).year (total|value)',
  ),
};

export type Period = keyof typeof PERIOD_WORDS;

/**
 * Periods that are about something other than the amount: "14 meals a week", "billed each term".
 */
export const OTHER_PERIODS =
  /\b(meals|hours|credits|renew\w*|(?<!\d )(billed|split|divided))(\/| (?:per|a|each|for|over|across) )(\w+ )?(week|semester|term|quarter|years)/g;

// prettier-ignore
export const NUMBER_WORDS: Record<string, number> = {
  two: 2, three: 3, four: 4, five: 5, six: 6, eight: 8, nine: 9, ten: 10, eleven: 11, twelve: 12,
  zwei: 2, zwolf: 12, deux: 2, dix: 10, twee: 2,
};
