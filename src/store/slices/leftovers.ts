import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: string[] = [];

/** The parts that Delete All My Data could not remove, by name. */
export const leftoversSlice = createSlice({
  name: 'leftovers',
  initialState,
  reducers: {
    leftoversChanged: (_parts, { payload }: PayloadAction<string[]>) => payload,
  },
});

export const { leftoversChanged } = leftoversSlice.actions;
