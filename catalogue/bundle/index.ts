import type { Bundle } from '../../src/data/bundle';
import type { Tables } from '../readTables';
import { toAward } from './awards';
import { bundleMajors } from './majors';
import { bundlePublishers } from './publishers';
import { sourceOf } from './source';
import { bundleUniversities } from './universities';

/** Turns the checked tables into the shapes the app reads. Each key becomes one JSON file. */
export function bundle(tables: Tables): Bundle {
  const entries = bundleUniversities(tables);
  return {
    universities: entries.map(({ university }) => university),
    details: entries.map(({ university, detail }) => ({ id: university.id, ...detail })),
    awards: tables.scholarships.map(row => toAward(row, tables.universities)),
    majors: bundleMajors(tables.majors),
    unlisted: tables.unlisted,
    publishers: bundlePublishers(tables),
    deadlines: tables.deadlines.map(row => ({
      appliesTo: row.applies_to,
      title: row.title,
      due: row.date,
      note: row.note,
      ...sourceOf(row),
    })),
    visaFacts: tables.visaNotes.map(row => ({
      country: row.country,
      topic: row.topic,
      text: row.fact,
      checkedOn: row.checked_on,
      ...sourceOf({ ...row, year: row.checked_on.slice(0, 4) }),
    })),
  };
}
