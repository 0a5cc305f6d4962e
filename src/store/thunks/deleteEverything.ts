import { STORAGE_KEY } from '../persistence';
import { recordsErased } from '../reducer';
import { leftoversChanged } from '../slices/leftovers';
import { writeSucceeded } from '../slices/storage';
import type { Thunk } from '../thunk';

/** Tries every part even if one fails, and resolves to the names of those that did. */
export const deleteEverything = (): Thunk<string[]> => async (dispatch, _getState, services) => {
  const { vault, pickers, reminders, storage, inTurn, flushWrites } = services;

  // The state is emptied first, or the next change would write all of it back.
  async function eraseRecords() {
    dispatch(recordsErased());
    await flushWrites();
    await storage.removeItem(STORAGE_KEY);
    dispatch(writeSucceeded());
  }

  const parts = {
    'the files in your vault': () => vault.removeAll(),
    'temporary copies of pictures and files': () => pickers.removeCopies(),
    'scheduled reminders': () => inTurn(() => reminders.replaceAll([])),
    'reminders already shown': () => reminders.clearDelivered(),
    'your saved records': eraseRecords,
  };

  const leftovers: string[] = [];
  for (const [name, remove] of Object.entries(parts)) {
    await remove().catch(() => leftovers.push(name));
  }
  dispatch(leftoversChanged(leftovers));
  return leftovers;
};
