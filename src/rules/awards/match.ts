import type { Award } from '../../types/award';
import type { Day } from '../../types/day';
import type { Student } from '../../types/student';
import type { University } from '../../types/university';
import {
  checkDeadline,
  checkDestination,
  checkGrades,
  checkNationality,
  type Condition,
} from './conditions';

/** In the order that awards are listed. */
export const AWARD_STATUSES = [
  'matched',
  'needsNationality',
  'needsGrades',
  'notMatched',
  'closed',
] as const;
export type AwardStatus = (typeof AWARD_STATUSES)[number];

type Conditions = Record<'nationality' | 'grades' | 'destination' | 'deadline', Condition>;

export interface AwardMatch {
  award: Award;
  status: AwardStatus;
  reason: string;
  conditions: Conditions;
}

function conclude({
  nationality,
  grades,
  destination,
  deadline,
}: Conditions): Pick<AwardMatch, 'status' | 'reason'> {
  const failure = [nationality, grades, destination].find(({ state }) => state === 'failed');
  if (deadline.state === 'failed')
    return {
      status: 'closed',
      reason: failure ? `${deadline.text}. ${failure.text}` : deadline.text,
    };
  if (failure) return { status: 'notMatched', reason: failure.text };
  if (nationality.state === 'needed')
    return { status: 'needsNationality', reason: nationality.text };
  if (grades.state === 'needed') return { status: 'needsGrades', reason: grades.text };
  return { status: 'matched', reason: `${nationality.text}. ${destination.text}` };
}

/** The student would match it by applying somewhere else. */
export const failsOnlyOnPlace = ({ status, conditions }: AwardMatch): boolean =>
  status === 'notMatched' &&
  conditions.nationality.state !== 'failed' &&
  conditions.grades.state !== 'failed';

export function matchAward(
  award: Award,
  student: Student,
  destinations: University[],
  today: Day,
): AwardMatch {
  const conditions = {
    nationality: checkNationality(award, student.nationality),
    grades: checkGrades(award, student.scale),
    destination: checkDestination(award, destinations),
    deadline: checkDeadline(award, today),
  };
  return { award, conditions, ...conclude(conditions) };
}
