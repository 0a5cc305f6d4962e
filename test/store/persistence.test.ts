import { readFileSync } from 'node:fs';
import { serialise } from '../../dev/memoryStorage';
import { createStore } from '../../src/store/createStore';
import { settingsChanged } from '../../src/store/slices/settings';
import { fakePhone, savedData, storedOn } from '../fakes/fakePhone';
import { offer } from '../support/examples';

beforeEach(() => {
  jest.useFakeTimers();
  // redux-persist logs each failed read.
  jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

async function openWith(stored) {
  const phone = fakePhone(null);
  await phone.storage.setItem('almaway', stored);
  const store = createStore(phone);
  await jest.runAllTimersAsync();
  return { phone, store };
}

test('what format 1 stored opens whole', async () => {
  const { _persist, ...records } = JSON.parse(
    readFileSync(require.resolve('../fixtures/format-1.json'), 'utf8'),
  );
  const slices = Object.entries({ ...records, _persist }).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  const { store } = await openWith(JSON.stringify(Object.fromEntries(slices)));
  expect(store.getState()).toMatchObject(records);
});

test.each([
  ['broken JSON', '{"profile":'],
  ['no format version', '{}'],
  ['a record of the wrong shape', serialise(savedData({ offers: [offer({ years: 'four' })] }))],
  ['a later format', serialise(savedData()).replace('version\\":1', 'version\\":2')],
])('%s is never written over', async (_name, stored) => {
  const { phone, store } = await openWith(stored);
  store.dispatch(settingsChanged({ remindersEnabled: false }));
  await jest.runAllTimersAsync();
  expect(await phone.storage.getItem('almaway')).toBe(stored);
});

test('a slow read is waited for, not replaced with empty data', async () => {
  const phone = fakePhone({ offers: [offer()] });
  const stored = await phone.storage.getItem('almaway');
  jest
    .spyOn(phone.storage, 'getItem')
    .mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 60_000, stored)));

  createStore(phone);
  await jest.runAllTimersAsync();
  expect((await storedOn(phone)).offers.items).toEqual([offer()]);
});
