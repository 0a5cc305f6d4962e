import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Deadline } from '../../types/saved';
import { upsert } from './upsert';

const initialState: Deadline[] = [];

export const deadlinesSlice = createSlice({
  name: 'deadlines',
  initialState,
  reducers: {
    deadlineSaved: (deadlines, { payload }: PayloadAction<Deadline>) => upsert(deadlines, payload),
    deadlineDeleted: (deadlines, { payload }: PayloadAction<string>) =>
      deadlines.filter(({ id }) => id !== payload),
  },
});

export const { deadlineSaved, deadlineDeleted } = deadlinesSlice.actions;
