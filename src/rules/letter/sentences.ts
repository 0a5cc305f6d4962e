import { textOf, type Row } from './rows';

/** A line this long that ends in mid-sentence was wrapped; a shorter one stands alone. */
const FULL_LINE = 50;

function runsOn(line: string, next: string): boolean {
  if (/^[a-z(]/.test(next) || /^(\W|[A-Z]{1,3}\W{1,2})\d/.test(next)) return true;
  return line.length >= FULL_LINE && /[a-z,'’]$/.test(line) && !/^[^:]{1,40}:/.test(next);
}

/** The letter's running text, which is every row of one cell, as sentences. */
export function sentencesOf(rows: Row[]): string[] {
  const lines = rows.map(row => (row.length === 1 ? textOf(row) : ''));
  return lines
    .map((line, index) => line + (runsOn(line, lines[index + 1] ?? '') ? ' ' : '\n'))
    .join('')
    .split(/\n|(?<!\b[A-Za-z]\.)(?<=[.!?]) (?=[A-Z])/)
    .map(sentence => sentence.trim())
    .filter(Boolean);
}
