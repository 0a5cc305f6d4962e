import type { University } from '../types/university';
import { load } from './bundle';

/** The better known come first. */
export const UNIVERSITIES = load.universities();

const BY_ID = new Map<string | null, University>(
  UNIVERSITIES.map(university => [university.id, university]),
);

/** Saved data may hold no id, or one that a later catalogue no longer lists. */
export const findUniversity = (id: string | null): University | undefined => BY_ID.get(id);

export const US_STATES = [
  ...new Set(
    UNIVERSITIES.flatMap(({ country, region }) => (country === 'US' && region ? region : [])),
  ),
].sort();
