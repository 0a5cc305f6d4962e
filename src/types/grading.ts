export const GRADING_SYSTEM_IDS = [
  'ib',
  'a-level',
  'us-gpa',
  'india',
  'atar',
  'canada',
  'vwo',
  'french-bac',
  'abitur',
  'hkdse',
  'irish-lc',
  'japan-hyotei',
  'scottish-highers',
  'singapore-a-level',
] as const;
export type GradingSystemId = (typeof GRADING_SYSTEM_IDS)[number];

/** Results and their points on the scale, lowest result first, joined by straight lines. */
export type Line = [result: number, points: number][];

/** One number stands for the whole diploma. */
export interface OverallSystem {
  kind: 'overall';
  name: string;
  /** Goes before a result, as in "IB 38". */
  shortName: string;
  resultLabel: string;
  line: Line;
  /** The smallest difference between two results as schools report them. */
  step: number;
  /** The usual reason for a result above the top of the line. */
  tooHighReason?: string;
}

/** A number for each subject, of which the best few count. */
export interface MarksSystem {
  kind: 'marks';
  name: string;
  best: number;
  line: Line;
}

/** A named grade for each subject, of which the best few count. */
export interface LettersSystem {
  kind: 'letters';
  name: string;
  best: number;
  grades: [grade: string, points: number][];
  legend?: string;
}

export type GradingSystem = OverallSystem | MarksSystem | LettersSystem;
