import { getRequestListener } from '@hono/node-server';
import { createRatesApp } from '../../server/app';
import { createRatesClient } from '../../src/api/ratesClient';
import { RATES } from '../support/examples';
import { listen, replyingWith } from '../support/loopback';

const serveRates = upstream => listen(getRequestListener(createRatesApp(upstream, () => {}).fetch));
const fetchFrom = ({ url }, timeout) => createRatesClient(url, timeout).fetchRates('USD');

test('reads the real server', async () => {
  expect(await fetchFrom(await serveRates(async () => RATES))).toEqual(RATES);
});

test('gives up on a slow server', async () => {
  const server = await serveRates(() => new Promise(() => {}));
  await expect(fetchFrom(server, 50)).rejects.toThrow('timeout');
});

test('fails when the server refuses', async () => {
  const server = await serveRates(() => Promise.reject(new Error('down')));
  await expect(fetchFrom(server)).rejects.toThrow('503');
});

test('fails when the server has stopped', async () => {
  const server = await serveRates(async () => RATES);
  server.close();
  await expect(fetchFrom(server)).rejects.toThrow('ECONNREFUSED');
});

test('fails when the server sends a malformed table', async () => {
  const server = await serveRates(async () => ({ ...RATES, date: 'yesterday' }));
  await expect(fetchFrom(server)).rejects.toThrow('date');
});

test.each([
  ['a Wi-Fi sign-in page', '<html>Sign in</html>'],
  ['no rates', { ...RATES, rates: {} }],
  ['a negative rate', { ...RATES, rates: { GBP: -1 } }],
  ['another base', { ...RATES, base: 'EUR' }],
])('a 200 holding %s is a failure', async (_name, body) => {
  await expect(fetchFrom(await replyingWith(body))).rejects.toMatchObject({ name: 'ZodError' });
});
