import { createSlice } from '@reduxjs/toolkit';
import type { SavedData } from '../../types/saved';

const initialState: SavedData['progress'] = { hasOpenedUniversity: false };

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    universityOpened(progress) {
      progress.hasOpenedUniversity = true;
    },
  },
});

export const { universityOpened } = progressSlice.actions;
