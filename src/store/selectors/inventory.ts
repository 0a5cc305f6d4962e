import { hasEnteredAnything } from '../../rules/path';
import type { State } from '../reducer';
import { selectCanRemind, selectReminderTimes } from './deadlines';

/** How many of each kind of thing the app holds about the student. */
export const selectInventory = (state: State): Record<string, number> => ({
  Profile: hasEnteredAnything(state.profile) ? 1 : 0,
  'Shortlisted universities': state.shortlist.length,
  Deadlines: state.deadlines.length,
  'Scheduled reminders': selectCanRemind(state) ? selectReminderTimes(state).size : 0,
  Offers: state.offers.items.length,
  Documents: state.documents.length,
  'Scholarship marks': Object.keys(state.awardMarks).length,
  'Saved sets of exchange rates': state.rateCache ? 1 : 0,
});
