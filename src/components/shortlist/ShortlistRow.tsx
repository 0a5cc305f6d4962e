import { useNavigation } from '@react-navigation/native';
import { describeFigure } from '../../rules/figures';
import type { Listing } from '../../rules/listing';
import { LONG_SHOT_RATE } from '../../rules/pools';
import type { NumberFigure } from '../../types/figure';
import { IconButton, Row, SwipeRow, WithControl } from '../ui';

function describeRate(rate: NumberFigure | null): string {
  if (!rate) return 'Acceptance rate not published';
  const admits = `Admits ${describeFigure(rate)}`;
  return rate.value < LONG_SHOT_RATE ? `${admits}: a Long Shot for everyone` : admits;
}

export function ShortlistRow({
  listing: { university, caution },
  onRemove,
}: {
  listing: Listing;
  onRemove(): void;
}) {
  const navigation = useNavigation();
  const { id, name, acceptanceRate } = university;
  return (
    <SwipeRow subject={name} action={{ label: 'Remove', onPress: onRemove }}>
      <WithControl
        control={
          <IconButton
            label={`Take ${name} off the shortlist`}
            icon="close"
            ink="muted"
            onPress={onRemove}
          />
        }>
        <Row
          title={name}
          note={{
            text: caution ?? describeRate(acceptanceRate),
            ink: caution ? 'caution' : 'muted',
          }}
          trailingIcon={null}
          onPress={() => navigation.navigate('University', { id })}
        />
      </WithControl>
    </SwipeRow>
  );
}
