import { useState } from 'react';
import { SaveFailureBar } from '../components/shell/SaveFailureBar';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { LeftoversScreen } from '../screens/LeftoversScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { settingsChanged } from '../store/slices/settings';
import { LockGate } from './LockGate';
import { Navigation } from './Navigation';

function DisclaimerGate() {
  const dispatch = useAppDispatch();
  const isAccepted = useAppSelector(state => state.settings.disclaimerAcceptedAt !== null);
  const [wasJustAccepted, setWasJustAccepted] = useState(false);

  function accept() {
    setWasJustAccepted(true);
    dispatch(settingsChanged({ disclaimerAcceptedAt: new Date().toISOString() }));
  }

  return isAccepted ? (
    <Navigation startsWithSetup={wasJustAccepted} />
  ) : (
    <DisclaimerScreen onAccept={accept} />
  );
}

/** What must hold before any screen shows, in order. */
export function Gates({ onReload }: { onReload(): void }) {
  const status = useAppSelector(state => state.storage.status);
  const hasLeftovers = useAppSelector(state => state.leftovers.length > 0);
  if (status === 'loading') return null;
  if (hasLeftovers) return <LeftoversScreen />;
  if (status === 'unreadable') return <RecoveryScreen onReload={onReload} />;
  return (
    <LockGate>
      <DisclaimerGate />
      <SaveFailureBar />
    </LockGate>
  );
}
