import type { PersistConfig, PersistedState } from 'redux-persist';
import { FORMAT_VERSION, savedDataSchema } from '../types/saved';
import type { KeyValueStorage } from '../types/services';
import type { State } from './reducer';

export const STORAGE_KEY = 'almaway';

/** Refuses anything but a whole record of a known format, so that none of it is dropped unseen. */
function checkSavedData(stored: PersistedState): PersistedState {
  if (!stored) return undefined;
  if (stored._persist?.version !== FORMAT_VERSION)
    throw new Error('The saved data has an unknown format');

  // The schema's own error is not passed on, since it could quote what the user typed.
  const checked = savedDataSchema.safeParse(stored);
  if (!checked.success) throw new Error('The saved data does not match its format');
  return { ...checked.data, _persist: stored._persist };
}

interface WriteListener {
  onWritten(): void;
  onWriteFailed(): void;
}

/**
 * Left alone, redux-persist answers a failed or slow read by saving the empty state over the
 * user's data. So it gets no timeout, and no write goes through until a read has succeeded.
 */
export function persistConfig(
  storage: KeyValueStorage,
  listener: WriteListener,
): PersistConfig<State> {
  let hasBeenRead = false;
  return {
    key: STORAGE_KEY,
    keyPrefix: '',
    version: FORMAT_VERSION,
    whitelist: Object.keys(savedDataSchema.shape),
    timeout: 0,
    async migrate(stored) {
      const checked = checkSavedData(stored);
      hasBeenRead = true;
      return checked;
    },
    writeFailHandler: listener.onWriteFailed,
    storage: {
      getItem: (key: string) => storage.getItem(key),
      removeItem: (key: string) => storage.removeItem(key),
      async setItem(key: string, value: string) {
        if (!hasBeenRead) return;
        await storage.setItem(key, value);
        listener.onWritten();
      },
    },
  };
}
