import type { LetterField } from '../../types/letter';

// Every word the reader knows, in English, German, French and Dutch. Patterns are matched against
// text from `simplify`: lower case, with no accents. Each must start a word.

/** Text recognition mixes up i with l, and m with rn, so inside a word either will do. */
const anyOf = (...patterns: string[]) => {
  const forgiving = patterns
    .join('|')
    .replace(/(?<=[a-z]{2})[ilm]/g, letter => (letter === 'm' ? '(?:m|rn)' : '[il1]'));
  return new RegExp(`\\b(?:${forgiving})`);
};

/** In order of precedence: a "tuition fee loan" is a loan, and a "housing grant" is a grant. */
export const FIELD_WORDS: [LetterField, RegExp][] = [
  [
    'loan',
    anyOf(
      'loan',
      'ln\\b',
      'unsub',
      'sub\\b',
      'subsidized',
      'stafford',
      'perkins',
      '(parent|direct|grad|federal) (\\w+ )?plus',
      'parent financing',
      'fed(eral)? direct',
      '(hecs|fee|sa).help',
      'borrow',
      '(?<!non.|not )repayable',
      '\\w*darlehen',
      '\\w*kredit',
      'pret\\b',
      '\\w*lening',
    ),
  ],
  [
    'grant',
    anyOf(
      'scho?l(?!$)',
      'sch\\b',
      'gra?nts?\\b',
      'bursar(y|ies)',
      'waiver',
      'remission',
      'reduction',
      'exemption',
      'discount',
      'concession',
      'subsidy',
      'fellowship',
      'gift',
      '\\w*stipend',
      'bourse',
      '\\w*beurs',
    ),
  ],
  [
    'tuition',
    anyOf(
      'tuition',
      '(course|programme|program|academic|composition) fee',
      'studiengeb',
      'ecolage',
      'taxes? (d.etudes|de cours)',
      'scolarite',
      'droits d.inscription',
      '\\w*collegegeld',
    ),
  ],
  [
    'housing',
    anyOf(
      'housing',
      'room\\b',
      'board(ing)?\\b',
      'food',
      'meal',
      'dining',
      'residence',
      'residential',
      'accommodation',
      'dorm',
      'hostel',
      'halls?\\b',
      'mess\\b',
      'rent\\b',
      'lodging',
      'living',
      'miete',
      'wohn',
      'unterkunft',
      'logement',
      'loyer',
      'hebergement',
      'huur',
    ),
  ],
  [
    'fees',
    anyOf(
      'fees?\\b',
      'dues',
      'levy',
      'levies',
      '(student|semester) contribution',
      '\\w*beitrag',
      'ssaf',
      '\\w*geb\\w{1,2}hr',
      'frais',
      'cvec',
      'taxes? (fixe|semestr)',
      'cotisation',
    ),
  ],
  ['grant', anyOf('award\\b', 'merit', 'pell\\b', 'f?seog', 'prize')],
];

/** Amounts that belong in no field, whatever else their label says. */
export const LEFT_OUT = anyOf(
  // Paid once, or already paid.
  'deposit',
  'one.?(time|off)',
  'once( only|\\W*$)',
  'permit',
  '(paid|payable|charged) once',
  '(admission|application|audition|origination|enrol+ment|matriculation|acceptance|entrance|orientation|visa|late) (fee|charge)',
  'refundable',
  'pre.?pa(id|y)',
  'advance',
  'bond\\b',
  'restant',
  'reste\\b',
  'solde',
  'seule fois',
  'paid (to date|so far)',
  'already paid',
  'received',
  'outstanding',
  'balance',
  'remaining',
  'acompte',
  'caution',
  'kaution',
  'einmalig',
  'dossier',
  'acquitte',
  'beglichen',
  'eenmalig',
  // Earned, or from the family.
  'work.?study',
  'employment',
  'job\\b',
  '(can|could|may|to) earn',
  'earnings',
  'wages',
  '(family|parent\\w*|personal) (funds|contribution)',
  'savings',
  'income',
  'proof of',
  // Costs that the form has no field for.
  '(text)?books',
  'insurance',
  'assurance',
  '\\w*versicherung',
  'health cover',
  // What is left after aid.
  'net [a-z]',
  'reduced (fee|tuition|rate)',
  'leav(es|ing)',
  'after (\\w+ ){0,3}(loan|subsidy|remission|grant|scholarship|aid|waiver|discount|reduction|award)',
  // Not this student's, or not yet.
  'not (appl|eligible|awarded|offered|selected|charged)',
  'unsuccessful',
  'median',
  'average',
  'niet',
  'declined',
  'cancelled',
  'if you (?!accept|enrol|join)',
  'up to',
  'more than',
  'maximum',
  'limit',
  'nicht',
  'starts? at',
  '(starts?|costs?|ranges?|var(y|ies)) from',
  'students (who|in|from)',
  'may (also )?(be eligible|apply|qualify|compete)',
  'between',
  'would (be|pay|cost)',
  'as a guide',

  'last year',
);

export const TOTAL = anyOf(
  '(sub.?)?total',
  'in all\\b',
  'altogether',
  'summe',
  '(ins)?gesamt',
  'totaal',
);

/** Names a kind of thing rather than one thing, so its row may be a subtotal. */
export const GROUP_NAME = anyOf('gift aid', 'grants', 'scholarships', 'loans', 'fees', 'costs');

/** A total that may take in both grants and loans. */
export const MIXED_TOTAL =
  /\b(grant|schol|gift).*loan|loan.*\b(grant|schol|work)|total (\w+ )?award/;

