import { createSelector } from '@reduxjs/toolkit';
import { compareOffers, type Span } from '../../rules/offers/compare';
import type { State } from '../reducer';
import { selectConverter, selectDisplayCurrency } from './student';

export const selectOffers = (state: State) => state.offers.items;

export const selectChosenOffer = ({ offers }: State) =>
  offers.items.find(({ id }) => id === offers.chosenId);

/** Whether any offer, or the budget, is in a currency other than the display currency. */
export function selectNeedsRates(state: State): boolean {
  const displayCurrency = selectDisplayCurrency(state);
  return [...selectOffers(state), state.profile.yearlyBudget].some(
    money => money && money.currency !== displayCurrency,
  );
}

export const selectComparedOffers = createSelector(
  [selectOffers, selectConverter, (_state: State, span: Span) => span],
  compareOffers,
);
