import { createSelector } from '@reduxjs/toolkit';
import { dayOf } from '../../rules/days';
import type { State } from '../reducer';

export const selectNow = createSelector([(state: State) => state.now], now => new Date(now));

export const selectToday = createSelector([selectNow], dayOf);
