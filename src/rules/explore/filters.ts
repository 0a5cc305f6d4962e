import type { Destination, Subject } from '../../types/university';
import type { Converter } from '../exchange';
import type { Listing } from '../listing';
import type { Placement } from '../pools';

export interface Filters {
  countries: Destination[];
  pools: Placement[];
  /** The most tuition a year, in the display currency. */
  ceiling: number | null;
  subject: Subject | null;
}

export const NO_FILTERS: Filters = { countries: [], pools: [], ceiling: null, subject: null };

export const hasFilters = ({ countries, pools, ceiling, subject }: Filters): boolean =>
  countries.length > 0 || pools.length > 0 || ceiling !== null || subject !== null;

/**
 * One end of the student's tuition in the display currency. Null if unpublished or unconvertible.
 */
export function convertedTuition(
  { tuition }: Listing,
  converter: Converter,
  end: 'low' | 'high' = 'low',
): number | null {
  if (!tuition.figure) return null;
  const { value, max, currency } = tuition.figure;
  const amount = end === 'high' ? (max ?? value) : value;
  if (amount === 0) return 0;
  const rate = converter.rateFrom(currency);
  return rate === null ? null : amount * rate;
}

/** A range passes a ceiling by its low end, so the row must say when its high end would not. */
export function hasRatesAbove(
  listing: Listing,
  ceiling: number | null,
  converter: Converter,
): boolean {
  return ceiling !== null && (convertedTuition(listing, converter, 'high') ?? 0) > ceiling;
}

type Verdict = 'passes' | 'fails' | 'unknown';

function judge(listing: Listing, filters: Filters, converter: Converter): Verdict {
  const { countries, pools, ceiling, subject } = filters;
  const { country, subjects } = listing.university;
  if (countries.length > 0 && !countries.includes(country)) return 'fails';
  if (pools.length > 0 && !pools.includes(listing.pool)) return 'fails';
  if (subject && subjects && !subjects.includes(subject)) return 'fails';

  if (ceiling !== null) {
    const tuition = convertedTuition(listing, converter);
    if (tuition === null) return 'unknown';
    if (tuition > ceiling) return 'fails';
  }
  return subject && !subjects ? 'unknown' : 'passes';
}

export interface Filtered {
  passed: Listing[];
  /** Left out only because their tuition or subjects are not known. */
  unknown: Listing[];
}

export function applyFilters(
  listings: Listing[],
  filters: Filters,
  converter: Converter,
): Filtered {
  const filtered: Filtered = { passed: [], unknown: [] };
  for (const listing of listings) {
    const verdict = judge(listing, filters, converter);
    if (verdict === 'passes') filtered.passed.push(listing);
    if (verdict === 'unknown') filtered.unknown.push(listing);
  }
  return filtered;
}
