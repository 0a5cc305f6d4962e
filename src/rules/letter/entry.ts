import type { Period } from './vocabulary';

/** One labelled amount of a letter. */
export interface Entry {
  /** Simplified, for the vocabulary. */
  label: string;
  /** Null when it cannot be read, or when there is no telling which column is the student's. */
  value: number | null;
  /** Null when the letter does not say, which nearly always means a year. */
  period: Period | null;
  isInTable: boolean;
  /** The row or sentence as it was read. */
  line: string;
}

/** NaN if any value is unknown. */
export const sumOf = (parts: Pick<Entry, 'value'>[]): number =>
  parts.reduce((sum, { value }) => sum + (value ?? NaN), 0);
