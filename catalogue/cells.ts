import * as z from 'zod';

// How one CSV cell is read. Every cell arrives as a string, and an empty one is a gap.

export const text = z.string().min(1, 'is missing');
export const number = z
  .string()
  .regex(/^\d+(\.\d+)?$/, 'must be a plain number, such as 12500 or 0.25')
  .transform(Number);
export const flag = z.stringbool('must be true or false');
export const day = z.iso.date('must be a date, such as 2027-01-13');
export const year = z.string().regex(/^\d{4}(-\d{2})?$/, 'must be a year, such as 2026 or 2026-27');
export const url = z.url({ protocol: /^https?$/, error: 'must be a web address' });

export const optional = <Value>(cell: z.ZodType<Value, string>) =>
  z
    .string()
    .transform(value => value || null)
    .pipe(cell.nullable());

export const list = <Value>(item: z.ZodType<Value, string>) =>
  z
    .string()
    .transform(value =>
      value
        .split('|')
        .map(part => part.trim())
        .filter(Boolean),
    )
    .pipe(z.array(item));

export const knownId = (kind: string, ids: readonly string[]) =>
  z
    .string()
    .refine(id => ids.includes(id), { error: issue => `names an unknown ${kind}: ${issue.input}` });

/** The columns that say where a fact came from. */
export const source = {
  year,
  publisher: text,
  url,
  basis: z.enum(['dataset', 'page', 'cited']),
  read_from: text,
};
