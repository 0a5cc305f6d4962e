import * as z from 'zod';
import { COUNTRY_CODES } from '../src/rules/countries';
import { GRADING_SYSTEMS } from '../src/rules/grades/systems';
import { GRADING_SYSTEM_IDS } from '../src/types/grading';
import { DESTINATIONS, SUBJECTS, VISA_TOPICS } from '../src/types/university';
import { day, flag, knownId, list, number, optional, source, text, url, year } from './cells';
import { ALL_FIELDS } from './fields';

// What one row of each table must hold.

const country = z.enum(DESTINATIONS);
const subject = z.enum(SUBJECTS);

export const universityRow = z.object({
  id: text,
  name: text,
  country,
  city: text,
  region: optional(text),
  living_area: optional(text),
  website: url,
  aliases: list(text),
});

export const rankingTableRow = z.object({ id: text, body: text, title: text, ...source });

export const majorRow = z.object({
  id: text,
  name: text,
  subject,
  career: text,
  us_median_pay: number,
  entry_education: text,
  title: text,
  ...source,
});

export const livingCostRow = z.object({
  country,
  area: optional(text),
  amount: number,
  period: z.enum(['year', 'month']),
  scope: text,
  ...source,
});

export const visaRow = z
  .object({ country, topic: z.enum(VISA_TOPICS), fact: text, checked_on: day, ...source })
  .omit({ year: true });

export const unlistedRow = z.object({ name: text, reason: text, url });

type KnownIds = Record<'universities' | 'rankingTables' | 'majors', string[]>;

/** The rows that name ids from the tables above. */
export function linkedRows(ids: KnownIds) {
  const university = knownId('university', ids.universities);
  const majors = list(knownId('major', ids.majors));
  const appliesTo = knownId('university or country', [...ids.universities, ...DESTINATIONS]);

  const figure = z
    .object({
      university,
      field: knownId('field', Object.keys(ALL_FIELDS)),
      value: number,
      value_max: optional(number),
      scope: text,
      title: text,
      ...source,
    })
    .refine(row => ALL_FIELDS[row.field]?.unit !== 'share' || (row.value_max ?? row.value) <= 1, {
      path: ['value'],
      error: 'is a rate, so it must be between 0 and 1',
    })
    .refine(row => row.value_max === null || row.value_max > row.value, {
      path: ['value_max'],
      error: 'must be above the value',
    });

  const programme = z
    .object({
      university,
      programme: text,
      school: optional(text),
      degree: optional(text),
      subjects: list(subject),
      majors,
      status: z.enum(['open', 'closed']),
      japanese_required: optional(z.enum(['no', 'language-classes', 'later-years', 'at-entry'])),
      intake_months: list(number.pipe(z.int().min(1).max(12))),
      years: optional(number),
      tuition: optional(number),
      admission_fee: optional(number),
      ielts_min: optional(number),
      toefl_min: optional(number),
      applicants: optional(number),
      admitted: optional(number),
      admissions_year: optional(year),
      note: optional(text),
      ...source,
      year: optional(year),
    })
    .refine(
      row =>
        row.year !== null ||
        (row.tuition ?? row.admission_fee ?? row.ielts_min ?? row.toefl_min) === null,
      {
        path: ['year'],
        error: 'is missing for its figures',
      },
    )
    .refine(row => row.admissions_year !== null || (row.applicants ?? row.admitted) === null, {
      path: ['admissions_year'],
      error: 'is missing for its admission numbers',
    });

  const scholarship = z
    .object({
      id: text,
      name: text,
      provider: text,
      countries: list(country),
      universities: list(university),
      nationalities: list(knownId('country', ['any', ...COUNTRY_CODES])),
      excluded_nationalities: list(knownId('country', COUNTRY_CODES)),
      amount: optional(number),
      amount_max: optional(number),
      currency: optional(text),
      period: optional(z.enum(['year', 'month', 'once'])),
      max_years: optional(number),
      covers: text,
      need_based: flag,
      min_grade: optional(number),
      min_grade_system: optional(z.enum(GRADING_SYSTEM_IDS)),
      other_conditions: optional(text),
      how_to_apply: optional(text),
      deadline: optional(day),
      ...source,
    })
    .omit({ publisher: true })
    .refine(row => (row.amount ?? row.amount_max) === null || (row.currency && row.period), {
      path: ['amount'],
      error: 'needs a currency and a period',
    })
    .refine(
      row =>
        row.min_grade === null ||
        (row.min_grade_system && GRADING_SYSTEMS[row.min_grade_system].kind === 'overall'),
      {
        path: ['min_grade'],
        error: 'needs a grading system with one overall result',
      },
    );

  return {
    figure,
    programme,
    scholarship,
    ranking: z.object({
      university,
      table: knownId('ranking table', ids.rankingTables),
      ranked_subject: optional(text),
      subject: optional(subject),
      rank: number,
      rank_to: optional(z.union([z.literal('+'), number])),
      tied: flag,
    }),
    teaching: z.object({ university, subjects: list(subject), majors, scope: text, ...source }),
    laureate: z.object({ university, name: text, honour: text, died: optional(year), ...source }),
    essay: z.object({ applies_to: appliesTo, fact: text, ...source }),
    deadline: z.object({
      applies_to: appliesTo,
      title: text,
      date: day,
      note: optional(text),
      ...source,
    }),
  };
}
