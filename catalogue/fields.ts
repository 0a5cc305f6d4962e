import type { MoneyFigure, NumberFigure } from '../src/types/figure';
import type { DetailFigures, ListFigures } from '../src/types/university';

type MoneyMeasure = Pick<MoneyFigure, 'unit' | 'period'>;
type NumberMeasure = Pick<NumberFigure, 'unit'>;
export type Measure = MoneyMeasure | NumberMeasure;
export type Measures<Figures> = {
  [Field in keyof Figures]: Figures[Field] extends MoneyFigure | null
    ? MoneyMeasure
    : NumberMeasure;
};

const yearly: MoneyMeasure = { unit: 'money', period: 'year' };

// What each field of figures.csv measures.

export const LIST_FIELDS: Measures<ListFigures> = {
  tuitionHome: yearly,
  tuitionEu: yearly,
  tuitionIntl: yearly,
  tuitionInState: yearly,
  tuitionOutState: yearly,
  acceptanceRate: { unit: 'share' },
  acceptanceRateIntl: { unit: 'share' },
};

export const DETAIL_FIELDS: Measures<DetailFigures> = {
  tuitionLocal: yearly,
  tuitionLaterYears: yearly,
  compulsoryFees: yearly,
  admissionFee: { unit: 'money', period: 'once' },
  livingCost: yearly,
  livingCostMonthly: { unit: 'money', period: 'month' },
  medianEarnings: yearly,
  gradRate: { unit: 'share' },
  ieltsMin: { unit: 'band' },
  toeflMin: { unit: 'score' },
  toeflBandMin: { unit: 'band' },
  satRange: { unit: 'score' },
  undergraduates: { unit: 'count' },
  students: { unit: 'count' },
  internationalShare: { unit: 'share' },
};

export const ALL_FIELDS: Record<string, Measure> = { ...LIST_FIELDS, ...DETAIL_FIELDS };
