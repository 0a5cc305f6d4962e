import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Offer, SavedData } from '../../types/saved';
import { documentDeleted } from './documents';
import { upsert } from './upsert';

const initialState: SavedData['offers'] = { items: [], chosenId: null };

export const offersSlice = createSlice({
  name: 'offers',
  initialState,
  reducers: {
    offerSaved: (offers, { payload }: PayloadAction<Offer>) => upsert(offers.items, payload),
    offerDeleted(offers, { payload: id }: PayloadAction<string>) {
      offers.items = offers.items.filter(offer => offer.id !== id);
      if (offers.chosenId === id) offers.chosenId = null;
    },
    /** Null takes the choice back. */
    offerChosen(offers, { payload: id }: PayloadAction<string | null>) {
      offers.chosenId = id;
    },
  },
  extraReducers: builder =>
    builder.addCase(documentDeleted, (offers, { payload: documentId }) => {
      for (const offer of offers.items) {
        if (offer.documentId === documentId) offer.documentId = null;
      }
    }),
});

export const { offerSaved, offerDeleted, offerChosen } = offersSlice.actions;
