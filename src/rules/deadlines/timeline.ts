import type { Day } from '../../types/day';
import { monthName } from '../days';

/** Our own guidance, from June to May. It names no dates: those come from the universities. */
const GUIDANCE = [
  'Think about subjects and countries, and talk about a budget at home.',
  'Explore widely. Book any English or admissions tests you need.',
  'Make a first shortlist and start your essays.',
  'Ask teachers for references, and note every deadline.',
  'Send any early applications. Some scholarships close now too.',
  'Finish your essays and ask your school for transcripts.',
  'Check each application, and send it with time to spare.',
  'Send the applications that are left, and your forms for aid.',
  'Prepare for interviews, and keep applying for scholarships.',
  'Enter offers as they arrive, and keep each letter.',
  'Compare net costs as a family. Ask for more aid if you need it.',
  'Reply to your offers, then start on your visa and housing.',
];

const JUNE = 6;

/** The year whose June began the cycle that a day is in. */
export function cycleOf(day: Day): number {
  const year = Number(day.slice(0, 4));
  return Number(day.slice(5, 7)) >= JUNE ? year : year - 1;
}

export interface TimelineMonth {
  /** `YYYY-MM`, which every day in it starts with. */
  prefix: string;
  name: string;
  guidance: string;
}

export function monthsOf(cycle: number): TimelineMonth[] {
  return GUIDANCE.map((guidance, index) => {
    const month = ((JUNE - 1 + index) % 12) + 1;
    const year = month >= JUNE ? cycle : cycle + 1;
    return {
      prefix: `${year}-${String(month).padStart(2, '0')}`,
      name: `${monthName(month)} ${year}`,
      guidance,
    };
  });
}
