import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { awardMarksSlice } from './slices/awardMarks';
import { clockSlice } from './slices/clock';
import { deadlinesSlice } from './slices/deadlines';
import { documentsSlice } from './slices/documents';
import { leftoversSlice } from './slices/leftovers';
import { lockSlice } from './slices/lock';
import { offersSlice } from './slices/offers';
import { profileSlice } from './slices/profile';
import { progressSlice } from './slices/progress';
import { rateCacheSlice, ratesRequestSlice } from './slices/rates';
import { reminderStatusSlice } from './slices/reminders';
import { settingsSlice } from './slices/settings';
import { shortlistSlice } from './slices/shortlist';
import { storageSlice } from './slices/storage';

const slices = combineSlices(
  // Saved on the phone.
  profileSlice,
  shortlistSlice,
  deadlinesSlice,
  offersSlice,
  documentsSlice,
  awardMarksSlice,
  rateCacheSlice,
  progressSlice,
  settingsSlice,
  // Held only while the app runs.
  storageSlice,
  ratesRequestSlice,
  reminderStatusSlice,
  lockSlice,
  clockSlice,
  leftoversSlice,
);

export type State = ReturnType<typeof slices>;

export const recordsErased = createAction('recordsErased');

export function reducer(state: State | undefined, action: UnknownAction): State {
  return slices(recordsErased.match(action) ? { storage: state?.storage } : state, action);
}
