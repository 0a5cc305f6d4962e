import type { Entry } from './entry';
import { fieldNamedBy, periodNamedBy, simplify } from './meaning';
import { findMentions, type Mention } from './mentions';
import { BREAKDOWN, LEFT_OUT, type Period } from './vocabulary';

const BREAK = /[,;:(]| (?:and|plus|or|which|while|but|with|und|et) /g;
const NEW_THOUGHT =
  /[,;:] | (?:once|if|unless|before|when|because|and (?:is|will|[a-z]+(?:ed|en))) /;

/** Further than this many words from an amount, a word is not about it. */
const REACH = { before: 16, after: 8 };

const nearestWordsOf = (tail: string) =>
  (tail.split(BREAK)[0] ?? '').split(' ', REACH.after + 1).join(' ');

/** Parts the words between two amounts into the first's tail and the second's lead. */
function share(between: string, isLabelled: boolean): [tail: string, lead: string] {
  const breaks = [...between.matchAll(BREAK)]
    .map(({ index }) => index)
    .filter(index => between.slice(index).trim() !== ':');
  const labelFollows = !isLabelled && fieldNamedBy(nearestWordsOf(between));
  const comma = breaks.find(index => /[,;]/.test(between.charAt(index)));
  const afterPeriod = /^ (a|per|each) \w+/.exec(between)?.[0].length;
  const at = (labelFollows ? (comma ?? breaks.at(-1)) : breaks[0]) ?? afterPeriod ?? 0;
  return [between.slice(0, at), between.slice(at)];
}

/** The clause that leads up to an amount or, if that names nothing, the clauses before it too. */
function subjectOf(lead: string): string {
  const near = lead.split(' ').slice(-REACH.before).join(' ');
  const clause = near.split(/[;,] |: (?=\w)/).at(-1) ?? '';
  return fieldNamedBy(clause) && !LEFT_OUT.test(near) ? clause : near;
}

/** "Tuition is $900" names its amount first; "$900 for tuition" names it afterwards. */
function labelOf(subject: string, tail: string): string {
  const [thought = ''] = tail.replace(/^\W+(?=not )/, ' ').split(NEW_THOUGHT);
  const isNamedFirst = fieldNamedBy(subject) && !/\b(an?|the|your) $/.test(subject);
  if (isNamedFirst || LEFT_OUT.test(`${subject} ${thought}`)) return `${subject} (${thought})`;
  return nearestWordsOf(tail);
}

/** A remark further on, such as "billed each term", says how it is paid and not what it covers. */
function periodOf(subject: string, tail: string): Period | null {
  const further = periodNamedBy(tail);
  return (
    periodNamedBy(nearestWordsOf(tail).split(' ', 4).join(' ')) ??
    periodNamedBy(subject) ??
    periodNamedBy(nearestWordsOf(tail)) ??
    (further === 'year' || further === 'degree' ? further : null)
  );
}

const isAboutGrant = (text: string) => fieldNamedBy(simplify(text)) === 'grant';

/** The first amount of "raised from $20,000 to $22,500". */
const isFormer = (line: string, { start, end }: Mention) =>
  line.endsWith('from ', start) && line.startsWith(' to ', end);

function breaksDownGrant(line: string, { start }: Mention): boolean {
  const at = line.slice(0, start).search(BREAKDOWN);
  return at >= 0 && isAboutGrant(line.slice(0, at));
}

function readSentence(line: string, opening: string): Entry[] {
  const mentions = findMentions(line).filter(
    (mention, index) =>
      !isFormer(line, mention) && (index === 0 || !breaksDownGrant(line, mention)),
  );
  const entries: Entry[] = [];
  let lead = opening + simplify(line.slice(0, mentions[0]?.start));

  mentions.forEach(({ value, end }, index) => {
    const next = mentions[index + 1];
    const subject = subjectOf(lead);
    const between = simplify(line.slice(end, next?.start));
    const [tail, nextLead] = next ? share(between, fieldNamedBy(subject) !== null) : [between, ''];
    const entry = {
      label: labelOf(subject, tail),
      value,
      period: periodOf(subject, tail),
      isInTable: false,
      line,
    };
    lead = nextLead;

    // "A grant of $80,000, or $20,000 a year" gives one amount twice.
    const previous = entries.at(-1);
    const isBare =
      subject.split(' ').length <= REACH.after &&
      !fieldNamedBy(entry.label) &&
      !LEFT_OUT.test(entry.label);
    const couldRestate =
      previous?.period === null
        ? entries.length === 1 && (value ?? 0) < (previous.value ?? 0)
        : previous?.period !== 'year';
    if (previous && isBare && couldRestate && entry.period === 'year') {
      entries[entries.length - 1] = { ...entry, label: previous.label.replace(/total\w*/, '') };
    } else if (previous && isBare && /^ for [\w -]{2,20} students/.test(tail)) {
      entries.push({ ...previous, value });
    } else {
      entries.push(entry);
    }
  });
  return entries;
}

/** The labelled amounts in running text. */
export function readProse(sentences: string[]): Entry[] {
  return sentences.flatMap((sentence, index) => {
    const refersBack = /^(It is worth|It pays|Its value|This is worth) /.test(sentence);
    return readSentence(
      sentence,
      refersBack && isAboutGrant(sentences[index - 1] ?? '') ? 'grant ' : '',
    );
  });
}
