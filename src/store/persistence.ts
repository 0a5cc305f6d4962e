import type { PersistConfig, PersistedState } from 'redux-persist';
import { FORMAT_VERSION, savedDataSchema } from '../types/saved';
import type { KeyValueStorage } from '../types/services';
import type { State } from './reducer';

export const STORAGE_KEY = 'almaway';

/** Rejects anything but a whole record of a known format, so that none of it is dropped unseen. */
async function checkSavedData(stored: PersistedState): Promise<PersistedState> {
  if (!stored) return undefined;
  if (stored._persist?.version !== FORMAT_VERSION)
    throw new Error('The saved data has an unknown format');

  // The schema's own error is not passed on, since it could quote what the user typed.
  const checked = savedDataSchema.safeParse(stored);
  if (!checked.success) throw new Error('The saved data does not match its format');
  return { ...checked.data, _persist: stored._persist };
}

interface WriteGuard {
  canWrite(): boolean;
  onWritten(): void;
  onWriteFailed(): void;
}

/**
 * Left alone, redux-persist answers a failed or slow read by saving the empty state over the
 * user's data. So it gets no timeout, and no write goes through until a read has succeeded.
 */
export function persistConfig(storage: KeyValueStorage, guard: WriteGuard): PersistConfig<State> {
  return {
    key: STORAGE_KEY,
    keyPrefix: '',
    version: FORMAT_VERSION,
    whitelist: Object.keys(savedDataSchema.shape),
    timeout: 0,
    migrate: checkSavedData,
    writeFailHandler: guard.onWriteFailed,
    storage: {
      getItem: (key: string) => storage.getItem(key),
      removeItem: (key: string) => storage.removeItem(key),
      async setItem(key: string, value: string) {
        if (!guard.canWrite()) return;
        await storage.setItem(key, value);
        guard.onWritten();
      },
    },
  };
}
