import { frankfurterAt } from '../../server/upstream';
import { listen, replyingWith } from '../support/loopback';

const row = (quote, rate, date = '2027-01-06') => ({ date, base: 'USD', quote, rate });
const read = async (body, status) => frankfurterAt((await replyingWith(body, status)).url)();

test('asks for rates against the dollar under the configured address', async () => {
  let path;
  const { url } = await listen((request, response) => {
    path = request.url;
    response.end(JSON.stringify([row('GBP', 0.8)]));
  });
  await frankfurterAt(`${url}/v2/`)();
  expect(path).toBe('/v2/rates?base=USD');
});

test('turns the rows into one table', async () => {
  expect((await read([row('GBP', 0.8), row('INR', 80)])).rates).toEqual({ GBP: 0.8, INR: 80 });
});

test('reports the oldest date among the destinations’ currencies', async () => {
  const rows = [
    row('GBP', 0.8, '2027-01-07'),
    row('JPY', 150, '2027-01-05'),
    row('AFN', 65, '2026-12-28'),
  ];
  expect((await read(rows)).date).toBe('2027-01-05');
});

test.each([
  ['an empty array', [], 200],
  ['a rate of zero', [row('GBP', 0)], 200],
  ['a web page', '<html>', 200],
  ['an error', { status: 503, message: 'busy' }, 503],
])('%s is a failure', async (_name, body, status) => {
  await expect(read(body, status)).rejects.toBeDefined();
});

test('gives up on a silent upstream', async () => {
  const { url } = await listen(() => {});
  await expect(frankfurterAt(url, 50)()).rejects.toMatchObject({ name: 'TimeoutError' });
});
