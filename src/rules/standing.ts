import type { Student } from '../types/student';
import type { University } from '../types/university';
import { isExample } from './figures';
import { poolFor, type Placement } from './pools';

/** The pool formula is generous, so a Match or Safety that admits fewer than this is flagged. */
const CAUTION_RATE = 0.3;

export interface Standing {
  pool: Placement;
  /** Shown wherever the pool is, such as "Admits only 13%". */
  caution: string | null;
}

function cautionFor(university: University, student: Student): string | null {
  const overall = university.acceptanceRate;
  const fromAbroad =
    student.nationality === university.country ? null : university.acceptanceRateIntl;
  const rate = overall && fromAbroad && fromAbroad.value < overall.value ? fromAbroad : overall;
  if (!rate || rate.value >= CAUTION_RATE) return null;

  const who = rate === fromAbroad ? ' from abroad' : '';
  return `Admits only ${Math.round(rate.value * 100)}%${who}${isExample(rate) ? ' on example courses' : ''}`;
}

export function standingAt(university: University, student: Student): Standing {
  const pool = poolFor(student.scale, university.acceptanceRate?.value ?? null);
  const looksLikely = pool === 'match' || pool === 'safety';
  return { pool, caution: looksLikely ? cautionFor(university, student) : null };
}
