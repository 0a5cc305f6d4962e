import { screen } from '@testing-library/react-native';
import { STORAGE_KEY } from '../../src/store/persistence';
import { fakePhone, storedOn } from '../fakes/fakePhone';
import { control, launch, launchOn, openTab, openUniversity, restart, tap } from '../support/drive';
import { offer } from '../support/examples';

async function shortlistClark() {
  await openUniversity('Clark University');
  await tap('Add to shortlist');
}

async function launchCorrupt() {
  const phone = fakePhone();
  await phone.storage.setItem(STORAGE_KEY, '{"profile":');
  return launchOn(phone);
}

test('a change survives a restart', async () => {
  const phone = await launch();
  await shortlistClark();
  await restart(phone);
  await openTab('Shortlist');
  expect(control('Clark University')).toBeVisible();
});

test('Try again opens the data after a read that failed once', async () => {
  const phone = fakePhone({ offers: [offer()] });
  jest.spyOn(phone.storage, 'getItem').mockRejectedValueOnce(new Error('busy'));
  await launchOn(phone);

  await tap('Try again');
  await openTab('Offers');
  expect(control('North College')).toBeVisible();
});

describe('with corrupt data', () => {
  beforeEach(() => jest.spyOn(console, 'log').mockImplementation());

  test('Start over deletes nothing until it is confirmed', async () => {
    const phone = await launchCorrupt();
    await tap('Start over');
    await tap('Cancel');
    expect(await phone.storage.getItem(STORAGE_KEY)).toBe('{"profile":');
  });

  test('Start over, once confirmed, leads to the disclaimer', async () => {
    await launchCorrupt();
    await tap('Start over');
    await tap('Delete');
    expect(control('Accept')).toBeVisible();
  });
});

describe('after a failed write', () => {
  let phone;

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation();
    phone = await launch({ progress: { hasOpenedUniversity: true } });
    jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await shortlistClark();
  });

  test('the student is told', () => {
    expect(screen.getByText(/Your latest changes are not saved/)).toBeVisible();
  });

  test('Save again stores the change and clears the warning', async () => {
    await tap('Save again');
    expect((await storedOn(phone)).shortlist).toHaveLength(1);
    expect(screen.queryByText(/not saved/)).toBeNull();
  });
});
