import type { TextLine } from '../../types/letter';
import { straighten, type Cell } from './straighten';

/** Left to right. */
export type Row = Cell[];

/** One recognised line may hold several columns, parted by runs of spaces or by leader dots. */
function splitAtGaps(cell: Cell): Cell[] {
  const text = cell.text.replace(/(\. ?){3,}\.[^\s\d$£€¥₹]*|\t|\|/g, leader =>
    ' '.repeat(Math.max(leader.length, 3)),
  );
  const letterWidth = (cell.right - cell.left) / text.length;
  return [...text.matchAll(/\S+( {1,2}\S+)*/g)].map(({ 0: part, index }) => ({
    text: part,
    left: cell.left + index * letterWidth,
    right: cell.left + (index + part.length) * letterWidth,
    middle: cell.middle,
  }));
}

/** A bullet or an item number is neither a label nor an amount. */
const withoutListMark = (row: Row): Row =>
  row.length > 1 && /^\W?\w?\d?\W?$/.test(row[0]?.text ?? '') ? row.slice(1) : row;

/** Rebuilds the printed rows, top to bottom. Without frames, each line is taken as a row. */
export function rebuildRows(lines: TextLine[]): Row[] {
  const written = lines.filter(({ text }) => /[^\s.|]/.test(text));
  const framed = written.flatMap(({ text, frame }) => (frame ? { text, frame } : []));
  if (framed.length === 0)
    return written.map(({ text }, middle) =>
      splitAtGaps({ text, left: 0, right: text.length, middle }),
    );

  const { cells, tolerance } = straighten(framed);
  const rows: Row[] = [];
  let lastMiddle = -Infinity;
  for (const cell of cells.sort((a, b) => a.middle - b.middle)) {
    if (cell.middle - lastMiddle > tolerance) rows.push([]);
    rows.at(-1)?.push(...splitAtGaps(cell));
    lastMiddle = cell.middle;
  }
  return rows.map(row => withoutListMark(row.sort((a, b) => a.left - b.left)));
}

export const textOf = (row: Row): string => row.map(({ text }) => text).join(' ');
