import { memoryStorage } from '../../dev/memoryStorage';
import { STORAGE_KEY } from '../../src/store/persistence';
import { reducer } from '../../src/store/reducer';
import { savedDataSchema } from '../../src/types/saved';
import { fakeFiles } from './fakeFiles';
import { fakeRates } from './fakeRates';
import { fakeReminders } from './fakeReminders';

export const NOTHING_SAVED = savedDataSchema.parse(reducer(undefined, { type: 'start' }));

/** What a student who has accepted the disclaimer has saved, with the given parts filled in. */
export const savedData = ({ profile, settings, offers = [], chosenId = null, ...rest } = {}) => ({
  ...NOTHING_SAVED,
  profile: { ...NOTHING_SAVED.profile, ...profile },
  settings: {
    ...NOTHING_SAVED.settings,
    disclaimerAcceptedAt: '2027-01-01T12:00:00.000Z',
    ...settings,
  },
  offers: { items: offers, chosenId },
  ...rest,
});

function fakeLifecycle() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    become: presence => listeners.forEach(listener => listener(presence)),
  };
}

/** Every service, faked. Pass what is already saved, or null for a fresh install. */
export function fakePhone(saved = {}) {
  let lastId = 0;
  return {
    storage: memoryStorage(saved ? savedData(saved) : undefined),
    rates: fakeRates(),
    links: { openPage: jest.fn(), openSettings: jest.fn() },
    lifecycle: fakeLifecycle(),
    reminders: fakeReminders(),
    ...fakeFiles(),
    biometrics: {
      checkEnrolment: jest.fn().mockResolvedValue('biometric'),
      authenticate: jest.fn().mockResolvedValue('passed'),
    },
    crashReporter: { record: jest.fn() },
    hideFromAppSwitcher: jest.fn().mockResolvedValue(),
    newId: () => `id-${++lastId}`,
  };
}

/** What is in the phone's storage now. */
export async function storedOn(phone) {
  const { _persist, ...slices } = JSON.parse(await phone.storage.getItem(STORAGE_KEY));
  return Object.fromEntries(Object.entries(slices).map(([name, json]) => [name, JSON.parse(json)]));
}
