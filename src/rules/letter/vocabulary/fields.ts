import type { LetterField } from '../../../types/letter';
import { anyOf } from './anyOf';

// The words that name each field.

/** In order of precedence: a "tuition fee loan" is a loan, and a "housing grant" is a grant. */
// prettier-ignore
export const FIELD_WORDS: [LetterField, RegExp][] = [
  ['loan', anyOf(
    'loan', 'ln\\b', 'unsub', 'sub\\b', 'subsidized', 'stafford', 'perkins',
    '(parent|direct|grad|federal) (\\w+ )?plus', 'parent financing', 'fed(eral)? direct',
    '(hecs|fee|sa).help', 'borrow', '(?<!non.|not )repayable', '\\w*darlehen', '\\w*kredit',
    'pret\\b', '\\w*lening',
  )],
  ['grant', anyOf(
    'scho?l', 'sch\\b', 'gra?nts?\\b', 'bursar(y|ies)', 'waiver', 'remission', 'reduction',
    'exemption', 'discount', 'concession', 'subsidy', 'fellowship', 'gift', '\\w*stipend',
    'bourse', '\\w*beurs',
  )],
  ['tuition', anyOf(
    'tuition', '(course|programme|program|academic|composition) fee', 'studiengeb', 'ecolage',
    'taxes? (d.etudes|de cours)', 'scolarite', 'droits d.inscription', '\\w*collegegeld',
  )],
  ['housing', anyOf(
    'housing', 'room\\b', 'board(ing)?\\b', 'food', 'meal', 'dining', 'residence', 'residential',
    'accommodation', 'dorm', 'hostel', 'halls?\\b', 'mess\\b', 'rent\\b', 'lodging', 'living',
    'miete', 'wohn', 'unterkunft', 'logement', 'loyer', 'hebergement', 'huur',
  )],
  ['fees', anyOf(
    'fees?\\b', 'dues', 'levy', 'levies', '(student|semester) contribution', '\\w*beitrag',
    'ssaf', '\\w*geb\\w{1,2}hr', 'frais', 'cvec', 'taxes? (fixe|semestr)', 'cotisation',
  )],
  ['grant', anyOf('award\\b', 'merit', 'pell\\b', 'f?seog', 'prize')],
];

/** Tuition lines that add to one another. Any others are alternatives. */
// prettier-ignore
export const PART_OF_TUITION = anyOf(
  'supplement', 'differential', 'surcharge', 'additional', 'zusatz', 'premium',
);
