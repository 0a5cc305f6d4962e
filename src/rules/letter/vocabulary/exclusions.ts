import { anyOf } from './anyOf';

// The words that keep an amount out of the fields.

/** Amounts that belong in no field, whatever else their label says. */
// prettier-ignore
export const LEFT_OUT = anyOf(
  // Paid once, or already paid.
  'deposit', 'one.?(time|off)', 'once( only|\\W*$)', 'permit', '(paid|payable|charged) once',
  '(admission|application|audition|origination|enrol+ment|matriculation|acceptance|entrance|orientation|visa|late) (fee|charge)',
  'refundable', 'pre.?pa(id|y)', 'advance', 'bond\\b', 'restant', 'reste\\b', 'solde', 'seule fois',
  'paid (to date|so far)', 'already paid', 'received', 'outstanding', 'balance', 'remaining',
  'acompte', 'caution', 'kaution', 'einmalig', 'dossier', 'acquitte', 'beglichen', 'eenmalig',
  // Earned, or from the family.
  'work.?study', 'employment', 'job\\b', '(can|could|may|to) earn', 'earnings', 'wages',
  '(family|parent\\w*|personal) (funds|contribution)', 'savings', 'income', 'proof of',
  // Costs that the form has no field for.
  '(text)?books', 'insurance', 'assurance', '\\w*versicherung', 'health cover',
  // What is left after aid.
  'net [a-z]', 'reduced (fee|tuition|rate)', 'leav(es|ing)',
  'after (\\w+ ){0,3}(loan|subsidy|remission|grant|scholarship|aid|waiver|discount|reduction|award)',
  // Not this student's, or not yet.
  'not (appl|eligible|awarded|offered|selected|charged)', 'unsuccessful', 'median', 'average',
  'niet', 'declined', 'cancelled', 'if you (?!accept|enrol|join)', 'up to', 'more than', 'maximum',
  'limit', 'nicht', 'starts? at', '(starts?|costs?|ranges?|var(y|ies)) from',
  'students (who|in|from)', 'may (also )?(be eligible|apply|qualify|compete)', 'between',
  'would (be|pay|cost)', 'as a guide',

  'last year',
);

/** Labels that fill no field but are clearly not a grant or a loan either. */
// prettier-ignore
export const NEVER_AID = anyOf(
  'cost', 'charge', 'bill', 'pay', 'due', 'ow(e|ing)', 'price',
  '(remaining|unmet|financial|demonstrated) need', 'share', 'index', 'budget', 'sum\\b', 'work',
  'fws', 'transport', 'travel', 'personal', 'pocket', 'refund', 'line \\w\\b', 'left',
  '(the )?year', 'dependent', 'misc', 'expense', 'supplies', 'materials', '\\w*betrag', 'montant',
  'betalen',
);

// prettier-ignore
export const TOTAL = anyOf(
  '(sub.?)?total', 'in all\\b', 'altogether', 'summe', '(ins)?gesamt', 'totaal',
);

/** Names a kind of thing rather than one thing, so its row may be a subtotal. */
export const GROUP_NAME = anyOf('gift aid', 'grants', 'scholarships', 'loans', 'fees', 'costs');

/** A total that may take in both grants and loans. */
export const MIXED_TOTAL =
  /\b(grant|schol|gift).*loan|loan.*\b(grant|schol|work)|total (\w+ )?award/;

/** What follows one of these only breaks down the amount before it. */
export const BREAKDOWN = /\b(comprising|made up of|of which|davon|dont|waarvan)\b/;
