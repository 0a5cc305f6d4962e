import type { Offer } from '../../types/saved';

const REQUIRED_PARTS = ['tuition', 'housing'] as const;
export type RequiredPart = (typeof REQUIRED_PARTS)[number];

/** In the offer's own currency, unrounded. With a part missing, every total is a lower bound. */
export interface NetCost {
  years: number;
  /** Tuition, fees and housing, less the yearly grant. */
  eachYear: number;
  /** Negative when grants exceed the costs. */
  total: number;
  grants: number;
  /** Money to repay, so never subtracted. */
  loans: number;
  missing: RequiredPart[];
}

export const missingParts = (offer: Offer): RequiredPart[] =>
  REQUIRED_PARTS.filter(part => offer[part] === null);

/**
 * The one place net cost is worked out: for the whole degree, or for its first `yearLimit` years.
 */
export function netCost(offer: Offer, yearLimit = offer.years): NetCost {
  const years = Math.min(offer.years, yearLimit);
  const eachYear = (offer.tuition ?? 0) + offer.fees + (offer.housing ?? 0) - offer.grant;
  return {
    years,
    eachYear,
    total: eachYear * years + offer.oneOffCost - offer.oneOffGrant,
    grants: offer.grant * years + offer.oneOffGrant,
    loans: offer.loan * years,
    missing: missingParts(offer),
  };
}
