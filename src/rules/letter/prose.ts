import { labelOf, periodOf, shareOut, subjectOf } from './clauses';
import type { Entry } from './entry';
import { fieldNamedBy, simplify } from './meaning';
import { findMentions, type Mention } from './mentions';
import { BREAKDOWN, LEFT_OUT } from './vocabulary';

/** An unnamed amount this many words or fewer after another may be about the same thing. */
const CLOSE_BEHIND = 8;

const isAboutGrant = (text: string) => fieldNamedBy(simplify(text)) === 'grant';

/** The first amount of "raised from $20,000 to $22,500". */
const isFormer = (line: string, { start, end }: Mention) =>
  line.endsWith('from ', start) && line.startsWith(' to ', end);

function breaksDownGrant(line: string, { start }: Mention): boolean {
  const at = line.slice(0, start).search(BREAKDOWN);
  return at >= 0 && isAboutGrant(line.slice(0, at));
}

/** "A grant of $80,000, or $20,000 a year" gives one amount twice. */
function isYearlyFormOf(earlier: Entry, entry: Entry): boolean {
  if (entry.period !== 'year' || earlier.period === 'year') return false;
  return earlier.period !== null || (entry.value ?? 0) < (earlier.value ?? 0);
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
    const [tail, nextLead] = next ? shareOut(between, subject) : [between, ''];
    const label = labelOf(subject, tail);
    const entry = { label, value, period: periodOf(subject, tail), isInTable: false, line };
    lead = nextLead;

    const isUnnamed = !fieldNamedBy(label) && !LEFT_OUT.test(label);
    const earlier = isUnnamed && subject.split(' ').length <= CLOSE_BEHIND && entries.at(-1);
    if (earlier && isYearlyFormOf(earlier, entry)) {
      entries.splice(-1, 1, { ...entry, label: earlier.label.replace(/total\w*/, '') });
    } else {
      const isOtherRate = earlier && /^ for [\w -]{2,20} students/.test(tail);
      entries.push(isOtherRate ? { ...earlier, value } : entry);
    }
  });
  return entries;
}

/** The labelled amounts in running text. */
export function readProse(sentences: string[]): Entry[] {
  return sentences.flatMap((sentence, index) => {
    const refersBack = /^(It is worth|It pays|Its value|This is worth) /.test(sentence);
    const opening = refersBack && isAboutGrant(sentences[index - 1] ?? '') ? 'grant ' : '';
    return readSentence(sentence, opening);
  });
}
