import type { GradingSystem, GradingSystemId } from '../../types/grading';
import type { SubjectGrade } from '../../types/saved';
import { parseDecimal } from '../decimals';
import { pointsOnLine, rangeOf } from './line';
import { GRADING_SYSTEMS } from './systems';

export const FEWEST_SUBJECTS = 3;

type GradeReading = { points: number } | { problem: string };

/** A grade's points on the scale, or why it has none. */
export function readGrade(system: GradingSystem, grade: string): GradeReading {
  if (system.kind === 'letters') {
    const entry = system.grades.find(([name]) => name === grade);
    return entry ? { points: entry[1] } : { problem: 'Pick a grade.' };
  }

  const { lowest, highest } = rangeOf(system.line);
  const result = parseDecimal(highest === 100 ? grade.replace(/%\s*$/, '') : grade);
  const points = result === null ? null : pointsOnLine(system.line, result);
  if (system.kind === 'overall' && result !== null) {
    if (result > highest && system.tooHighReason) return { problem: system.tooHighReason };
    if (system.step === 1 && !Number.isInteger(result)) return { problem: 'Enter a whole number.' };
  }
  return points === null ? { problem: `Enter a number from ${lowest} to ${highest}.` } : { points };
}

export interface ScoredGrade extends SubjectGrade {
  points: number;
  isCounted: boolean;
}

/** The readable grades, best first, each marked by whether it counts towards the scale. */
export function scoreGrades(system: GradingSystem, grades: SubjectGrade[]): ScoredGrade[] {
  const best = system.kind === 'overall' ? 1 : system.best;
  return grades
    .flatMap(entry => {
      const reading = readGrade(system, entry.grade);
      return 'points' in reading ? { ...entry, points: reading.points } : [];
    })
    .sort((a, b) => b.points - a.points)
    .map((entry, place) => ({ ...entry, isCounted: place < best }));
}

/** Academic strength from 0 to 100, or null when there are too few grades to say. */
export function scaleFor(systemId: GradingSystemId | null, grades: SubjectGrade[]): number | null {
  if (!systemId) return null;
  const system = GRADING_SYSTEMS[systemId];
  const counted = scoreGrades(system, grades).filter(entry => entry.isCounted);
  if (counted.length < (system.kind === 'overall' ? 1 : FEWEST_SUBJECTS)) return null;
  return counted.reduce((sum, entry) => sum + entry.points, 0) / counted.length;
}

export const formatScale = (scale: number): string => scale.toFixed(1);
