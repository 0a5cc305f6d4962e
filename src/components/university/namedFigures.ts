import { FEE_STATUS_NOTE, FIELD_LABELS } from '../../constants/labels';
import { detailOf } from '../../data/details';
import type { Listing } from '../../rules/listing';
import { explainTuition } from '../../rules/tuition';
import type { Student } from '../../types/student';
import type { FigureField, University } from '../../types/university';
import type { NamedFigure } from '../figures/FigureSheet';

export const RANKING_BODIES = ['QS', 'THE', 'ARWU'];

export function fieldOf(university: University, field: FigureField): NamedFigure {
  const figures = { ...university, ...detailOf(university) };
  return { name: FIELD_LABELS[field], figure: figures[field], website: university.website };
}

export function tuitionOf({ university, tuition }: Listing, student: Student): NamedFigure {
  return {
    ...fieldOf(university, tuition.rate),
    reason: `${explainTuition(university, student)} ${FEE_STATUS_NOTE}`,
  };
}

/** For a year if the university gives that, or else for a month. */
export function livingCostOf(university: University): NamedFigure {
  return fieldOf(university, detailOf(university).livingCost ? 'livingCost' : 'livingCostMonthly');
}

export function worldRankOf(university: University, body: string): NamedFigure {
  const ranking = detailOf(university).rankings.find(entry => entry.body === body);
  return {
    name: `${body} world ranking`,
    figure: ranking?.rank ?? null,
    website: university.website,
  };
}
