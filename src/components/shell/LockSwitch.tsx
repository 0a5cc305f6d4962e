import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useEnrolment } from '../../hooks/useEnrolment';
import { settingsChanged } from '../../store/slices/settings';
import { turnOnLock } from '../../store/thunks/lock';
import { SwitchRow } from '../ui';

export function LockSwitch() {
  const dispatch = useAppDispatch();
  const enrolment = useEnrolment();
  const isOn = useAppSelector(state => state.settings.lockEnabled);
  const isUnavailable = !isOn && enrolment !== null && enrolment !== 'biometric';
  return (
    <SwitchRow
      title="Biometric lock"
      description={
        isUnavailable
          ? 'This phone has no face or fingerprint set up for Almaway. Add one in its settings to use the lock.'
          : 'Ask for your face, fingerprint or passcode at launch and after a minute away.'
      }
      isOn={isOn}
      disabled={isUnavailable}
      onChange={wantsOn =>
        wantsOn ? dispatch(turnOnLock()) : dispatch(settingsChanged({ lockEnabled: false }))
      }
    />
  );
}
