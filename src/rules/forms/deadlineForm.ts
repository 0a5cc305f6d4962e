import * as z from 'zod';
import type { Day } from '../../types/day';
import { deadlineSchema } from '../../types/saved';
import { requiredPick } from './inputs';

export const DEFAULT_REMINDER_DAYS = 7;

/**
 * A past date is refused only when it is being set, so that an overdue entry can still be edited.
 */
export const deadlineForm = (today: Day, savedDue: Day | undefined) =>
  deadlineSchema.omit({ id: true }).extend({
    title: z.string().trim().min(1, 'Say what is due.'),
    due: requiredPick('Pick the day it is due.').refine(
      due => due >= today || due === savedDue,
      'That day has passed. Pick today or later.',
    ),
  });
