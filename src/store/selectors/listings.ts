import { createSelector } from '@reduxjs/toolkit';
import { findUniversity, UNIVERSITIES } from '../../data/universities';
import { balanceHint } from '../../rules/balance';
import { listingFor } from '../../rules/listing';
import type { State } from '../reducer';
import { selectOffers } from './offers';
import { selectStudent } from './student';

/**
 * Every university as the student sees it, by id. Each keeps its identity until the profile
 * changes.
 */
export const selectListings = createSelector(
  [selectStudent],
  student =>
    new Map(UNIVERSITIES.map(university => [university.id, listingFor(university, student)])),
);

export const selectShortlistItems = (state: State) => state.shortlist;

export const selectShortlist = createSelector(
  [selectShortlistItems, selectListings],
  (items, listings) => items.flatMap(item => listings.get(item.universityId) ?? []),
);

export const selectBalanceHint = createSelector(
  [selectShortlist, selectListings],
  (shortlist, listings) => balanceHint(shortlist, [...listings.values()]),
);

/** Those on the shortlist or with an offer. */
export const selectOwnUniversities = createSelector(
  [selectShortlistItems, selectOffers],
  (shortlist, offers) => {
    const ids = new Set([...shortlist, ...offers].map(({ universityId }) => universityId));
    return [...ids].flatMap(id => findUniversity(id) ?? []);
  },
);
