import {
  DESTINATIONS,
  type Destination,
  type University,
  type UniversityDetail,
} from '../types/university';
import { once } from '../utils/once';
import { load } from './bundle';
import { detailOf } from './details';
import { UNIVERSITIES } from './universities';

const MAIN_FIGURES: Record<string, (university: University, detail: UniversityDetail) => unknown> =
  {
    'Acceptance rate': university => university.acceptanceRate,
    'International tuition': university => university.tuitionIntl,
    'Tuition for nationals': university => university.tuitionHome ?? university.tuitionOutState,
    'Living cost': (_, detail) => detail.livingCost ?? detail.livingCostMonthly,
    'Graduation rate': (_, detail) => detail.gradRate,
    'Median earnings': (_, detail) => detail.medianEarnings,
    'World ranking': (_, detail) => detail.rankings[0],
    'English minimum': (_, detail) => detail.ieltsMin ?? detail.toeflMin ?? detail.toeflBandMin,
  };

export interface Coverage {
  country: Destination;
  total: number;
  figures: { name: string; count: number }[];
}

/** For each country, how many of its universities have each main figure. */
export const coverage = once((): Coverage[] =>
  DESTINATIONS.map(country => {
    const universities = UNIVERSITIES.filter(university => university.country === country);
    return {
      country,
      total: universities.length,
      figures: Object.entries(MAIN_FIGURES).map(([name, figureOf]) => ({
        name,
        count: universities.filter(university => figureOf(university, detailOf(university))).length,
      })),
    };
  }),
);

/** Everyone the catalogue cites, other than the universities themselves. */
export const publishers = (): string[] => load.publishers().map(({ name }) => name);
