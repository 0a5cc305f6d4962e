import type { Budget, Offer } from '../../types/saved';
import type { Converter } from '../exchange';
import { netCost } from './netCost';
import { formatTotal } from './wording';

export interface BudgetCheck {
  state: 'within' | 'over' | 'unknown';
  text: string;
}

/**
 * Sets an offer's dearest year against the yearly budget. An average would let a first-year award
 * hide the later years that a family cannot afford.
 */
export function checkBudget(offer: Offer, budget: Budget, converter: Converter): BudgetCheck {
  const offerRate = converter.rateFrom(offer.currency);
  const budgetRate = converter.rateFrom(budget.currency);
  const crossRate = offerRate !== null && budgetRate !== null ? offerRate / budgetRate : null;
  const rate = offer.currency === budget.currency ? 1 : crossRate;
  if (rate === null) return { state: 'unknown', text: 'Needs a rate to check against your budget' };

  const { total: firstYear, eachYear, missing } = netCost(offer, 1);
  const laterYears = offer.years > 1 ? eachYear : firstYear;
  const excess = Math.round(Math.max(firstYear, laterYears) * rate - budget.amount);
  const isComplete = missing.length === 0;

  if (excess <= 0) {
    return isComplete
      ? { state: 'within', text: 'Within budget' }
      : { state: 'unknown', text: 'Too early to say if it is within budget' };
  }

  const amount = formatTotal(excess, budget.currency, missing);
  if (firstYear > laterYears)
    return { state: 'over', text: `${amount} over your budget in year one` };
  const when = firstYear < laterYears ? ' after year one' : '';
  return { state: 'over', text: `${amount} a year over your budget${when}` };
}
