import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Cover } from '../components/shell/Cover';
import { Button, Heading, Notice, Text } from '../components/ui';
import { useAppDispatch } from '../hooks/store';
import { useEnrolment } from '../hooks/useEnrolment';
import { settingsChanged } from '../store/slices/settings';
import { unlock } from '../store/thunks/lock';

export function LockScreen() {
  const dispatch = useAppDispatch();
  const enrolment = useEnrolment();
  const [hasFailed, setHasFailed] = useState(false);
  const prompt = useCallback(() => dispatch(unlock()).then(setHasFailed), [dispatch]);

  useEffect(() => {
    Keyboard.dismiss();
    prompt();
    // Android's back button would otherwise work the hidden screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [prompt]);

  return (
    <Cover>
      <Heading preset="title" align="center">
        Almaway is locked
      </Heading>
      {enrolment === 'none' ? (
        <>
          <Text ink="muted" align="center">
            This phone no longer has a passcode, so it cannot check who you are. Set one in its
            settings, or turn the lock off.
          </Text>
          <Button
            label="Turn the lock off"
            onPress={() => dispatch(settingsChanged({ lockEnabled: false }))}
          />
        </>
      ) : (
        <>
          <Text ink="muted" align="center">
            Use your face, fingerprint or passcode.
          </Text>
          {hasFailed && (
            <Notice>
              That did not work. Try again, or wait a moment if the phone has paused unlocking.
            </Notice>
          )}
          <Button icon="lock-open" label="Unlock" onPress={prompt} />
        </>
      )}
    </Cover>
  );
}
