import type { State } from '../reducer';

export const selectIsLocked = ({ settings, lock }: State) => settings.lockEnabled && lock.isLocked;

/** Locked, or out of the foreground, where the app switcher would show what is on screen. */
export const selectIsConcealed = ({ settings, lock }: State) =>
  settings.lockEnabled && (lock.isLocked || lock.presence !== 'active');
