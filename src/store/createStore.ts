import { configureStore, type Store } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import type { Services } from '../types/services';
import { createQueue } from '../utils/createQueue';
import { persistConfig } from './persistence';
import { reducer, type State } from './reducer';
import { reminderListener } from './reminderListener';
import { writeFailed, writeSucceeded } from './slices/storage';
import type { Dispatch, ThunkServices } from './thunk';
import { removePickerCopies } from './thunks/documents';

/** Makes the store and starts reading the saved data into it. */
export function createStore(services: Services): Store<State> & { dispatch: Dispatch } {
  const config = persistConfig(services.storage, {
    onWritten: (): void => void store.dispatch(writeSucceeded()),
    onWriteFailed: (): void => void store.dispatch(writeFailed()),
  });
  const extraArgument: ThunkServices = {
    ...services,
    flushWrites: () => persistor.flush(),
    inTurn: createQueue(),
  };

  const store = configureStore({
    reducer: persistReducer(config, reducer),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument },
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE, FLUSH] },
      }).prepend(reminderListener()),
  });
  const persistor = persistStore(store);
  // The app may have been closed in the middle of a scan or an import.
  store.dispatch(removePickerCopies());
  return store;
}
