import type { Offer, Rates } from '../../types/saved';
import { converterTo } from '../exchange';
import { compareOffers, leadersOf, type Leaders, type PricedOffer } from './compare';

/** What the student is trying out. Anything absent stays as it really is. */
export interface Scenario {
  /** By offer id. The living cost replaces the offer's housing. */
  grants: Partial<Record<string, number>>;
  livingCosts: Partial<Record<string, number>>;
  /** By currency: what one unit is worth in the display currency. */
  rates: Partial<Record<string, number>>;
}

export const NO_CHANGES: Scenario = { grants: {}, livingCosts: {}, rates: {} };

export interface Outcome {
  /** Cheapest first, each with how far it moved from the real offer. */
  rows: { priced: PricedOffer; change: number }[];
  leaders: Leaders | null;
  hasNewLeader: boolean;
}

export function playOut(
  scenario: Scenario,
  offers: Offer[],
  currency: string,
  table: Rates | null,
): Outcome {
  const real = compareOffers(offers, converterTo(currency, table), 'wholeDegree');
  const changedOffers = offers.map(offer => ({
    ...offer,
    grant: scenario.grants[offer.id] ?? offer.grant,
    housing: scenario.livingCosts[offer.id] ?? offer.housing,
  }));
  const imagined = compareOffers(
    changedOffers,
    converterTo(currency, table, scenario.rates),
    'wholeDegree',
  );
  const realById = new Map(real.map(priced => [priced.offer.id, priced]));

  function changeIn(priced: PricedOffer): number {
    const before = realById.get(priced.offer.id) ?? priced;
    // With no cached rate, the typed one is the only way to put the real cost in the same currency.
    const amountBefore =
      before.rate === null && priced.rate !== null ? before.amount * priced.rate : before.amount;
    return Math.round(priced.amount - amountBefore);
  }

  const [leadersBefore, leaders] = [leadersOf(real), leadersOf(imagined)];
  return {
    rows: imagined.map(priced => ({ priced, change: changeIn(priced) })),
    leaders,
    hasNewLeader:
      leadersBefore !== null && leadersBefore.lowest.offer.id !== leaders?.lowest.offer.id,
  };
}

/**
 * The rate at which the two cheapest offers cost the same, with every other rate left alone. Null
 * if they share a currency, or if no positive rate would do it.
 */
export function levellingRate({
  lowest,
  next,
}: Leaders): { from: string; to: string; rate: number } | null {
  if (lowest.offer.currency === next.offer.currency) return null;
  const [moving, fixed] =
    lowest.offer.currency === lowest.currency ? [next, lowest] : [lowest, next];
  const rate = fixed.amount / moving.cost.total;
  return rate > 0 && Number.isFinite(rate)
    ? { from: moving.offer.currency, to: fixed.currency, rate }
    : null;
}
