import { withoutNoise } from './decimals';

/** Hardest first. */
export const POOLS = ['longShot', 'reach', 'match', 'safety'] as const;
export type Pool = (typeof POOLS)[number];

/** A pool, or the reason there is none. */
export const PLACEMENTS = [...POOLS, 'needsGrades', 'unavailable'] as const;
export type Placement = (typeof PLACEMENTS)[number];

export const PLACEMENT_NAMES: Record<Placement, string> = {
  longShot: 'Long Shot',
  reach: 'Reach',
  match: 'Match',
  safety: 'Safety',
  needsGrades: 'Add grades',
  unavailable: 'Pool unavailable',
};

/** Below this acceptance rate a university is a Long Shot whatever the grades. */
export const LONG_SHOT_RATE = 0.1;

/** The gap at which each pool starts. Reach and Match include theirs; Safety starts just above. */
export const STARTING_GAP = { reach: -25, match: -5, safety: 10 };

export const difficultyOf = (acceptanceRate: number): number => 100 * (1 - acceptanceRate);

export function poolFor(scale: number | null, acceptanceRate: number | null): Placement {
  if (acceptanceRate === null) return 'unavailable';
  if (acceptanceRate < LONG_SHOT_RATE) return 'longShot';
  if (scale === null) return 'needsGrades';

  const gap = withoutNoise(scale - difficultyOf(acceptanceRate));
  if (gap > STARTING_GAP.safety) return 'safety';
  if (gap >= STARTING_GAP.match) return 'match';
  if (gap >= STARTING_GAP.reach) return 'reach';
  return 'longShot';
}
