import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedData } from '../../types/saved';

type Settings = SavedData['settings'];

const initialState: Settings = {
  lockEnabled: false,
  remindersEnabled: true,
  disclaimerAcceptedAt: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
    /** redux-persist writes everything whenever one saved slice is a new object. */
    saveRetried: settings => ({ ...settings }),
  },
});

export const { settingsChanged, saveRetried } = settingsSlice.actions;
