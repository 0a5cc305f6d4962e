import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { formatNetCost } from '../../rules/offers/wording';
import { selectChosenOffer, selectComparedOffers } from '../../store/selectors/offers';
import { offerChosen } from '../../store/slices/offers';
import { countOf } from '../../utils/words';
import { Button, Meta, OptionRow, Rows, Sheet } from '../ui';

export function ChooseSheet({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const compared = useAppSelector(state => selectComparedOffers(state, 'wholeDegree'));
  const chosen = useAppSelector(selectChosenOffer);

  function choose(id: string | null) {
    dispatch(offerChosen(id));
    onClose();
  }

  return (
    <Sheet
      title="Which will you take?"
      onClose={onClose}
      footer={
        chosen && <Button kind="secondary" label="Undo my choice" onPress={() => choose(null)} />
      }>
      <Meta>This only marks it here. You still need to reply to the university.</Meta>
      <Rows>
        {compared.map(priced => {
          const { id, universityName, years } = priced.offer;
          return (
            <OptionRow
              key={id}
              label={universityName}
              meta={`${formatNetCost(priced)} over ${countOf(years, 'year')}`}
              isOn={id === chosen?.id}
              onPress={() => choose(id)}
            />
          );
        })}
      </Rows>
    </Sheet>
  );
}
