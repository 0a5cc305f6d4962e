import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RateCache } from '../../types/saved';

export const rateCacheSlice = createSlice({
  name: 'rateCache',
  initialState: null as RateCache | null,
  reducers: {
    ratesReceived: (_cache, { payload }: PayloadAction<RateCache>) => payload,
  },
});

export const { ratesReceived } = rateCacheSlice.actions;

interface RatesRequest {
  status: 'idle' | 'loading' | 'failed';
  startedAt: number | null;
}

const NO_REQUEST: RatesRequest = { status: 'idle', startedAt: null };

export const ratesRequestSlice = createSlice({
  name: 'ratesRequest',
  initialState: NO_REQUEST,
  reducers: {
    ratesRequested: (_request, { payload }: PayloadAction<number>): RatesRequest => ({
      status: 'loading',
      startedAt: payload,
    }),
    ratesFailed(request) {
      request.status = 'failed';
    },
  },
  extraReducers: builder => builder.addCase(ratesReceived, () => NO_REQUEST),
});

export const { ratesRequested, ratesFailed } = ratesRequestSlice.actions;
