import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Day } from '../types/day';

/** The calendar day of an instant, where the phone is. */
export const dayOf = (instant: Date): Day => format(instant, 'yyyy-MM-dd');

/** Local midnight at the start of a day. `new Date(day)` would be midnight in UTC. */
export const startOf = (day: Day): Date => parseISO(day);

export const daysFrom = (from: Day, to: Day): number =>
  differenceInCalendarDays(startOf(to), startOf(from));

/** "16 Oct 2026". */
export const formatDay = (day: Day): string => format(startOf(day), 'd MMM yyyy');

/** "Wed 13 Jan", with the year when it is not today's. */
export function formatWeekday(day: Day, today: Day): string {
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return format(startOf(day), isThisYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** 1 is January. */
export const monthName = (month: number): string => format(new Date(2000, month - 1), 'MMMM');
