import { currencyOf } from '../../src/rules/countries';
import type { MoneyFigure } from '../../src/types/figure';
import type { Measure, Measures } from '../fields';
import type { Row, Tables } from '../readTables';
import { sourceOf } from './source';

export function localCurrency({ country }: Row<'universities'>): string {
  const currency = currencyOf(country);
  if (!currency) throw new Error(`No currency is known for ${country}`);
  return currency;
}

/** One entry for each of the given fields: the university's figure, or null where it has none. */
export function figuresOf<Figures>(
  university: Row<'universities'>,
  fields: Measures<Figures>,
  tables: Tables,
): Figures {
  const rows = tables.figures.filter(row => row.university === university.id);
  const entries = Object.entries<Measure>(fields).map(([field, measure]) => {
    const row = rows.find(candidate => candidate.field === field);
    if (!row) return [field, null];
    const { value, value_max: max, scope, title } = row;
    const currency = measure.unit === 'money' ? localCurrency(university) : undefined;
    return [field, { value, max, ...measure, currency, scope, title, ...sourceOf(row) }];
  });
  return Object.fromEntries(entries);
}

export function governmentLivingCostOf(
  university: Row<'universities'>,
  tables: Tables,
): MoneyFigure | null {
  const row = tables.livingCosts.find(
    ({ country, area }) => country === university.country && area === university.living_area,
  );
  if (!row) return null;
  return {
    value: row.amount,
    max: null,
    unit: 'money',
    period: row.period,
    currency: localCurrency(university),
    scope: row.scope,
    title: row.area ? `Living costs: ${row.area}` : 'Living costs',
    ...sourceOf(row),
  };
}
