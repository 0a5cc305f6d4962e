import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/store';
import { describeFigure } from '../../rules/figures';
import type { Listing } from '../../rules/listing';
import { LONG_SHOT_RATE, PLACEMENT_NAMES, PLACEMENTS } from '../../rules/pools';
import { selectShortlist } from '../../store/selectors/listings';
import { EmptyState, Row, RowCard, Section, SwipeRow } from '../ui';
import { BalanceCallout } from './BalanceCallout';
import { PoolCounts } from './PoolCounts';

function describeRate({ university: { acceptanceRate } }: Listing): string {
  if (!acceptanceRate) return 'Acceptance rate not published';
  const admits = `Admits ${describeFigure(acceptanceRate)}`;
  return acceptanceRate.value < LONG_SHOT_RATE ? `${admits}: a Long Shot for everyone` : admits;
}

export function PoolsView({ onRemove }: { onRemove(universityId: string): void }) {
  const navigation = useNavigation();
  const shortlist = useAppSelector(selectShortlist);

  if (shortlist.length === 0) {
    return (
      <EmptyState
        icon="bookmark"
        title="No universities yet"
        message="Add the ones you like and we will sort them into pools."
        action={{
          label: 'Explore universities',
          onPress: () => navigation.navigate('Tabs', { screen: 'Explore' }),
        }}
      />
    );
  }

  const groups = PLACEMENTS.map(pool => ({
    pool,
    listings: shortlist.filter(listing => listing.pool === pool),
  })).filter(({ listings }) => listings.length > 0);

  return (
    <>
      <PoolCounts shortlist={shortlist} />
      <BalanceCallout />
      {groups.map(({ pool, listings }) => (
        <Section key={pool} title={PLACEMENT_NAMES[pool]}>
          <RowCard>
            {listings.map(listing => {
              const { id, name } = listing.university;
              return (
                <SwipeRow
                  key={id}
                  subject={name}
                  action={{ label: 'Remove', onPress: () => onRemove(id) }}>
                  <Row
                    title={name}
                    note={
                      listing.caution
                        ? { text: listing.caution, ink: 'caution' }
                        : { text: describeRate(listing), ink: 'muted' }
                    }
                    onPress={() => navigation.navigate('University', { id })}
                  />
                </SwipeRow>
              );
            })}
          </RowCard>
        </Section>
      ))}
    </>
  );
}
