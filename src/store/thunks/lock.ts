import { unlocked } from '../slices/lock';
import { settingsChanged } from '../slices/settings';
import type { Thunk } from '../thunk';

/** Resolves to whether the check itself failed, as opposed to passing or being cancelled. */
export const unlock =
  (): Thunk<boolean> =>
  async (dispatch, _getState, { biometrics }) => {
    const outcome = await biometrics.authenticate();
    if (outcome === 'passed') dispatch(unlocked(Date.now()));
    return outcome === 'failed';
  };

/** Checks first, so that nobody locks the app with a face or finger that is not theirs. */
export const turnOnLock =
  (): Thunk =>
  async (dispatch, _getState, { biometrics }) => {
    if ((await biometrics.authenticate()) !== 'passed') return;
    dispatch(unlocked(Date.now()));
    dispatch(settingsChanged({ lockEnabled: true }));
  };
