import { createStore } from '../../src/store/createStore';
import { recordsErased } from '../../src/store/reducer';
import { refreshRates } from '../../src/store/thunks/refreshRates';
import { fakePhone } from '../fakes/fakePhone';
import { RATES } from '../support/examples';

let phone;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = fakePhone({ profile: { displayCurrency: 'INR' } });
  store = createStore(phone);
  await jest.runAllTimersAsync();
});

function refreshAfter(minutes) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
  return store.dispatch(refreshRates());
}

test('asks for base USD whatever the display currency', async () => {
  await refreshAfter(0);
  expect(phone.rates.fetchRates.mock.calls).toEqual([['USD']]);
});

test.each([
  [59, 1],
  [60, 2],
  [-5, 2],
])('opening again %d minutes later makes %d requests in all', async (minutes, requests) => {
  await refreshAfter(0);
  await refreshAfter(minutes);
  expect(phone.rates.fetchRates).toHaveBeenCalledTimes(requests);
});

test('a failed request also counts towards the hour', async () => {
  phone.rates.goOffline();
  await refreshAfter(0);
  await refreshAfter(1);
  expect(phone.rates.fetchRates).toHaveBeenCalledTimes(1);
});

test('a failure never replaces a good cache', async () => {
  await refreshAfter(0);
  phone.rates.goOffline();
  await refreshAfter(60);
  expect(store.getState().rateCache).toMatchObject(RATES);
});

test('a reply that arrives after the records are erased is dropped', async () => {
  const arrive = phone.rates.holdReply();
  const refresh = refreshAfter(0);
  store.dispatch(recordsErased());
  arrive();
  await refresh;
  expect(store.getState().rateCache).toBeNull();
});
