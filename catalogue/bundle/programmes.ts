import type { MoneyFigure, NumberFigure } from '../../src/types/figure';
import type { Programme } from '../../src/types/university';
import type { Row } from '../readTables';
import { sourceOf } from './source';

export function toProgramme(row: Row<'programmes'>): Programme {
  function published(value: number | null, scope: string, year: string | null) {
    if (value === null || year === null) return null;
    const scopeWithNote = row.note ? `${scope}. ${row.note}` : scope;
    return {
      value,
      max: null,
      scope: scopeWithNote,
      title: row.programme,
      ...sourceOf({ ...row, year }),
    };
  }

  function yen(
    value: number | null,
    period: MoneyFigure['period'],
    scope: string,
  ): MoneyFigure | null {
    const figure = published(value, scope, row.year);
    return figure && { ...figure, unit: 'money', currency: 'JPY', period };
  }

  function plain(
    value: number | null,
    unit: NumberFigure['unit'],
    scope: string,
    year: string | null,
  ): NumberFigure | null {
    const figure = published(value, scope, year);
    return figure && { ...figure, unit };
  }

  return {
    name: row.programme,
    school: row.school,
    degree: row.degree,
    hasJapaneseClasses: row.japanese_required === 'language-classes',
    intakeMonths: row.intake_months,
    years: row.years,
    tuition: yen(row.tuition, 'year', 'Tuition for the first year of this programme'),
    admissionFee: yen(row.admission_fee, 'once', 'Paid once, on entry'),
    ieltsMin: plain(row.ielts_min, 'band', 'The IELTS band this programme asks for', row.year),
    toeflMin: plain(row.toefl_min, 'score', 'The TOEFL score this programme asks for', row.year),
    applicants: plain(row.applicants, 'count', 'People who applied', row.admissions_year),
    admitted: plain(row.admitted, 'count', 'People who were admitted', row.admissions_year),
    note: row.note,
    publisher: row.publisher,
    year: row.year,
    url: row.url,
  };
}
