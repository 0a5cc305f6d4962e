import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The time as screens know it: renewed on the hour, on return and whenever reminders are set. */
export const clockSlice = createSlice({
  name: 'now',
  initialState: () => Date.now(),
  reducers: {
    clockRead: (_now, { payload }: PayloadAction<number>) => payload,
  },
});

export const { clockRead } = clockSlice.actions;
