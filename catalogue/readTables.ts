import { join } from 'node:path';
import { problemAt, readTable, refuse } from './readTable';
import {
  linkedRows,
  livingCostRow,
  majorRow,
  rankingTableRow,
  universityRow,
  unlistedRow,
  visaRow,
} from './rows';

/**
 * Reads and checks every table in a folder, leaving out the Japanese programmes that do not
 * qualify.
 */
export function readTables(folder: string) {
  const file = (name: string) => join(folder, `${name}.csv`);

  const universities = readTable(file('universities'), universityRow, ['id']);
  const rankingTables = readTable(file('ranking_tables'), rankingTableRow, ['id']);
  const majors = readTable(file('majors'), majorRow, ['id', 'career']);
  const linked = linkedRows({
    universities: universities.map(row => row.id),
    rankingTables: rankingTables.map(row => row.id),
    majors: majors.map(row => row.id),
  });

  const programmes = readTable(file('japan_programmes'), linked.programme, [
    'university',
    'programme',
    'school',
  ])
    .filter(row => row.status === 'open')
    .filter(row => row.japanese_required === 'no' || row.japanese_required === 'language-classes');
  refuse(
    universities.flatMap(({ id, country }, index) =>
      country === 'JP' && !programmes.some(row => row.university === id)
        ? problemAt('universities.csv', index, `${id} has no open English-taught programme`)
        : [],
    ),
  );

  return {
    universities,
    rankingTables,
    majors,
    programmes,
    figures: readTable(file('figures'), linked.figure, ['university', 'field']),
    rankings: readTable(file('rankings'), linked.ranking, [
      'university',
      'table',
      'ranked_subject',
    ]),
    teaching: readTable(file('teaching'), linked.teaching, ['university']),
    laureates: readTable(file('faculty'), linked.laureate, ['university', 'name', 'year']),
    essays: readTable(file('essays'), linked.essay, ['applies_to', 'fact']),
    deadlines: readTable(file('deadlines'), linked.deadline, ['applies_to', 'title', 'date']),
    scholarships: readTable(file('scholarships'), linked.scholarship, ['id']),
    livingCosts: readTable(file('living_costs'), livingCostRow, ['country', 'area']),
    visaNotes: readTable(file('visa_notes'), visaRow, ['country', 'fact']),
    unlisted: readTable(file('japan_not_listed'), unlistedRow, ['name']),
  };
}

export type Tables = ReturnType<typeof readTables>;
export type Row<Table extends keyof Tables> = Tables[Table][number];
