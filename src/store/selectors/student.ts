import { createSelector } from '@reduxjs/toolkit';
import { currencyOf } from '../../rules/countries';
import { converterTo } from '../../rules/exchange';
import { scaleFor } from '../../rules/grades/scale';
import type { Student } from '../../types/student';
import type { State } from '../reducer';

export const selectProfile = (state: State) => state.profile;

export const selectStudent = createSelector([selectProfile], (profile): Student => {
  const { nationality, residence, usTuition, usState, gradingSystem, grades } = profile;
  return { nationality, residence, usTuition, usState, scale: scaleFor(gradingSystem, grades) };
});

export function selectDisplayCurrency({ profile }: State): string {
  const home = profile.residence ?? profile.nationality;
  return profile.displayCurrency ?? (home && currencyOf(home)) ?? 'USD';
}

export const selectRateCache = (state: State) => state.rateCache;

export const selectConverter = createSelector(
  [selectDisplayCurrency, selectRateCache],
  (currency, cache) => converterTo(currency, cache),
);
