import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '../../types/saved';

export const EMPTY_PROFILE: Profile = {
  nationality: null,
  residence: null,
  usTuition: 'out',
  usState: null,
  gradingSystem: null,
  grades: [],
  gradeStatus: 'predicted',
  ielts: null,
  toefl: null,
  toeflBand: null,
  yearlyBudget: null,
  displayCurrency: null,
};

export const profileSlice = createSlice({
  name: 'profile',
  initialState: EMPTY_PROFILE,
  reducers: {
    profileChanged: (profile, { payload }: PayloadAction<Partial<Profile>>) => ({
      ...profile,
      ...payload,
    }),
  },
});

export const { profileChanged } = profileSlice.actions;
