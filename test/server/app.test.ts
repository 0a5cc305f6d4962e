import { createRatesApp } from '../../server/app';
import { RATES } from '../support/examples';

const MINUTE = 60_000;
let upstream;
let app;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  upstream = jest.fn().mockResolvedValue(RATES);
  app = createRatesApp(upstream, () => {});
});

const get = (base = 'USD') => app.request(`/rates?base=${base}`);
const body = async base => (await get(base)).json();

test('answers with the base, the date and the rates', async () => {
  expect(await body('USD')).toEqual(RATES);
});

test.each(['GBP', 'gbp', '%20GBP'])('cross-converts for the base "%s"', async base => {
  expect(await body(base)).toMatchObject({ base: 'GBP', rates: { GBP: 1, USD: 1.25, INR: 100 } });
});

test.each(['', 'dollars', 'ZZZ'])('answers 400 for the base "%s"', async base => {
  expect((await get(base)).status).toBe(400);
});

test('lets a CDN keep a good answer for an hour', async () => {
  expect((await get()).headers.get('Cache-Control')).toMatch('public, max-age=3600');
});

test('concurrent requests for any bases share one upstream call', async () => {
  await Promise.all(['USD', 'GBP', 'CAD'].map(base => get(base)));
  expect(upstream).toHaveBeenCalledTimes(1);
});

test.each([
  [59, 1],
  [60, 2],
])('after %d minutes it has asked upstream %d times', async (minutes, calls) => {
  await get();
  jest.advanceTimersByTime(minutes * MINUTE);
  await get();
  expect(upstream).toHaveBeenCalledTimes(calls);
});

test('serves the last good rates while upstream is down', async () => {
  await get();
  upstream.mockRejectedValue(new Error('down'));
  jest.advanceTimersByTime(60 * MINUTE);
  expect(await body()).toEqual(RATES);
});

test('answers 503 when it has never had rates', async () => {
  upstream.mockRejectedValue(new Error('down'));
  expect((await get()).status).toBe(503);
});

test('does not hammer an upstream that is down', async () => {
  upstream.mockRejectedValue(new Error('down'));
  await get();
  await get();
  expect(upstream).toHaveBeenCalledTimes(1);
});
