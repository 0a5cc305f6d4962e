import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VaultDocument } from '../../types/saved';
import { upsert } from './upsert';

const initialState: VaultDocument[] = [];

export const documentsSlice = createSlice({
  name: 'documents',
  initialState,
  reducers: {
    documentSaved: (documents, { payload }: PayloadAction<VaultDocument>) =>
      upsert(documents, payload),
    documentDeleted: (documents, { payload }: PayloadAction<string>) =>
      documents.filter(({ id }) => id !== payload),
  },
});

export const { documentSaved, documentDeleted } = documentsSlice.actions;
