import { createSelector } from '@reduxjs/toolkit';
import { byUrgency } from '../../rules/deadlines/order';
import { reminderTimes } from '../../rules/deadlines/reminders';
import type { State } from '../reducer';
import { selectNow } from './clock';

/** Overdue first, then what is still to do, then what is done. */
export const selectDeadlines = createSelector([(state: State) => state.deadlines], byUrgency);

export const selectReminderTimes = createSelector([selectDeadlines, selectNow], reminderTimes);

export const selectCanRemind = ({ settings, reminderStatus }: State) =>
  settings.remindersEnabled && reminderStatus === 'granted';
