import { createSelector } from '@reduxjs/toolkit';
import { load } from '../../data/bundle';
import { matchAward } from '../../rules/awards/match';
import type { State } from '../reducer';
import { selectToday } from './clock';
import { selectOwnUniversities } from './listings';
import { selectStudent } from './student';

export const selectAwardMarks = (state: State) => state.awardMarks;

export const selectAwardMatches = createSelector(
  [selectStudent, selectOwnUniversities, selectToday],
  (student, destinations, today) =>
    load.awards().map(award => matchAward(award, student, destinations, today)),
);

/** Matched and open, and neither applied for nor skipped. */
export const selectAwardsToApplyFor = createSelector(
  [selectAwardMatches, selectAwardMarks],
  (matches, marks) =>
    matches.filter(({ award, status }) => status === 'matched' && !marks[award.id]),
);
