import type { GradingSystem, GradingSystemId } from '../../types/grading';

// The scale is Almaway's own, not an official equivalence, so the app always shows these tables.
// prettier-ignore
export const GRADING_SYSTEMS: Record<GradingSystemId, GradingSystem> = {
  'us-gpa': {
    kind: 'overall',
    name: 'US GPA (unweighted)',
    shortName: 'GPA',
    resultLabel: 'Unweighted GPA, out of 4',
    line: [[0, 0], [4, 100]],
    step: 0.01,
    tooHighReason: 'A GPA above 4 is weighted. Enter your unweighted GPA.',
  },
  ib: {
    kind: 'overall',
    name: 'IB Diploma',
    shortName: 'IB',
    resultLabel: 'Total out of 45, with core points',
    line: [[0, 0], [45, 100]],
    step: 1,
  },
  'a-level': {
    kind: 'letters',
    name: 'A-Levels',
    best: 3,
    grades: [['A*', 100], ['A', 90], ['B', 78], ['C', 65], ['D', 52], ['E', 40], ['U', 0]],
  },
  hkdse: {
    kind: 'letters',
    name: 'HKDSE',
    best: 5,
    grades: [
      ['5**', 100], ['5*', 95], ['5', 90], ['4', 70], ['3', 48], ['2', 32], ['1', 16], ['U', 0],
    ],
  },
  'irish-lc': {
    kind: 'letters',
    name: 'Irish Leaving Certificate',
    best: 6,
    grades: [
      ['H1', 100], ['H2', 88], ['H3', 77], ['H4', 66], ['H5', 56], ['H6', 46], ['H7', 37], ['H8', 0],
      ['O1', 56], ['O2', 46], ['O3', 37], ['O4', 28], ['O5', 20], ['O6', 12], ['O7', 0], ['O8', 0],
    ],
  },
  'scottish-highers': {
    kind: 'letters',
    name: 'Scottish Highers',
    legend: 'AH is Advanced Higher, NA is No Award.',
    best: 5,
    grades: [
      ['A', 92], ['B', 72], ['C', 58], ['D', 45], ['NA', 0],
      ['AH-A', 100], ['AH-B', 90], ['AH-C', 78], ['AH-D', 65],
    ],
  },
  atar: {
    kind: 'overall',
    name: 'Australian ATAR',
    shortName: 'ATAR',
    resultLabel: 'ATAR, up to 99.95',
    line: [[0, 0], [65, 53], [80, 67], [90, 77], [95, 86], [99.95, 100]],
    step: 0.05,
  },
  canada: {
    kind: 'marks',
    name: 'Canadian percentage',
    best: 6,
    line: [[0, 0], [50, 40], [65, 55], [80, 72], [90, 86], [100, 100]],
  },
  india: {
    kind: 'marks',
    name: 'Indian CBSE or ISC',
    best: 5,
    line: [[0, 0], [33, 33], [65, 57], [75, 72], [90, 88], [100, 100]],
  },
  abitur: {
    kind: 'overall',
    name: 'German Abitur',
    shortName: 'Abitur',
    resultLabel: 'Overall grade, from 1.0 to 4.0',
    line: [[1, 100], [2, 80], [3, 67], [4, 52]],
    step: 0.1,
  },
  'french-bac': {
    kind: 'overall',
    name: 'French Baccalauréat',
    shortName: 'Bac',
    resultLabel: 'Overall average, out of 20',
    line: [[0, 0], [10, 52], [12, 70], [13, 78], [14, 85], [16, 94], [18, 100], [20, 100]],
    step: 0.01,
  },
  vwo: {
    kind: 'marks',
    name: 'Dutch VWO',
    best: 6,
    line: [[1, 0], [6, 55], [7, 76], [8, 90], [9, 100], [10, 100]],
  },
  'singapore-a-level': {
    kind: 'letters',
    name: 'Singapore A-Levels (H2)',
    best: 3,
    grades: [['A', 93], ['B', 78], ['C', 65], ['D', 52], ['E', 40], ['S', 25], ['U', 0]],
  },
  'japan-hyotei': {
    kind: 'overall',
    name: 'Japanese high-school average',
    shortName: 'Average',
    resultLabel: 'Overall average, from 1 to 5',
    line: [[1, 0], [2, 48], [3, 64], [4, 80], [5, 100]],
    step: 0.1,
  },
};
