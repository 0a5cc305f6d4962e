import { useState } from 'react';
import { SideBySideTable } from '../components/shortlist/SideBySideTable';
import {
  BackHeader,
  Callout,
  Chip,
  EmptyState,
  Inline,
  Meta,
  Rail,
  Rest,
  Screen,
  Text,
} from '../components/ui';
import { useAppSelector } from '../hooks/store';
import { useLayout } from '../hooks/useLayout';
import { selectShortlist } from '../store/selectors/listings';
import { toggle } from '../utils/toggle';

const MOST_COLUMNS = 3;

export function SideBySideScreen() {
  const shortlist = useAppSelector(selectShortlist);
  const { isLargeText } = useLayout();
  const [pickedIds, setPickedIds] = useState(() =>
    shortlist.slice(0, 2).map(({ university }) => university.id),
  );
  const picked = shortlist.filter(({ university }) => pickedIds.includes(university.id));

  const header = (
    <>
      <BackHeader title="Side by side" />
      <Meta>Pick two or three from your shortlist.</Meta>
      <Rail>
        {shortlist.map(({ university: { id, shortName } }) => {
          const isOn = pickedIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              label={shortName}
              isOn={isOn}
              disabled={!isOn && picked.length === MOST_COLUMNS}
              onPress={() => setPickedIds(toggle(pickedIds, id))}
            />
          );
        })}
      </Rail>
      {picked.length > 1 && !isLargeText && (
        <Inline align="flex-end" style={{ paddingBottom: 4 }}>
          {picked.map(({ university }) => (
            <Rest key={university.id}>
              <Text preset="button">{university.shortName}</Text>
            </Rest>
          ))}
        </Inline>
      )}
    </>
  );

  return (
    <Screen header={header}>
      {picked.length < 2 ? (
        <EmptyState
          icon="git-compare"
          title="Pick at least two"
          message="Tap the names above to set them side by side."
        />
      ) : (
        <>
          <SideBySideTable listings={picked} />
          <Callout icon="information-circle">
            Countries measure these differently, so we name no winner. Tap a figure to see what it
            covers.
          </Callout>
        </>
      )}
    </Screen>
  );
}
