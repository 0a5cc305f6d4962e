import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The time as screens know it: renewed on return to the app, on the hour and when a deadline is saved. */
export const clockSlice = createSlice({
  name: 'now',
  initialState: () => Date.now(),
  reducers: {
    clockRead: (_now, { payload }: PayloadAction<number>) => payload,
  },
});

export const { clockRead } = clockSlice.actions;
