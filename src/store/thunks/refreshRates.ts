import { millisecondsInHour } from 'date-fns/constants';
import type { State } from '../reducer';
import { ratesFailed, ratesReceived, ratesRequested } from '../slices/rates';
import type { Thunk } from '../thunk';

/** One base for everyone, cross-converted on the phone, so a new display currency works offline. */
const BASE = 'USD';

function askedWithinTheHour({ ratesRequest, rateCache }: State, now: number): boolean {
  const askedAt = ratesRequest.startedAt ?? (rateCache && Date.parse(rateCache.fetchedAt));
  return askedAt !== null && askedAt <= now && now - askedAt < millisecondsInHour;
}

/** Asks for rates now. A failure leaves the cache as it was. */
export const fetchRates = (): Thunk => async (dispatch, getState, services) => {
  dispatch(ratesRequested(Date.now()));
  const request = getState().ratesRequest;
  const reply = await services.rates.fetchRates(BASE).catch(() => null);

  // Delete All My Data forgets the request, and its reply must not bring rates back.
  if (getState().ratesRequest !== request) return;
  dispatch(
    reply ? ratesReceived({ ...reply, fetchedAt: new Date().toISOString() }) : ratesFailed(),
  );
};

/** Asks for rates at most once an hour. */
export const refreshRates = (): Thunk => async (dispatch, getState) => {
  if (!askedWithinTheHour(getState(), Date.now())) await dispatch(fetchRates());
};
