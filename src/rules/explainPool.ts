import type { GradingSystemId } from '../types/grading';
import type { Destination } from '../types/university';
import { formatShare } from './figures';
import { weakestResultThat } from './grades/results';
import { formatScale } from './grades/scale';
import {
  difficultyOf,
  LONG_SHOT_RATE,
  PLACEMENT_NAMES,
  PLACEMENTS,
  poolFor,
  STARTING_GAP,
  type Placement,
} from './pools';

const NEXT_POOL: Partial<Record<Placement, keyof typeof STARTING_GAP>> = {
  longShot: 'reach',
  reach: 'match',
  match: 'safety',
};

/** What a country's acceptance rates leave unsaid. */
export const RATE_NOTES: Partial<Record<Destination, string>> = {
  GB: 'In the UK this is an offer rate, and each course sets its own grades.',
  AU: 'In Australia this rate covers home applicants only.',
};

/** Subtracts the two numbers as they are shown, so that the sentence adds up. */
function describeGap(scale: number, difficulty: number): string {
  const gap = Number(formatScale(scale)) - Number(formatScale(difficulty));
  if (gap === 0) return 'You are level with that.';
  return `You are ${formatScale(Math.abs(gap))} ${gap > 0 ? 'above' : 'below'} that.`;
}

function describeNextPool(scale: number, rate: number, systemId: GradingSystemId | null): string {
  const next = NEXT_POOL[poolFor(scale, rate)];
  if (!next) return `More than ${STARTING_GAP.safety} above is a Safety.`;

  const reachesNext = (points: number) =>
    PLACEMENTS.indexOf(poolFor(points, rate)) >= PLACEMENTS.indexOf(next);
  if (!reachesNext(100)) return `No grades make it a ${PLACEMENT_NAMES[next]}.`;

  const start = formatScale(difficultyOf(rate) + STARTING_GAP[next]);
  const result = systemId && weakestResultThat(systemId, reachesNext);
  const where = `${next === 'safety' ? 'above' : 'at'} ${start}`;
  return `${PLACEMENT_NAMES[next]} starts ${where}${result ? ` (${result})` : ''}.`;
}

/** The arithmetic behind a pool, or why there is none, in a few sentences. */
export function explainPool(
  scale: number | null,
  rate: number | null,
  systemId: GradingSystemId | null,
): string {
  if (rate === null) {
    return 'None of our sources gives its acceptance rate, so there is no pool. We never guess one.';
  }
  const admits = `It admits ${formatShare(rate)}`;
  if (rate < LONG_SHOT_RATE) {
    return `${admits}. Under ${formatShare(LONG_SHOT_RATE)} is a Long Shot for everyone: no grades change this.`;
  }

  const difficulty = difficultyOf(rate);
  const opening = `${admits}, so its difficulty is ${formatScale(difficulty)}.`;
  if (scale === null) return `${opening} Add your grades to see where you stand.`;
  return `${opening} ${describeGap(scale, difficulty)} ${describeNextPool(scale, rate, systemId)}`;
}
