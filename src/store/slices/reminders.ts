import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReminderAccess } from '../../types/services';

/** How the last attempt to schedule reminders went. */
export type ReminderStatus = ReminderAccess | 'failed' | 'unchecked';

export const reminderStatusSlice = createSlice({
  name: 'reminderStatus',
  initialState: 'unchecked' as ReminderStatus,
  reducers: {
    remindersSynced: (_status, { payload }: PayloadAction<ReminderStatus>) => payload,
  },
});

export const { remindersSynced } = reminderStatusSlice.actions;
