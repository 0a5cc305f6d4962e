import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { SPACE } from '../../constants/theme';
import { useExplore } from '../../hooks/screens/useExplore';
import { hasFilters, hasRatesAbove, NO_FILTERS } from '../../rules/explore/filters';
import type { Listing } from '../../rules/listing';
import type { Pool } from '../../rules/pools';
import { Chip, Column, EmptyState, TabTitle } from '../ui';
import { ExploreNotes } from './ExploreNotes';
import { ExploreSearch } from './ExploreSearch';
import { FilterBar } from './FilterBar';
import { ListingRow } from './ListingRow';

interface ExploreListProps {
  startingPool?: Pool;
  openId: string | null;
  onOpen(id: string): void;
}

export function ExploreList({ startingPool, openId, onOpen }: ExploreListProps) {
  const navigation = useNavigation();
  const explore = useExplore(startingPool);
  const { filters, converter } = explore;
  const isFiltered = hasFilters(filters);
  const showsAcceptance = explore.sort?.key === 'acceptance';

  const renderRow = useCallback(
    ({ item }: { item: Listing }) => (
      <ListingRow
        listing={item}
        hasHigherRates={hasRatesAbove(item, filters.ceiling, converter)}
        showsAcceptance={showsAcceptance}
        isOpen={item.university.id === openId}
        onOpen={onOpen}
      />
    ),
    [filters.ceiling, converter, showsAcceptance, openId, onOpen],
  );

  return (
    <FlashList
      data={explore.rows}
      keyExtractor={({ university }) => university.id}
      renderItem={renderRow}
      ListHeaderComponent={
        <Column gap="sm" style={{ paddingVertical: SPACE.xs }}>
          <TabTitle icon="compass" title="Explore">
            <Chip
              icon="ribbon"
              label="Scholarships"
              onPress={() => navigation.navigate('Scholarships')}
            />
          </TabTitle>
          <ExploreSearch onSearch={explore.setQuery} />
          <FilterBar explore={explore} />
          <ExploreNotes explore={explore} />
        </Column>
      }
      ListEmptyComponent={
        explore.unlisted.length > 0 ? null : (
          <EmptyState
            icon="search"
            title="No universities found"
            message={
              isFiltered
                ? 'Nothing passes all of these filters.'
                : 'Check the spelling, or try a shorter name.'
            }
            action={
              isFiltered
                ? { label: 'Remove the filters', onPress: () => explore.changeFilters(NO_FILTERS) }
                : undefined
            }
          />
        )
      }
      contentContainerStyle={{ paddingHorizontal: SPACE.page }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
