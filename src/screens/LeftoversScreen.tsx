import { Button, EmptyState, Screen } from '../components/ui';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { leftoversChanged } from '../store/slices/leftovers';
import { deleteEverything } from '../store/thunks/deleteEverything';
import { listOf } from '../utils/words';

export function LeftoversScreen() {
  const dispatch = useAppDispatch();
  const leftovers = useAppSelector(state => state.leftovers);
  const footer = (
    <>
      <Button label="Try again" onPress={() => dispatch(deleteEverything())} />
      <Button
        kind="secondary"
        label="Leave it for now"
        onPress={() => dispatch(leftoversChanged([]))}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="alert-circle"
        title="Not everything was deleted"
        message={`We could not remove ${listOf(leftovers)}. Everything else is gone.`}
      />
    </Screen>
  );
}
