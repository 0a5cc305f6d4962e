import { withoutNoise } from '../decimals';
import type { PricedOffer } from './compare';

/**
 * The extra grant a year, in the offer's own currency, that would bring it down to the cheapest.
 * Rounded up, so that it is enough. Null for an offer that is not ranked.
 */
export function grantToMatch(priced: PricedOffer, cheapest: PricedOffer): number | null {
  if (!priced.isRanked || priced.rate === null) return null;
  return Math.ceil(
    withoutNoise((priced.amount - cheapest.amount) / priced.rate / priced.cost.years),
  );
}
