import { createSelector } from '@reduxjs/toolkit';
import { findUniversity } from '../../data/universities';
import { formatDay } from '../../rules/days';
import { byUrgency } from '../../rules/deadlines/order';
import { reminderTimes } from '../../rules/deadlines/reminders';
import type { Reminder } from '../../types/services';
import { dotted } from '../../utils/words';
import type { State } from '../reducer';
import { selectNow } from './clock';

/** Overdue first, then what is still to do, then what is done. */
export const selectDeadlines = createSelector([(state: State) => state.deadlines], byUrgency);

export const selectReminderTimes = createSelector([selectDeadlines, selectNow], reminderTimes);

export const selectCanRemind = ({ settings, reminderStatus }: State) =>
  settings.remindersEnabled && reminderStatus === 'granted';

export function selectReminders(state: State): Reminder[] {
  const times = selectReminderTimes(state);
  return state.deadlines.flatMap(({ id, title, due, universityId }) => {
    const at = times.get(id);
    return at
      ? {
          deadlineId: id,
          at,
          title,
          body: dotted(`Due ${formatDay(due)}`, findUniversity(universityId)?.name),
        }
      : [];
  });
}