/** Labels that fill no field but are clearly not a grant or a loan either. */
export const NEVER_AID = anyOf(
  'cost',
  'charge',
  'bill',
  'pay',
  'due',
  'ow(e|ing)',
  'price',
  '(remaining|unmet|financial|demonstrated) need',
  'share',
  'index',
  'budget',
  'sum\\b',
  'work',
  'fws',
  'transport',
  'travel',
  'personal',
  'pocket',
  'line \\w\\b',
  'left',
  '(the )?year',
  'dependent',
  'misc',
  'expense',
  'supplies',
  'materials',
  '\\w*betrag',
  'montant',
  'betalen',
);

/** What follows one of these only breaks down the amount before it. */
export const BREAKDOWN = /\b(comprising|made up of|of which|davon|dont|waarvan)\b/;

/** A sentence with one of these adds to the table; any other only talks about it. */
export const ADDITION = anyOf('also', 'in addition', 'additional', 'awarded', 'separate');

/** Tuition lines that add to one another. Any others are alternatives. */
export const PART_OF_TUITION = anyOf(
  'supplement',
  'differential',
  'surcharge',
  'additional',
  'zusatz',
  'premium',
);

/** Marks the one of several columns or rates that is this student's. */
export const YOURS = anyOf(
  'yours',
  'your (rate|column|fee|tuition)',
  'appl(y|ies) to you',
  'you (will|are|have|pay|chose)',
  'class(ed|ified|ification)',
  'residency',
);

/** Column headings that offer alternatives. */
export const CHOICE_COLUMN = anyOf(
  'resident',
  'commut',
  'campus',
  'state',
  'home',
  'domestic',
  'international',
  'overseas',
  'local',
  'eu\\b',
  'accepted',
);

/** Column headings over something other than the amount itself. */
export const OTHER_COLUMN = anyOf(
  'balance',
  'paid',
  'previous',
  'original',
  'prior',
  'change',
  'difference',
  'last year',
);

export const FIRST_YEAR = /^(year (1|one)|(first|1st|per|full) year|annual|1e?re annee)\b|\byear$/;

export const TERM_NAME = anyOf(
  'fall\\b',
  'autumn',
  'winter',
  'spring',
  'summer',
  'sommer',
  '(sem|semester|term|trimester|quarter|instal+ment) ?([1-4ab]|[il]{1,3})\\b',
  'michaelmas',
  'lent\\b',
  'easter\\b',
  '(first|second|third|1st|2nd|3rd) (sem|term|half|instal)',
);

const EACH =
  '(per|a|an|each|each of (the |your )?\\w+|every|one|pro|par|im|je) (academic |school )?';
const period = (unit: string, ...others: string[]) =>
  new RegExp(`((\\b${EACH}|/ ?)(${unit})\\b|\\b(${others.join('|')}))`);

export const UNITS = {
  week: 'weeks?|wochen?|semaines?',
  month: 'months?|mo|monate?|mois|maand(en)?',
  term: 'semester[sn]?|(?:study|teaching) periods?|semestres?|sem|terms?|quarters?|trimesters?',
  year: 'years?|yr|annum|jahre?|ans?|annee|jaar',
};

export const PERIOD_WORDS = {
  credit: period('credit|unit|course|module|paper|hour|night|ects', 'hourly'),
  week: period(UNITS.week, 'weekly'),
  month: period(UNITS.month, 'monthly', 'monatlich', 'mensuel'),
  term: period(UNITS.term, 'termly', 'twice', 'zweimal', 'quarterly', 'semester(beitr|geb)'),
  year: period(
    UNITS.year,
    'annual',
    'yearly',
    '(first|full|academic|the) year',
    'p\\.a\\b',
    'jahrlich',
    'annuel',
  ),
  degree: anyOf(
    '(whole|entire|full|total) (\\w+.year )?(course|degree|program)',
    '(over|across|for|all) (the |your |all )?([2-6]|two|three|four|five|six) years',
    '([2-6]|three|four).year (total|value)',
  ),
};

/** Periods that are about something other than the amount: "14 meals a week", "billed each term". */
export const OTHER_PERIODS =
  /\b(meals|hours|credits|renew\w*|(?<!\d )(billed|split|divided))(\/| (?:per|a|each|for|over|across) )(\w+ )?(week|semester|term|quarter|years)/g;

export type Period = keyof typeof PERIOD_WORDS;

export const NUMBER_WORDS: Record<string, number> = {
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  zwei: 2,
  zwolf: 12,
  deux: 2,
  dix: 10,
  twee: 2,
};

/** How letters write each currency. Matched with case, against the text as it was read. */
export const CURRENCY_MARKS: Record<string, string> = {
  USD: 'USD|US ?\\$|\\$US|(?:U\\.?S\\.?|United States) [Dd]ollars',
  CAD: 'CAD|CA?\\$|\\$ ?CA|CDN|Canadian [Dd]ollars',
  AUD: 'AUD|AU?\\$|\\$AU?|Australian [Dd]ollars',
  NZD: 'NZD|NZ ?\\$|\\$NZ|New Zealand [Dd]ollars',
  HKD: 'HKD|HK ?\\$|Hong Kong [Dd]ollars',
  SGD: 'SGD|SG?\\$|Singapore [Dd]ollars',
  GBP: 'GBP|£|pounds',
  EUR: 'EUR|€|[Ee]uros?',
  CHF: 'CHF|Fr\\.|Swiss francs',
  JPY: 'JPY|¥|￥|円|[Yy]en',
  INR: 'INR|₹|Rs\\.?|[Rr]upees',
};
