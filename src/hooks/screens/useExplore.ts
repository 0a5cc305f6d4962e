import { useMemo, useState } from 'react';
import { searchUniversities, searchUnlisted } from '../../data/search';
import { applyFilters, NO_FILTERS, type Filters } from '../../rules/explore/filters';
import { DEFAULT_SORT, sortListings, type Sort } from '../../rules/explore/sorting';
import { isBlank } from '../../rules/forms/inputs';
import type { Pool } from '../../rules/pools';
import { selectListings } from '../../store/selectors/listings';
import { selectConverter } from '../../store/selectors/student';
import { useAppSelector } from '../store';

export function useExplore(startingPool?: Pool) {
  const listings = useAppSelector(selectListings);
  const converter = useAppSelector(selectConverter);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<Filters>({
    ...NO_FILTERS,
    pools: startingPool ? [startingPool] : [],
  });
  const [chosenSort, setSort] = useState<Sort | null>(null);
  const [showsUnknown, setShowsUnknown] = useState(false);

  // Until the student picks a sort, a search keeps its own order: best match first.
  const sort = chosenSort ?? (isBlank(query) ? DEFAULT_SORT : null);

  const found = useMemo(
    () =>
      searchUniversities(query)
        .map(({ id }) => listings.get(id))
        .filter(listing => listing !== undefined),
    [query, listings],
  );
  const { passed, unknown } = useMemo(
    () => applyFilters(found, filters, converter),
    [found, filters, converter],
  );
  const isShowingUnknown = showsUnknown && unknown.length > 0;
  const shown = isShowingUnknown ? unknown : passed;
  const rows = useMemo(
    () => (sort ? sortListings(shown, sort, converter) : shown),
    [shown, sort, converter],
  );
  const unlisted = useMemo(() => searchUnlisted(query), [query]);

  return {
    rows,
    unlisted,
    converter,
    setQuery,
    sort,
    setSort,
    filters,
    unknownCount: unknown.length,
    isShowingUnknown,
    setShowsUnknown,
    changeFilters(changes: Partial<Filters>) {
      setFilters({ ...filters, ...changes });
      setShowsUnknown(false);
    },
    /** How many results there would be after a change to the filters. */
    countWith: (changes: Partial<Filters>) =>
      applyFilters(found, { ...filters, ...changes }, converter).passed.length,
  };
}

export type Explore = ReturnType<typeof useExplore>;
