import type { Day } from '../../types/day';
import type { Deadline } from '../../types/saved';
import { countOf } from '../../utils/words';
import { daysFrom } from '../days';

export const isPlanned = ({ status }: Deadline): boolean => status === 'planned';

export const isOverdue = (deadline: Deadline, today: Day): boolean =>
  isPlanned(deadline) && deadline.due < today;

export const byDueDay = (a: { due: Day }, b: { due: Day }): number =>
  Number(a.due > b.due) - Number(a.due < b.due);

/** Planned deadlines by date, which puts the overdue first, and then the rest by date. */
export const byUrgency = (deadlines: Deadline[]): Deadline[] =>
  [...deadlines].sort((a, b) => Number(isPlanned(b)) - Number(isPlanned(a)) || byDueDay(a, b));

export function isDueWithin({ due }: Deadline, days: number, today: Day): boolean {
  return due >= today && daysFrom(today, due) <= days;
}

/** "Today", "In 6 days" or "2 days overdue". */
export function countdownTo(due: Day, today: Day): string {
  const days = daysFrom(today, due);
  if (days < 0) return `${countOf(-days, 'day')} overdue`;
  if (days === 0) return 'Today';
  return days === 1 ? 'Tomorrow' : `In ${days} days`;
}
