import { createSelector } from '@reduxjs/toolkit';
import { load } from '../../data/bundle';
import { findUniversity } from '../../data/universities';
import { matchAward } from '../../rules/awards/match';
import type { State } from '../reducer';
import { selectToday } from './clock';
import { selectShortlistItems } from './listings';
import { selectOffers } from './offers';
import { selectStudent } from './student';

const selectDestinations = createSelector(
  [selectShortlistItems, selectOffers],
  (shortlist, offers) => {
    const ids = new Set([...shortlist, ...offers].map(({ universityId }) => universityId));
    return [...ids].flatMap(id => findUniversity(id) ?? []);
  },
);

export const selectAwardMarks = (state: State) => state.awardMarks;

export const selectAwardMatches = createSelector(
  [selectStudent, selectDestinations, selectToday],
  (student, destinations, today) =>
    load.awards().map(award => matchAward(award, student, destinations, today)),
);

/** Matched and open, and neither applied for nor skipped. */
export const selectAwardsToApplyFor = createSelector(
  [selectAwardMatches, selectAwardMarks],
  (matches, marks) =>
    matches.filter(({ award, status }) => status === 'matched' && !marks[award.id]),
);
