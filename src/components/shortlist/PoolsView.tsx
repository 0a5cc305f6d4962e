import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/store';
import { PLACEMENT_NAMES, PLACEMENTS } from '../../rules/pools';
import { selectShortlist } from '../../store/selectors/listings';
import { EmptyState, RowCard, Section } from '../ui';
import { BalanceCallout } from './BalanceCallout';
import { PoolCounts } from './PoolCounts';
import { ShortlistRow } from './ShortlistRow';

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
            {listings.map(listing => (
              <ShortlistRow
                key={listing.university.id}
                listing={listing}
                onRemove={() => onRemove(listing.university.id)}
              />
            ))}
          </RowCard>
        </Section>
      ))}
    </>
  );
}
