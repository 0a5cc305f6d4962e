import { STORAGE_KEY } from '../src/store/persistence';
import { FORMAT_VERSION, type SavedData } from '../src/types/saved';
import type { KeyValueStorage } from '../src/types/services';

/** The text that redux-persist stores for some data. */
export function serialise(data: SavedData): string {
  const slices = Object.entries({
    ...data,
    _persist: { version: FORMAT_VERSION, rehydrated: true },
  });
  return JSON.stringify(
    Object.fromEntries(slices.map(([name, slice]) => [name, JSON.stringify(slice)])),
  );
}

/** Storage that lasts until the app reloads, optionally with something already saved. */
export function memoryStorage(data?: SavedData): KeyValueStorage {
  const items = new Map<string, string>(data ? [[STORAGE_KEY, serialise(data)]] : []);
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}
