export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** One line of recognised text. A table arrives column by column, so the order says little. */
export interface TextLine {
  text: string;
  frame?: Frame;
}

export const LETTER_FIELDS = ['tuition', 'fees', 'housing', 'grant', 'loan'] as const;
export type LetterField = (typeof LETTER_FIELDS)[number];

export interface ProposedAmount {
  /** For one year. */
  value: number;
  /** The letter's own words that it came from. */
  lines: string[];
}

export interface Proposal {
  /** Null when the letter does not say, as with a bare $. */
  currency: string | null;
  amounts: Partial<Record<LetterField, ProposedAmount>>;
}
