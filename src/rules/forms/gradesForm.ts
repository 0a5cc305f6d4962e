import * as z from 'zod';
import { GRADING_SYSTEM_IDS, type GradingSystemId } from '../../types/grading';
import type { Profile, SubjectGrade } from '../../types/saved';
import { parseDecimal } from '../decimals';
import { readGrade } from '../grades/scale';
import { GRADING_SYSTEMS } from '../grades/systems';
import { isBlank } from './inputs';

function scoreInput(lowest: number, highest: number, step: 0.5 | 1) {
  const kind = step === 1 ? 'a whole number' : 'a whole or half band';
  const isScore = (score: number | null) =>
    score !== null && score >= lowest && score <= highest && score % step === 0;
  return z
    .string()
    .refine(
      text => isBlank(text) || isScore(parseDecimal(text)),
      `Enter ${kind} from ${lowest} to ${highest}.`,
    );
}

const isUnused = ({ subject, grade }: SubjectGrade) => isBlank(subject) && isBlank(grade);

export const gradesForm = z
  .object({
    gradingSystem: z.enum(GRADING_SYSTEM_IDS).nullable(),
    grades: z.array(z.object({ subject: z.string().trim(), grade: z.string().trim() })),
    gradeStatus: z.enum(['predicted', 'grade12Completed']),
    ielts: scoreInput(1, 9, 0.5),
    toefl: scoreInput(0, 120, 1),
    toeflBand: scoreInput(1, 6, 0.5),
  })
  .superRefine(({ gradingSystem, grades }, context) => {
    if (!gradingSystem) return;
    grades.forEach((entry, index) => {
      const reading = readGrade(GRADING_SYSTEMS[gradingSystem], entry.grade);
      if (isUnused(entry) || 'points' in reading) return;
      context.addIssue({
        code: 'custom',
        path: ['grades', index, 'grade'],
        message: reading.problem,
      });
    });
  })
  .transform(values => ({
    ...values,
    grades: values.grades.filter(entry => !isUnused(entry)),
    ielts: parseDecimal(values.ielts),
    toefl: parseDecimal(values.toefl),
    toeflBand: parseDecimal(values.toeflBand),
  }));

export type GradesValues = z.input<typeof gradesForm>;

/** The given grades, then blank rows up to the number that the system counts. */
export function gradeRows(
  systemId: GradingSystemId | null,
  grades: SubjectGrade[] = [],
): SubjectGrade[] {
  if (!systemId) return [];
  const system = GRADING_SYSTEMS[systemId];
  const length = Math.max(grades.length, system.kind === 'overall' ? 1 : system.best);
  return Array.from({ length }, (_, index) => grades[index] ?? { subject: '', grade: '' });
}

export const gradesValues = (profile: Profile): GradesValues => ({
  gradingSystem: profile.gradingSystem,
  grades: gradeRows(profile.gradingSystem, profile.grades),
  gradeStatus: profile.gradeStatus,
  ielts: profile.ielts?.toString() ?? '',
  toefl: profile.toefl?.toString() ?? '',
  toeflBand: profile.toeflBand?.toString() ?? '',
});
