import type { RankFigure } from '../../src/types/figure';
import type { Ranking, Subject, SubjectRanking } from '../../src/types/university';
import type { Row, Tables } from '../readTables';
import { sourceOf } from './source';

function rankFigure(row: Row<'rankings'>, table: Row<'rankingTables'>): RankFigure {
  return {
    value: row.rank,
    max: row.rank_to === '+' ? null : row.rank_to,
    unit: 'rank',
    isTied: row.tied,
    isOpenEnded: row.rank_to === '+',
    scope: row.ranked_subject
      ? `Place in the world for ${row.ranked_subject}`
      : 'Place in the world, for the whole university',
    title: table.title,
    ...sourceOf(table),
  };
}

function placesOf(universityId: string, tables: Tables) {
  const rows = tables.rankings.filter(row => row.university === universityId);
  return tables.rankingTables.flatMap(table =>
    rows
      .filter(row => row.table === table.id)
      .map(row => ({ row, body: table.body, rank: rankFigure(row, table) })),
  );
}

export function worldRankingsOf(universityId: string, tables: Tables): Ranking[] {
  return placesOf(universityId, tables)
    .filter(({ row }) => row.ranked_subject === null)
    .map(({ body, rank }) => ({ body, rank }));
}

/** Its places in the given subjects, best first. */
export function subjectRankingsOf(
  universityId: string,
  subjects: readonly Subject[],
  tables: Tables,
): SubjectRanking[] {
  return placesOf(universityId, tables)
    .flatMap(({ row, rank }) =>
      row.ranked_subject && row.subject && subjects.includes(row.subject)
        ? { name: row.ranked_subject, rank }
        : [],
    )
    .sort((a, b) => a.rank.value - b.rank.value);
}
