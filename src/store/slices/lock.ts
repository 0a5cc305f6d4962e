import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Presence } from '../../types/services';

const GRACE_MS = 60_000;

/** Tracked whether or not the lock is on; it only takes effect when it is. */
interface LockState {
  isLocked: boolean;
  presence: Presence;
  /** When the app went to the background. */
  leftAt: number | null;
}

const initialState: LockState = { isLocked: true, presence: 'active', leftAt: null };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    // Only the background is timed, because iOS makes the app inactive for its own unlock prompt.
    presenceChanged(lock, { payload }: PayloadAction<{ presence: Presence; at: number }>) {
      lock.presence = payload.presence;
      if (payload.presence === 'background') lock.leftAt ??= payload.at;
      if (payload.presence === 'active' && lock.leftAt !== null) {
        const timeAway = payload.at - lock.leftAt;
        const wasClockSetBack = timeAway < 0;
        if (timeAway >= GRACE_MS || wasClockSetBack) lock.isLocked = true;
        lock.leftAt = null;
      }
    },
    // Android asks for the passcode on a screen of its own. Time spent there is not time away.
    unlocked(lock, { payload: at }: PayloadAction<number>) {
      lock.isLocked = false;
      if (lock.leftAt !== null) lock.leftAt = at;
    },
  },
});

export const { presenceChanged, unlocked } = lockSlice.actions;
