import { fieldNamedBy, periodNamedBy } from './meaning';
import { LEFT_OUT, type Period } from './vocabulary';

// In a sentence, an amount's lead is the simplified text before it and its tail is the text after.

const BREAK = /[,;:(]| (?:and|plus|or|which|while|but|with|und|et) /g;
const NEW_THOUGHT =
  /[,;:] (?!not )| (?:once|if|unless|before|when|because|and (?:is|will|[a-z]+(?:ed|en))) /;

/** Further than this many words from an amount, a word is not about it. */
const REACH = { before: 16, after: 8, period: 3 };

const firstWordsOf = (tail: string, count = REACH.after) =>
  (tail.split(BREAK)[0] ?? '').split(' ', count + 1).join(' ');

/** Parts the words between two amounts into the first's tail and the second's lead. */
export function shareOut(between: string, firstSubject: string): [tail: string, lead: string] {
  const breaks = [...between.replace(/: $/, '').matchAll(BREAK)].map(({ index }) => index);
  const comma = breaks.find(index => /[,;]/.test(between.charAt(index)));
  const afterPeriod = /^ (a|per|each) \w+/.exec(between)?.[0].length;

  // A label that follows its amount may hold a break of its own: "$900 for room and board".
  const labelFollows = !fieldNamedBy(firstSubject) && fieldNamedBy(firstWordsOf(between));
  const at = (labelFollows ? (comma ?? breaks.at(-1)) : breaks[0]) ?? afterPeriod ?? 0;
  return [between.slice(0, at), between.slice(at)];
}

/** The clause that leads up to an amount or, if that names nothing, the clauses before it too. */
export function subjectOf(lead: string): string {
  const near = lead.split(' ').slice(-REACH.before).join(' ');
  const clause = near.split(/[;,] |: (?=\w)/).at(-1) ?? '';
  return fieldNamedBy(clause) && !LEFT_OUT.test(near) ? clause : near;
}

/** "Tuition is $900" names its amount first; "$900 for tuition" and "a $900 fee" name it after. */
export function labelOf(subject: string, tail: string): string {
  const [thought = ''] = tail.split(NEW_THOUGHT);
  const isNamedFirst = fieldNamedBy(subject) && !/\b(an?|the|your) $/.test(subject);
  return isNamedFirst || LEFT_OUT.test(`${subject} ${thought}`)
    ? `${subject} (${thought})`
    : firstWordsOf(tail);
}

/** A shorter period further on, such as ", billed each term", says only how the amount is paid. */
export function periodOf(subject: string, tail: string): Period | null {
  const nearestFirst = [firstWordsOf(tail, REACH.period), subject, firstWordsOf(tail)];
  const further = periodNamedBy(tail);
  return (
    nearestFirst.map(periodNamedBy).find(Boolean) ??
    (further === 'year' || further === 'degree' ? further : null)
  );
}
