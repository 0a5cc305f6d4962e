import type { Day } from './day';
import type { MoneyFigure, Source } from './figure';
import type { GradingSystemId } from './grading';
import type { Destination } from './university';

/** A scholarship. Its publisher is its provider. */
export interface Award extends Source {
  id: string;
  name: string;
  countries: Destination[];
  /** Empty when any university in its countries will do. */
  universityIds: string[];
  universityNames: string[];
  nationalities: string[] | 'any';
  excludedNationalities: string[];
  amount: MoneyFigure | null;
  maxYears: number | null;
  covers: string;
  isNeedBased: boolean;
  minGrade: { system: GradingSystemId; result: number } | null;
  otherConditions: string | null;
  howToApply: string | null;
  deadline: Day | null;
}
