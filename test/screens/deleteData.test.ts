import { screen } from '@testing-library/react-native';
import { STORAGE_KEY } from '../../src/store/persistence';
import { fakePhone } from '../fakes/fakePhone';
import { control, launchOn, openSettings, tap } from '../support/drive';
import { deadline, vaultDocument } from '../support/examples';

let phone;

beforeEach(async () => {
  phone = fakePhone({
    deadlines: [deadline()],
    documents: [vaultDocument()],
    settings: { lockEnabled: true },
  });
  Object.assign(phone.reminders, { access: 'granted', delivered: ['An earlier reminder'] });
  phone.vault.files.add('letter.pdf');
  await launchOn(phone);
  phone.pickers.copies.add('file:///cache/old.jpg');
});

async function deleteAll() {
  await openSettings();
  await tap('Delete All My Data');
  await tap('Delete all of this');
  await tap('Delete');
}

test.each([
  ['scheduled reminders', () => phone.reminders.scheduled],
  ['delivered reminders', () => phone.reminders.delivered],
  ['picker copies', () => [...phone.pickers.copies]],
])('removes %s', async (_name, remaining) => {
  expect(remaining()).toHaveLength(1);
  await deleteAll();
  expect(remaining()).toEqual([]);
});

test('leaves nothing in storage', async () => {
  await deleteAll();
  expect(await phone.storage.getItem(STORAGE_KEY)).toBeNull();
});

describe('when the vault cannot be emptied', () => {
  beforeEach(async () => {
    jest.spyOn(phone.vault, 'removeAll').mockRejectedValueOnce(new Error('busy'));
    await deleteAll();
  });

  test('it says which part failed', () => {
    expect(
      screen.getByText('We could not remove the files in your vault. Everything else is gone.'),
    ).toBeVisible();
  });

  test('it can be run again', async () => {
    await tap('Try again');
    expect(phone.vault.files.size).toBe(0);
    expect(control('Accept')).toBeVisible();
  });
});
