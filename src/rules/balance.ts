import { PLACEMENT_NAMES, type Pool } from './pools';
import type { Standing } from './standing';

export interface BalanceHint {
  text: string;
  isBalanced: boolean;
  /** A pool to look in, or the grades form. Null when there is nowhere useful to go. */
  action: Pool | 'addGrades' | null;
}

const warning = (text: string, action: BalanceHint['action']): BalanceHint => ({
  text,
  isBalanced: false,
  action,
});

const has = (standings: Standing[], pool: Standing['pool']) =>
  standings.some(standing => standing.pool === pool);

const hasSoundSafety = (standings: Standing[]) =>
  standings.some(({ pool, caution }) => pool === 'safety' && !caution);

/** What a shortlist lacks. `catalogue` is the student's standing at every university. */
export function balanceHint(shortlist: Standing[], catalogue: Standing[]): BalanceHint {
  if (shortlist.every(({ pool }) => pool === 'unavailable')) {
    return warning('Nothing here can be pooled: no acceptance rates are published.', null);
  }
  if (has(catalogue, 'needsGrades')) {
    const text = has(shortlist, 'longShot')
      ? 'No Safety yet.'
      : 'Nothing here can be pooled without your grades.';
    return warning(text, 'addGrades');
  }
  if (!has(shortlist, 'safety')) {
    return warning('No Safety yet.', has(catalogue, 'safety') ? 'safety' : null);
  }
  if (!hasSoundSafety(shortlist)) {
    return warning(
      'Every Safety here turns most applicants down.',
      hasSoundSafety(catalogue) ? 'safety' : null,
    );
  }

  const wanted: Pool[] = has(shortlist, 'longShot') ? ['match'] : ['match', 'reach'];
  const missing = wanted.find(pool => !has(shortlist, pool) && has(catalogue, pool));
  if (missing) return warning(`No ${PLACEMENT_NAMES[missing]} yet.`, missing);
  return {
    text: 'A balanced list, with a Safety to fall back on.',
    isBalanced: true,
    action: null,
  };
}
