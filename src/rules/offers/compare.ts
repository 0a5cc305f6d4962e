import type { Offer } from '../../types/saved';
import type { Converter } from '../exchange';
import { netCost, type NetCost } from './netCost';

/** `perYear` spreads the one-off amounts evenly over the degree. */
export type Span = 'wholeDegree' | 'perYear' | 'firstFourYears';

export interface PricedOffer {
  offer: Offer;
  cost: NetCost;
  /** Null when no exchange rate is known. The amounts below then stay in the offer's currency. */
  rate: number | null;
  currency: string;
  /** The net cost over the span. */
  amount: number;
  grants: number;
  /** Only a complete offer in the display currency can be set against another. */
  isRanked: boolean;
}

export function priceOffer(offer: Offer, converter: Converter, span: Span): PricedOffer {
  const cost = span === 'firstFourYears' ? netCost(offer, 4) : netCost(offer);
  const rate = converter.rateFrom(offer.currency);
  const overSpan = (total: number) => (span === 'perYear' ? total / cost.years : total);
  const shown = (total: number) => (rate === null ? overSpan(total) : overSpan(total) * rate);
  return {
    offer,
    cost,
    rate,
    currency: rate === null ? offer.currency : converter.currency,
    amount: shown(cost.total),
    grants: shown(cost.grants),
    isRanked: rate !== null && cost.missing.length === 0,
  };
}

/** The ranked offers, cheapest first, and then the rest in the order they were entered. */
export function compareOffers(offers: Offer[], converter: Converter, span: Span): PricedOffer[] {
  const priced = offers.map(offer => priceOffer(offer, converter, span));
  return [
    ...priced.filter(({ isRanked }) => isRanked).sort((a, b) => a.amount - b.amount),
    ...priced.filter(({ isRanked }) => !isRanked),
  ];
}

export interface Leaders {
  lowest: PricedOffer;
  next: PricedOffer;
  /** The difference between their totals as shown, so 0 when they are level. */
  margin: number;
}

/** The two cheapest of some compared offers. Null unless two are ranked. */
export function leadersOf([lowest, next]: PricedOffer[]): Leaders | null {
  if (!lowest || !next?.isRanked) return null;
  return { lowest, next, margin: Math.round(next.amount) - Math.round(lowest.amount) };
}

/** Level offers are all lowest. An offer with nothing to be set against is not. */
export function isLowest(priced: PricedOffer, compared: PricedOffer[]): boolean {
  const leaders = leadersOf(compared);
  return (
    leaders !== null &&
    priced.isRanked &&
    Math.round(priced.amount) === Math.round(leaders.lowest.amount)
  );
}
