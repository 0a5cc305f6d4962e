import { isNamedIn, readColumns, textOver, type AmountCell } from './columns';
import type { Entry } from './entry';
import { fieldNamedBy, periodNamedBy, simplify } from './meaning';
import { findMentions } from './mentions';
import { textOf, type Row } from './rows';
import { CHOICE_COLUMN, FIRST_YEAR, GROUP_NAME, NEVER_AID, TERM_NAME, YOURS } from './vocabulary';

/** A lone line of up to this many characters is a title, such as "Charges per semester". */
const LONGEST_TITLE = 48;

interface Run {
  label: string;
  amounts: AmountCell[];
}

/** Each label on a row with the amounts that follow it. Panels side by side give several. */
function runsOf(row: Row): Run[] {
  const runs: Run[] = [];
  for (const cell of row) {
    // An amount in brackets after a label, as in "Halls (3 × £2,296)", only explains the real one.
    const text = cell.text.replace(
      /(?<=\S )\(.*?(\)|$)(?!$)|(?<=\S )\([^)]*[a-z][^)]*\)?$/g,
      aside => (findMentions(aside).length > 0 ? '' : aside),
    );
    const [mention] = findMentions(text);
    const words = text.slice(0, mention?.start);
    const label = /[a-z]{2}|[A-Z]{4}/.test(words) || !mention ? simplify(words) : '';

    let run = runs.at(-1);
    if (!run || (/[a-z]{2}/.test(label) && run.amounts.length > 0))
      runs.push((run = { label: '', amounts: [] }));
    run.label = `${run.label} ${label}`.trim();
    if (mention) run.amounts.push({ ...cell, value: mention.value });
  }
  return runs;
}

/** A row of bare amounts has its captions above it, as on a form, or below. The first shows which. */
function captionSideOf(rows: Row[]): -1 | 1 {
  const first = rows.findIndex(
    row =>
      row.length > 1 && !/[a-z]{2}/.test(textOf(row)) && runsOf(row).every(({ label }) => !label),
  );
  return rows[first - 1]?.some(({ text }) => fieldNamedBy(simplify(text))) ? -1 : 1;
}

/** A label is to the left of its amounts, or else to their right, or else in the captions. */
function labelled(runs: Run[], captions: Row): Run[] {
  const wordsAfter = runs.find(({ amounts }) => amounts.length === 0)?.label ?? '';
  return runs
    .filter(({ amounts }) => amounts.length > 0)
    .flatMap(({ label, amounts }) =>
      label || wordsAfter
        ? { label: `${label} (${wordsAfter})`, amounts }
        : amounts.map(cell => ({ label: textOver(cell, captions), amounts: [cell] })),
    );
}

/** Some tables have a column for each field, and a row for each year or each way of living. */
function acrossFields(run: Run, headings: Row, aboutYou: string): Run[] {
  if (run.amounts.length < 2 || fieldNamedBy(run.label)) return [run];
  const columns = run.amounts.map(cell => ({ label: textOver(cell, headings), amounts: [cell] }));
  if (columns.filter(({ label }) => fieldNamedBy(label)).length < 2) return [run];
  return FIRST_YEAR.test(run.label) || isNamedIn(aboutYou, run.label) ? columns : [];
}

/**
 * What a title adds to a label: the term it is for; that an unnamed row under "Grants" is one; or
 * that under "Tuition" the row "International student" is the tuition, if the student is one.
 */
function underTitle(label: string, title: string, aboutYou: string): string {
  if (fieldNamedBy(label)) return `${label} ${TERM_NAME.exec(title)?.[0] ?? ''}`.trim();
  if (CHOICE_COLUMN.test(label) && isNamedIn(aboutYou, label)) return title;
  return fieldNamedBy(title) === 'grant' && GROUP_NAME.test(title) && !NEVER_AID.test(label)
    ? `grant ${label}`
    : label;
}

/** The simplified title that a row without amounts gives to the rows under it. */
function titleOf(row: Row, titleSoFar: string): string {
  const text = row[0]?.text ?? '';
  if (row.length > 1) return periodNamedBy(simplify(text)) ? simplify(text) : titleSoFar;
  const isShort = text.length <= LONGEST_TITLE || text.endsWith(':');
  return isShort && findMentions(text).length === 0 ? simplify(text) : '';
}

/** The labelled amounts on rows of several cells. */
export function readTables(rows: Row[]): Entry[] {
  const personalLines = rows.map(row => simplify(textOf(row))).filter(line => YOURS.test(line));
  const aboutYou = ` ${[...new Set(personalLines)].join(' ')} `.replace(/\W+/g, ' ');
  const captionSide = captionSideOf(rows);
  const entries: Entry[] = [];
  let headings: Row = [];
  let title = '';

  rows.forEach((row, index) => {
    const runs = row.length > 1 ? labelled(runsOf(row), rows[index + captionSide] ?? []) : [];
    if (runs.length === 0) {
      title = titleOf(row, title);
      if (row.length > 1) headings = row;
    }
    for (const run of runs.flatMap(each => acrossFields(each, headings, aboutYou))) {
      const label = underTitle(run.label, title, aboutYou);
      const ownPeriod = run.amounts.length === 1 ? periodNamedBy(label) : null;
      const { value, period } = readColumns(run.amounts, headings, aboutYou);
      entries.push({
        label,
        value,
        period: ownPeriod ?? period ?? periodNamedBy(title),
        isInTable: true,
        line: textOf(row),
      });
    }
  });
  return entries;
}
