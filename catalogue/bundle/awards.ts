import type { Award } from '../../src/types/award';
import type { MoneyFigure, Source } from '../../src/types/figure';
import type { Row } from '../readTables';
import { sourceOf } from './source';

function amountOf(row: Row<'scholarships'>, source: Source): MoneyFigure | null {
  const value = row.amount ?? row.amount_max;
  if (value === null || !row.currency || !row.period) return null;
  const isCeiling = row.amount === null;
  return {
    value,
    max: isCeiling ? null : row.amount_max,
    isCeiling,
    unit: 'money',
    currency: row.currency,
    period: row.period,
    scope: row.covers,
    title: row.name,
    ...source,
  };
}

export function toAward(row: Row<'scholarships'>, universities: Row<'universities'>[]): Award {
  const source = sourceOf({ ...row, publisher: row.provider });
  const { min_grade: result, min_grade_system: system } = row;
  return {
    id: row.id,
    name: row.name,
    countries: row.countries,
    universityIds: row.universities,
    universityNames: universities
      .filter(({ id }) => row.universities.includes(id))
      .map(({ name }) => name),
    nationalities: row.nationalities.includes('any') ? 'any' : row.nationalities,
    excludedNationalities: row.excluded_nationalities,
    amount: amountOf(row, source),
    maxYears: row.max_years,
    covers: row.covers,
    isNeedBased: row.need_based,
    minGrade: result !== null && system ? { system, result } : null,
    otherConditions: row.other_conditions,
    howToApply: row.how_to_apply,
    deadline: row.deadline,
    ...source,
  };
}
