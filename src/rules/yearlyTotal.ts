import type { MoneyFigure } from '../types/figure';
import type { UniversityDetail } from '../types/university';
import { capitalise, listOf } from '../utils/words';
import { formatMoneyRange, isExample, NOT_PUBLISHED } from './figures';

type Costs = Pick<UniversityDetail, 'compulsoryFees' | 'livingCost' | 'livingCostMonthly'>;

export interface YearlyTotal {
  /** "US$86,924", "At least £18,400" or "Not published". */
  text: string;
  /** Names what an "At least" leaves out. */
  gap: string | null;
  isExample: boolean;
}

/**
 * Tuition, any separately published compulsory fees, and a year's living cost. A monthly living
 * cost is never multiplied, since nobody published for how many months.
 */
export function yearlyTotal(tuition: MoneyFigure | null, costs: Costs): YearlyTotal {
  const parts = [tuition, costs.compulsoryFees, costs.livingCost].filter(part => part !== null);
  const currency = parts[0]?.currency;
  if (!currency) return { text: NOT_PUBLISHED, gap: null, isExample: false };

  const missing = [];
  if (!tuition) missing.push('tuition');
  if (!costs.livingCost)
    missing.push(costs.livingCostMonthly ? 'yearly living cost' : 'living cost');

  const low = Math.round(parts.reduce((sum, part) => sum + part.value, 0));
  const high = Math.round(parts.reduce((sum, part) => sum + (part.max ?? part.value), 0));
  const isComplete = missing.length === 0;
  const amount = formatMoneyRange({
    value: low,
    max: isComplete && high > low ? high : null,
    currency,
  });
  return {
    text: isComplete ? amount : `At least ${amount}`,
    gap: isComplete ? null : `${capitalise(listOf(missing))} not published`,
    isExample: parts.some(isExample),
  };
}
