import { anyOf } from './anyOf';

// The words that say which of several amounts is this student's.

/** Marks the one of several columns or rates that is this student's. */
// prettier-ignore
export const YOURS = anyOf(
  'yours', 'your (rate|column|fee|tuition)', 'appl(y|ies) to you', 'you (will|are|have|pay|chose)',
  'class(ed|ified|ification)', 'residency',
);

/** A sentence with one of these adds to the table; any other only talks about it. */
export const ADDITION = anyOf('also', 'in addition', 'additional', 'awarded', 'separate');

/** Column headings that offer alternatives. */
// prettier-ignore
export const CHOICE_COLUMN = anyOf(
  'resident', 'commut', 'campus', 'state', 'home', 'domestic', 'international', 'overseas', 'local',
  'eu\\b', 'accepted',
);

/** Column headings over something other than the amount itself. */
// prettier-ignore
export const OTHER_COLUMN = anyOf(
  'balance', 'paid', 'previous', 'original', 'prior', 'change', 'difference', 'last year',
);
