import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parse } from 'csv-parse/sync';
import type * as z from 'zod';

/** A fault in the tables, worded for the person editing them. */
export class CatalogueError extends Error {}

/** Rows are numbered as a spreadsheet shows them, with the header as row 1. */
export const problemAt = (file: string, index: number, message: string) =>
  `${file}, row ${index + 2}: ${message}`;

export function refuse(problems: string[]): void {
  if (problems.length > 0) throw new CatalogueError(problems.join('\n'));
}

function readRecords(path: string): Record<string, string>[] {
  try {
    return parse(readFileSync(path), {
      columns: true,
      bom: true,
      trim: true,
      skip_empty_lines: true,
    });
  } catch (error) {
    throw new CatalogueError(`${basename(path)} is not a readable comma-separated table. ${error}`);
  }
}

/** Reads one CSV file, refusing any row that fails the schema or repeats another's key columns. */
export function readTable<Row>(
  path: string,
  schema: z.ZodType<Row>,
  keyColumns: (keyof Row & string)[],
): Row[] {
  const rows: Row[] = [];
  const problems: string[] = [];
  const keys = new Set<string>();

  readRecords(path).forEach((record, index) => {
    const report = (message: string) => problems.push(problemAt(basename(path), index, message));

    const key = keyColumns.map(column => record[column]).join(', ');
    if (keys.has(key)) report(`repeats an earlier row for ${key}`);
    keys.add(key);

    const result = schema.safeParse(record);
    if (result.success) rows.push(result.data);
    for (const issue of result.error?.issues ?? []) {
      const column = String(issue.path[0]);
      if (!(column in record))
        refuse([`${basename(path)}, row 1: the comma-separated header has no ${column} column`]);
      report(`${column} ${issue.message}`);
    }
  });

  refuse(problems);
  return rows;
}
