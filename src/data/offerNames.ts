import type { Offer } from '../types/saved';
import { findUniversity } from './universities';

/** "Imperial" for an offer from Imperial College London; a typed name as it was typed. */
export const shortNameOf = (offer: Offer): string =>
  findUniversity(offer.universityId)?.shortName ?? offer.universityName;
