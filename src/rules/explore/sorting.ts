import type { Converter } from '../exchange';
import type { Listing } from '../listing';
import { convertedTuition } from './filters';

export const SORT_KEYS = ['rank', 'name', 'tuition', 'acceptance'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface Sort {
  key: SortKey;
  isReversed: boolean;
}

export const DEFAULT_SORT: Sort = { key: 'rank', isReversed: false };

const SORT_VALUES: Record<SortKey, (listing: Listing, converter: Converter) => number | null> = {
  rank: ({ university }) => university.qsRank?.value ?? null,
  name: ({ university }) => university.alphabeticalPlace,
  tuition: convertedTuition,
  acceptance: ({ university }) => university.acceptanceRate?.value ?? null,
};

/** Lowest first unless reversed. Unknowns come last either way. */
export function sortListings(listings: Listing[], sort: Sort, converter: Converter): Listing[] {
  const known: { listing: Listing; value: number }[] = [];
  const unknown: Listing[] = [];
  for (const listing of listings) {
    const value = SORT_VALUES[sort.key](listing, converter);
    if (value === null) unknown.push(listing);
    else known.push({ listing, value: sort.isReversed ? -value : value });
  }
  return known
    .sort((a, b) => a.value - b.value)
    .map(({ listing }) => listing)
    .concat(unknown);
}
