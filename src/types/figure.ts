/**
 * How a fact reached the catalogue: from a copy of the publisher's data file, from a copy of its
 * page, or second-hand from a third party that cites it.
 */
export type Basis = 'dataset' | 'page' | 'cited';

export interface Source {
  publisher: string;
  /** `2026` or `2026-27`. */
  year: string;
  url: string;
  basis: Basis;
}

interface PublishedValue extends Source {
  value: number;
  /** The high end, when the figure is a range. */
  max: number | null;
  /** What the figure covers, written for the student. */
  scope: string;
  /** The name of the page or data set it is in. */
  title: string;
}

export interface MoneyFigure extends PublishedValue {
  unit: 'money';
  currency: string;
  period: 'year' | 'month' | 'once';
  /** The publisher says "up to" this value. */
  isCeiling?: boolean;
}

export interface RankFigure extends PublishedValue {
  unit: 'rank';
  isTied: boolean;
  /** The last band of a table, such as 1501+. */
  isOpenEnded: boolean;
}

export interface NumberFigure extends PublishedValue {
  /** A share runs from 0 to 1. A band is a test result in half steps, such as IELTS 6.0. */
  unit: 'share' | 'count' | 'score' | 'band';
}

/** A published number with its source. Wherever one may be missing it is null, never 0. */
export type Figure = MoneyFigure | RankFigure | NumberFigure;
