import { useState } from 'react';
import { SaveFailureBar } from '../components/shell/SaveFailureBar';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { settingsChanged } from '../store/slices/settings';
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
  if (status === 'loading') return null;
  if (status === 'unreadable') return <RecoveryScreen onReload={onReload} />;
  return (
    <>
      <DisclaimerGate />
      <SaveFailureBar />
    </>
  );
}
