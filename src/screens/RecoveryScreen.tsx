import { useState } from 'react';
import { Button, ConfirmButton, EmptyState, Notice, Screen } from '../components/ui';
import { useServices } from '../context/services';
import { STORAGE_KEY } from '../store/persistence';

export function RecoveryScreen({ onReload }: { onReload(): void }) {
  const { storage } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const startOver = () => storage.removeItem(STORAGE_KEY).then(onReload, () => setHasFailed(true));

  const footer = (
    <>
      <Button label="Try again" onPress={onReload} />
      <ConfirmButton
        label="Start over"
        question="Delete what is saved?"
        consequence="Your profile, shortlist, deadlines, offers and documents will be gone for good."
        onConfirm={startOver}
      />
    </>
  );

  return (
    <Screen hasWash footer={footer}>
      <EmptyState
        icon="alert-circle"
        title="We could not open your saved data"
        message="Nothing has been changed or deleted. Try again, or restart the phone and check for an update to Almaway."
      />
      {hasFailed && (
        <Notice>The saved data could not be deleted. Restart the phone and try again.</Notice>
      )}
    </Screen>
  );
}
