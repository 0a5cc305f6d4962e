import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

interface StorageState {
  status: 'loading' | 'ready' | 'unreadable';
  lastWriteFailed: boolean;
}

const initialState: StorageState = { status: 'loading', lastWriteFailed: false };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    writeFailed(storage) {
      storage.lastWriteFailed = true;
    },
    writeSucceeded(storage) {
      storage.lastWriteFailed = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(REHYDRATE, (storage, action) => {
      storage.status = 'err' in action && action.err ? 'unreadable' : 'ready';
    }),
});

export const { writeFailed, writeSucceeded } = storageSlice.actions;
