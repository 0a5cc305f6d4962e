import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { State } from './reducer';
import type { Dispatch } from './thunk';
import { syncReminders } from './thunks/reminders';

/** Syncs reminders at launch, on return to the app and after each change that affects them. */
export function reminderListener() {
  const listener = createListenerMiddleware<State, Dispatch>();
  listener.startListening({
    predicate: (_action, state, before) =>
      state.storage.status === 'ready' &&
      (before.storage.status !== 'ready' ||
        (before.lock.presence !== 'active' && state.lock.presence === 'active') ||
        before.deadlines !== state.deadlines ||
        before.settings.remindersEnabled !== state.settings.remindersEnabled),
    effect: (_action, { dispatch }) => dispatch(syncReminders()),
  });
  return listener.middleware;
}
