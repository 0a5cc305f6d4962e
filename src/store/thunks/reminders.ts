import { isPlanned } from '../../rules/deadlines/order';
import type { Deadline } from '../../types/saved';
import { selectReminders } from '../selectors/deadlines';
import { clockRead } from '../slices/clock';
import { deadlineSaved } from '../slices/deadlines';
import { remindersSynced } from '../slices/reminders';
import { settingsChanged } from '../slices/settings';
import type { Thunk } from '../thunk';

/** The one step that brings the phone's notifications in line with the deadlines. */
export const syncReminders =
  (): Thunk =>
  (dispatch, getState, { reminders, inTurn }) =>
    inTurn(async () => {
      try {
        const access = await reminders.checkAccess();
        dispatch(clockRead(Date.now()));
        const shouldRing = access === 'granted' && getState().settings.remindersEnabled;
        await reminders.replaceAll(shouldRing ? selectReminders(getState()) : []);
        dispatch(remindersSynced(access));
      } catch {
        dispatch(remindersSynced('failed'));
      }
    });

/** Does whatever stands between the student and their reminders. */
export const turnOnReminders =
  (): Thunk =>
  async (dispatch, getState, { reminders, links }) => {
    dispatch(settingsChanged({ remindersEnabled: true }));
    const { reminderStatus } = getState();
    if (reminderStatus === 'blocked') links.openSettings();
    if (reminderStatus === 'canAsk') await reminders.askForAccess();
    await dispatch(syncReminders());
  };

/** Permission is asked for with the first deadline, when the student can see what it is for. */
export const saveDeadline =
  (deadline: Deadline): Thunk =>
  async (dispatch, getState) => {
    const { deadlines, settings, reminderStatus } = getState();
    dispatch(deadlineSaved(deadline));

    const isFirst = isPlanned(deadline) && !deadlines.some(isPlanned);
    if (isFirst && settings.remindersEnabled && reminderStatus === 'canAsk')
      await dispatch(turnOnReminders());
  };
