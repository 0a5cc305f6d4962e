import { Button, ConfirmButton, EmptyState, Screen } from '../components/ui';
import { useAppDispatch } from '../hooks/store';
import { deleteEverything } from '../store/thunks/deleteEverything';

export function RecoveryScreen({ onReload }: { onReload(): void }) {
  const dispatch = useAppDispatch();

  async function startOver() {
    const leftovers = await dispatch(deleteEverything());
    if (leftovers.length === 0) onReload();
  }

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
    <Screen footer={footer}>
      <EmptyState
        icon="alert-circle"
        title="We could not open your saved data"
        message="Nothing has been changed or deleted. Try again, or restart the phone and check for an update to Almaway."
      />
    </Screen>
  );
}
