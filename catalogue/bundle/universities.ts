import { SUBJECTS, type University, type UniversityDetail } from '../../src/types/university';
import { DETAIL_FIELDS, LIST_FIELDS } from '../fields';
import type { Row, Tables } from '../readTables';
import { figuresOf, governmentLivingCostOf, localCurrency } from './figures';
import { toProgramme } from './programmes';
import { subjectRankingsOf, worldRankingsOf } from './rankings';
import { shortNamer } from './shortNames';
import { sourceOf } from './source';

const ALPHABET = new Intl.Collator('en');

interface Entry {
  university: University;
  detail: UniversityDetail;
}

/** In Japan, only the English-taught programmes say what a university teaches and is ranked in. */
function japaneseTeaching(id: string, tables: Tables) {
  const rows = tables.programmes.filter(row => row.university === id);
  const subjects = SUBJECTS.filter(subject => rows.some(row => row.subjects.includes(subject)));
  return {
    subjects,
    majorIds: [...new Set(rows.flatMap(row => row.majors))],
    subjectRankings: subjectRankingsOf(id, subjects, tables),
    programmes: rows.map(toProgramme),
    teaching: null,
  };
}

function generalTeaching(id: string, tables: Tables) {
  const row = tables.teaching.find(({ university }) => university === id);
  return {
    subjects: row?.subjects ?? null,
    majorIds: row?.majors ?? [],
    subjectRankings: subjectRankingsOf(id, SUBJECTS, tables),
    programmes: [],
    teaching: row ? { text: row.scope, ...sourceOf(row) } : null,
  };
}

function toEntry(row: Row<'universities'>, shortName: string, tables: Tables): Entry {
  const { id, name, aliases, country, city, region, website } = row;
  const isJapanese = country === 'JP';
  const { subjects, ...taught } = isJapanese
    ? japaneseTeaching(id, tables)
    : generalTeaching(id, tables);
  const rankings = worldRankingsOf(id, tables);
  return {
    university: {
      id,
      name,
      shortName,
      alphabeticalPlace: tables.universities.filter(other => ALPHABET.compare(other.name, name) < 0)
        .length,
      aliases,
      country,
      city,
      region,
      currency: localCurrency(row),
      website,
      qsRank: rankings.find(({ body }) => body === 'QS')?.rank ?? null,
      subjects,
      englishProgrammeCount: isJapanese ? taught.programmes.length : null,
      ...figuresOf(row, LIST_FIELDS, tables),
    },
    detail: {
      ...figuresOf(row, DETAIL_FIELDS, tables),
      ...taught,
      rankings,
      governmentLivingCost: governmentLivingCostOf(row, tables),
      laureates: tables.laureates
        .filter(laureate => laureate.university === id)
        .map(laureate => ({
          name: laureate.name,
          honour: laureate.honour,
          died: laureate.died,
          ...sourceOf(laureate),
        })),
      essayFacts: tables.essays
        .filter(essay => essay.applies_to === id || essay.applies_to === country)
        .map(essay => ({ text: essay.fact, ...sourceOf(essay) })),
    },
  };
}

const UNRANKED = Number.MAX_SAFE_INTEGER;
const bestPlace = ({ detail }: Entry) =>
  Math.min(UNRANKED, ...detail.rankings.map(({ rank }) => rank.value));
const openness = ({ university }: Entry) => university.acceptanceRate?.value ?? 1;

/** Every university, the better known first: by its best world ranking, then the more selective. */
export function bundleUniversities(tables: Tables): Entry[] {
  const shortNameOf = shortNamer(tables.universities);
  return tables.universities
    .map(row => toEntry(row, shortNameOf(row), tables))
    .sort((a, b) => bestPlace(a) - bestPlace(b) || openness(a) - openness(b));
}
