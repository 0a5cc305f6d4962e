import { createSelector } from '@reduxjs/toolkit';
import { UNIVERSITIES } from '../../data/universities';
import { pathSteps } from '../../rules/path';
import { DESTINATIONS } from '../../types/university';
import { universityCount } from '../../utils/words';
import type { State } from '../reducer';
import { selectAwardMarks, selectAwardsToApplyFor } from './awards';
import { selectDeadlines } from './deadlines';
import { selectShortlistItems } from './listings';
import { selectChosenOffer, selectOffers } from './offers';
import { selectProfile, selectStudent } from './student';

const CATALOGUE_SIZE = `${universityCount(UNIVERSITIES.length)}, ${DESTINATIONS.length} countries`;

export const selectPathSteps = createSelector(
  [
    selectProfile,
    selectStudent,
    (state: State) => state.progress,
    selectShortlistItems,
    selectDeadlines,
    selectOffers,
    selectAwardMarks,
    selectAwardsToApplyFor,
    selectChosenOffer,
  ],
  (profile, { scale }, progress, shortlist, deadlines, offers, marks, unmarked, chosen) =>
    pathSteps({
      profile,
      scale,
      catalogueSize: CATALOGUE_SIZE,
      hasOpenedUniversity: progress.hasOpenedUniversity,
      shortlistCount: shortlist.length,
      deadlines,
      offers,
      markedAwardCount: Object.keys(marks).length,
      unmarkedAwardCount: unmarked.length,
      chosenName: chosen?.universityName ?? null,
    }),
);
