import { isNamedIn, textOver, type AmountCell } from './columns';
import { fieldNamedBy, simplify } from './meaning';
import { findMentions } from './mentions';
import { textOf, type Row } from './rows';
import { FIRST_YEAR } from './vocabulary';

/** A label on a row, and its amounts. Panels side by side give a row several. */
interface Run {
  label: string;
  amounts: AmountCell[];
}

const hasWords = (text: string) => /[a-z]{2}/.test(text);

/** In "Halls (3 instalments of £2,296)", the amount only explains the real one. */
const withoutAsides = (text: string) =>
  text.replace(/ \([^)]*\)?/g, aside =>
    hasWords(aside) && findMentions(aside).length > 0 ? '' : aside,
  );

function splitIntoRuns(row: Row): Run[] {
  let run: Run = { label: '', amounts: [] };
  const runs = [run];
  for (const cell of row) {
    const text = withoutAsides(cell.text);
    const [mention] = findMentions(text);
    const words = text.slice(0, mention?.start);
    const isMisreadCurrency = mention && !hasWords(words) && !/[A-Z]{4}/.test(words);
    const label = isMisreadCurrency ? '' : simplify(words);

    if (hasWords(label) && run.amounts.length > 0) {
      run = { label: '', amounts: [] };
      runs.push(run);
    }
    run.label = `${run.label} ${label}`.trim();
    if (mention) run.amounts.push({ ...cell, value: mention.value });
  }
  return runs;
}

const isBareAmounts = (row: Row) =>
  row.length > 1 && !hasWords(textOf(row)) && splitIntoRuns(row).every(({ label }) => !label);

/**
 * Rows of bare amounts have captions one row above, as on a form, or below. The first shows which.
 */
export function captionOffsetOf(rows: Row[]): -1 | 1 {
  const rowAbove = rows[rows.findIndex(isBareAmounts) - 1];
  return rowAbove?.some(({ text }) => fieldNamedBy(simplify(text))) ? -1 : 1;
}

/** A label is to the left of its amounts, or else to their right, or else in the captions. */
export function runsOf(row: Row, captions: Row): Run[] {
  const runs = splitIntoRuns(row);
  const wordsAfter = runs.find(({ amounts }) => amounts.length === 0)?.label ?? '';
  return runs
    .filter(({ amounts }) => amounts.length > 0)
    .flatMap(({ label, amounts }) =>
      label || wordsAfter
        ? { label: `${label} (${wordsAfter})`, amounts }
        : eachLabelledBy(captions, amounts),
    );
}

const eachLabelledBy = (row: Row, amounts: AmountCell[]): Run[] =>
  amounts.map(cell => ({ label: textOver(cell, row), amounts: [cell] }));

/** Some tables have a column for each field, and a row for each year or each way of living. */
export function acrossFields(run: Run, headings: Row, aboutYou: string): Run[] {
  if (run.amounts.length < 2 || fieldNamedBy(run.label)) return [run];
  const columns = eachLabelledBy(headings, run.amounts);
  if (columns.filter(({ label }) => fieldNamedBy(label)).length < 2) return [run];
  return FIRST_YEAR.test(run.label) || isNamedIn(aboutYou, run.label) ? columns : [];
}
