import type { MoneyFigure } from '../../src/types/figure';
import type { Major } from '../../src/types/university';
import type { Row } from '../readTables';
import { sourceOf } from './source';

function payOf(row: Row<'majors'>): MoneyFigure {
  return {
    value: row.us_median_pay,
    max: null,
    unit: 'money',
    currency: 'USD',
    period: 'year',
    scope: `Median pay of all US workers in this career, not of this university’s graduates. Usual education on entry: ${row.entry_education}`,
    title: row.title,
    ...sourceOf(row),
  };
}

/** The table has a row for each career; the app wants each major once, with its careers. */
export function bundleMajors(rows: Row<'majors'>[]): Major[] {
  const majors = new Map<string, Major>();
  for (const row of rows) {
    const major = majors.get(row.id) ?? {
      id: row.id,
      name: row.name,
      subject: row.subject,
      careers: [],
    };
    major.careers.push({ name: row.career, usMedianPay: payOf(row) });
    majors.set(row.id, major);
  }
  return [...majors.values()];
}
