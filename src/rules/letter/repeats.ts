import { sumOf, type Entry } from './entry';
import { simplify } from './meaning';
import { ADDITION, GROUP_NAME } from './vocabulary';

// A letter often gives one amount several times. Given yearly values, these steps keep each once.

const SUREST_FIRST = ['year', 'term', 'month', 'week', null, 'degree', 'credit'];

const doubtIn = ({ value, period }: Entry) =>
  value === null ? SUREST_FIRST.length : SUREST_FIRST.indexOf(period);

export function withoutSubtotal(entries: Entry[]): Entry[] {
  const half = sumOf(entries) / 2;
  const isSubtotal = ({ value, label }: Entry) => value === half && GROUP_NAME.test(label);
  return entries.length > 2 ? entries.filter(entry => !isSubtotal(entry)) : entries;
}

/** Keeps a table's rows, and of the sentences only those that say something new. */
export function withoutRestatements(entries: Entry[]): Entry[] {
  const kept = entries.filter(({ isInTable, period }) => isInTable && period !== 'degree');
  const others = entries.filter(
    ({ isInTable, line }) => kept.length === 0 || (!isInTable && ADDITION.test(simplify(line))),
  );
  const said = new Set([sumOf(kept), ...kept.map(({ value }) => value)].filter(Boolean));

  for (const entry of others.sort((a, b) => doubtIn(a) - doubtIn(b))) {
    const { value, period } = entry;
    const isWholeDegree =
      period === null && value !== null && (said.has(value / 3) || said.has(value / 4));
    const addsNothing = kept.length > 0 && (value === null || value === sumOf(kept));
    if (said.has(value) || isWholeDegree || addsNothing) continue;
    kept.push(entry);
    said.add(value);
  }
  return kept;
}
