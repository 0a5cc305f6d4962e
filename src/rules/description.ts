import type { UniversityDetail } from '../types/university';
import { listOf } from '../utils/words';
import { creditOf, formatFigure } from './figures';

type Facts = Pick<UniversityDetail, 'students' | 'internationalShare' | 'rankings'>;

/** A description made only of published size and ranks, each with its source. Null without any. */
export function describeUniversity({
  students,
  internationalShare,
  rankings,
}: Facts): string | null {
  const places = rankings.map(({ body, rank }) => `${formatFigure(rank)} (${body} ${rank.year})`);
  const isOneSource =
    students && internationalShare && creditOf(students) === creditOf(internationalShare);
  const size = [
    students &&
      `${formatFigure(students)} students${isOneSource ? '' : ` (${creditOf(students)})`}`,
    internationalShare &&
      `an international share of ${formatFigure(internationalShare)} (${creditOf(internationalShare)})`,
  ].filter(part => part !== null);

  const sentences = [];
  if (size.length > 0) sentences.push(`It has ${listOf(size)}.`);
  if (places.length > 0) sentences.push(`In the world it is ranked ${listOf(places)}.`);
  return sentences.join(' ') || null;
}
