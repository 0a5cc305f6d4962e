import { sumOf, type Entry } from './entry';
import { periodNamedBy, simplify } from './meaning';
import type { Row } from './rows';
import type { Cell } from './straighten';
import { CHOICE_COLUMN, FIRST_YEAR, OTHER_COLUMN, TERM_NAME, TOTAL } from './vocabulary';

export interface AmountCell extends Cell {
  value: number | null;
}

type Reading = Pick<Entry, 'value' | 'period'>;
type Column = Reading & { heading: string };

const overlap = (a: Cell, b: Cell) => Math.min(a.right, b.right) - Math.max(a.left, b.left);

/** The simplified text that stands over a cell in some row above it. */
export function textOver(cell: Cell, row: Row): string {
  const [nearest] = [...row].sort((a, b) => overlap(b, cell) - overlap(a, cell));
  return nearest && overlap(nearest, cell) > 0 ? simplify(nearest.text) : '';
}

export const isNamedIn = (text: string, name: string) =>
  text.includes(` ${name.replace(/\W+/g, ' ').trim()} `);

/**
 * Columns that split up time: a year beside a term, the terms alone, or the terms and their total.
 */
function readPeriods(columns: Column[]): Reading | undefined {
  const yearly = columns.filter(
    ({ heading, period }) => period === 'year' || FIRST_YEAR.test(heading),
  );
  if (yearly[0] && yearly.length === 1) return { value: yearly[0].value, period: 'year' };

  const terms = columns.filter(({ heading }) => TERM_NAME.test(heading));
  if (terms.length === columns.length) return { value: sumOf(terms) || null, period: 'year' };

  const spansYears = columns.filter(({ heading }) => /\byear\b/.test(heading)).length > 1;
  if (spansYears) return undefined;

  const last = columns.at(-1);
  const endsInSum =
    columns.length > 2 && Math.abs(sumOf(columns.slice(0, -1)) - (last?.value ?? NaN)) < 1;
  return endsInSum ? last : columns.find(({ heading }) => terms.length > 0 && TOTAL.test(heading));
}

/** Columns that are alternatives, such as resident and non-resident. */
function readChoices(columns: Column[], aboutYou: string): Reading | undefined {
  const theirs = columns.filter(({ heading }) => isNamedIn(aboutYou, heading));
  const [longestNamed] = theirs.sort((a, b) => b.heading.length - a.heading.length);
  if (longestNamed && theirs.every(({ heading }) => longestNamed.heading.includes(heading)))
    return longestNamed;

  const [first] = columns;
  const isSameForAll =
    columns.some(({ heading }) => CHOICE_COLUMN.test(heading)) &&
    columns.every(({ value }) => value === first?.value);
  return isSameForAll ? first : undefined;
}

/**
 * Picks the student's amount out of those on one row. `aboutYou` is what the letter says of them.
 */
export function readColumns(cells: AmountCell[], headings: Row, aboutYou: string): Reading {
  const columns = cells
    .map(cell => {
      const heading = textOver(cell, headings);
      return {
        value: cell.value,
        heading,
        period: periodNamedBy(simplify(cell.text)) ?? periodNamedBy(heading),
      };
    })
    .filter(({ heading }) => cells.length === 1 || !OTHER_COLUMN.test(heading));
  const reading =
    columns.length > 1 ? (readPeriods(columns) ?? readChoices(columns, aboutYou)) : columns[0];
  return reading ?? { value: null, period: null };
}
