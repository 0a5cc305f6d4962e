import { readColumns } from './columns';
import type { Entry } from './entry';
import { periodNamedBy, simplify } from './meaning';
import { textOf, type Row } from './rows';
import { acrossFields, captionOffsetOf, runsOf } from './runs';
import { titleOf, underTitle } from './titles';
import { YOURS } from './vocabulary';

/** The words of every line that says something of the student, such as where they will live. */
function aboutTheStudent(rows: Row[]): string {
  const lines = rows.map(row => simplify(textOf(row))).filter(line => YOURS.test(line));
  return ` ${lines.join(' ')} `.replace(/\W+/g, ' ');
}

/** The labelled amounts on rows of several cells. */
export function readTables(rows: Row[]): Entry[] {
  const aboutYou = aboutTheStudent(rows);
  const captionOffset = captionOffsetOf(rows);
  const entries: Entry[] = [];
  let headings: Row = [];
  let title = '';

  rows.forEach((row, index) => {
    const runs = row.length > 1 ? runsOf(row, rows[index + captionOffset] ?? []) : [];
    if (runs.length === 0) {
      title = titleOf(row, title);
      if (row.length > 1) headings = row;
    }
    for (const run of runs.flatMap(each => acrossFields(each, headings, aboutYou))) {
      const label = underTitle(run.label, title, aboutYou);
      const column = readColumns(run.amounts, headings, aboutYou);
      const ownPeriod = run.amounts.length === 1 ? periodNamedBy(label) : null;
      const period = ownPeriod ?? column.period ?? periodNamedBy(title);
      entries.push({ label, value: column.value, period, isInTable: true, line: textOf(row) });
    }
  });
  return entries;
}
