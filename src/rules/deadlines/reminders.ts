import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import type { Day } from '../../types/day';
import type { Deadline } from '../../types/saved';
import { dayOf, startOf } from '../days';

const REMINDER_HOUR = 9;

/** iOS keeps only 64 scheduled notifications for an app. */
export const MOST_REMINDERS = 60;

/** Counted in calendar days, so that it is 09:00 on both sides of a clock change. */
const morningOf = (day: Day, daysLater = 0): Date =>
  setHours(addDays(startOf(day), daysLater), REMINDER_HOUR);

/**
 * When each planned deadline's reminder is due, by deadline id, soonest first. If the lead time
 * has passed it is the next 09:00, and if that is after the due day there is none.
 */
export function reminderTimes(deadlines: Deadline[], now: Date): Map<string, Date> {
  const today = dayOf(now);
  const nextMorning = morningOf(today, morningOf(today) > now ? 0 : 1);
  const firstDay = dayOf(nextMorning);

  const times = deadlines
    .filter(({ status, due }) => status === 'planned' && due >= firstDay)
    .map(({ id, due, reminderDays }): [string, Date] => {
      const asAsked = morningOf(due, -reminderDays);
      return [id, asAsked > now ? asAsked : nextMorning];
    });
  return new Map(times.sort(([, a], [, b]) => a.getTime() - b.getTime()).slice(0, MOST_REMINDERS));
}
