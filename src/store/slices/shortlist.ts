import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ShortlistItem } from '../../types/saved';

const initialState: ShortlistItem[] = [];

export const shortlistSlice = createSlice({
  name: 'shortlist',
  initialState,
  reducers: {
    /** The list stays in the order added, so Undo puts an item back where it was. */
    shortlisted(items, { payload }: PayloadAction<ShortlistItem>) {
      if (items.some(item => item.universityId === payload.universityId)) return;
      items.push(payload);
      items.sort((a, b) => Date.parse(a.addedAt) - Date.parse(b.addedAt));
    },
    unshortlisted: (items, { payload: id }: PayloadAction<string>) =>
      items.filter(item => item.universityId !== id),
  },
});

export const { shortlisted, unshortlisted } = shortlistSlice.actions;
