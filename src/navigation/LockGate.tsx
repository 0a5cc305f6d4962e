import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../components/shell/Cover';
import { useServices } from '../context/services';
import { useAppSelector } from '../hooks/store';
import { LockScreen } from '../screens/LockScreen';
import { selectIsConcealed, selectIsLocked } from '../store/selectors/lock';

/**
 * Hides the app from sight, touch and screen readers but keeps it mounted, so a half-filled form
 * survives.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { hideFromAppSwitcher, crashReporter } = useServices();
  const isLockOn = useAppSelector(state => state.settings.lockEnabled);
  const isLocked = useAppSelector(selectIsLocked);
  const isConcealed = useAppSelector(selectIsConcealed);

  useEffect(() => {
    hideFromAppSwitcher(isLockOn).catch(crashReporter.record);
  }, [crashReporter, hideFromAppSwitcher, isLockOn]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isConcealed}
        style={[styles.app, isConcealed && styles.concealed]}>
        {children}
      </View>
      {isConcealed && (
        <View style={StyleSheet.absoluteFill}>{isLocked ? <LockScreen /> : <Cover />}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  concealed: { opacity: 0, pointerEvents: 'none' },
});
