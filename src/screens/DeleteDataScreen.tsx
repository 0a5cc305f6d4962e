import { shallowEqual } from 'react-redux';
import { BackHeader, ConfirmButton, Meta, Row, RowCard, Screen, Section } from '../components/ui';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { selectInventory } from '../store/selectors/inventory';
import { deleteEverything } from '../store/thunks/deleteEverything';

export function DeleteDataScreen() {
  const dispatch = useAppDispatch();
  const inventory = useAppSelector(selectInventory, shallowEqual);
  const footer = (
    <ConfirmButton
      label="Delete all of this"
      question="Delete all your data?"
      consequence="There is no backup, so this cannot be undone."
      onConfirm={() => dispatch(deleteEverything())}
    />
  );
  return (
    <Screen header={<BackHeader title="Delete All My Data" />} footer={footer}>
      <Section title="What will be removed">
        <RowCard>
          {Object.entries(inventory).map(([kind, count]) => (
            <Row key={kind} title={kind} value={String(count)} />
          ))}
        </RowCard>
      </Section>
      <Meta>
        So will your settings, reminders already shown and any temporary copies of pictures. The
        list of universities stays.
      </Meta>
    </Screen>
  );
}
