import type { GradingSystemId } from '../../types/grading';
import type { SubjectGrade } from '../../types/saved';
import { pointsOnLine, rangeOf } from './line';
import { scoreGrades } from './scale';
import { GRADING_SYSTEMS } from './systems';

/** The counted grades as a student would say them: "IB 38", or "A-Levels A*, A, A". */
export function describeResults(systemId: GradingSystemId, grades: SubjectGrade[]): string {
  const system = GRADING_SYSTEMS[systemId];
  const counted = scoreGrades(system, grades).filter(entry => entry.isCounted);
  const name = system.kind === 'overall' ? system.shortName : system.name;
  return `${name} ${counted.map(entry => entry.grade).join(', ')}`.trim();
}

/**
 * The weakest result whose points are enough, such as "IB 39". Null if none is, and for systems
 * graded subject by subject, where many sets of grades give the same points.
 */
export function weakestResultThat(
  systemId: GradingSystemId,
  isEnough: (points: number) => boolean,
): string | null {
  const system = GRADING_SYSTEMS[systemId];
  if (system.kind !== 'overall') return null;

  const { lowest, highest } = rangeOf(system.line);
  const decimals = Math.ceil(-Math.log10(system.step));
  const resultAt = (steps: number) => (lowest + steps * system.step).toFixed(decimals);
  const pointsAt = (steps: number) => pointsOnLine(system.line, Number(resultAt(steps))) ?? 0;

  // In the Abitur the lowest number is the best result.
  const last = Math.round((highest - lowest) / system.step);
  let [enough, tooWeak] = pointsAt(0) > pointsAt(last) ? [0, last + 1] : [last, -1];
  if (!isEnough(pointsAt(enough))) return null;

  while (Math.abs(enough - tooWeak) > 1) {
    const halfway = Math.floor((enough + tooWeak) / 2);
    if (isEnough(pointsAt(halfway))) enough = halfway;
    else tooWeak = halfway;
  }
  return `${system.shortName} ${resultAt(enough)}`;
}
