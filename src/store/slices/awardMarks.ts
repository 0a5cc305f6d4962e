import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AwardMark, SavedData } from '../../types/saved';

const initialState: SavedData['awardMarks'] = {};

export const awardMarksSlice = createSlice({
  name: 'awardMarks',
  initialState,
  reducers: {
    awardMarked(marks, { payload }: PayloadAction<{ id: string; mark: AwardMark | null }>) {
      if (payload.mark) marks[payload.id] = payload.mark;
      else delete marks[payload.id];
    },
  },
});

export const { awardMarked } = awardMarksSlice.actions;
