import type { FigureField, University } from '../../types/university';
import { FigureRow } from '../figures/FigureRow';
import { fieldOf } from './namedFigures';

/** For fields that apply only to some universities: a row for each one that this university has. */
export function PublishedRows({
  university,
  fields,
}: {
  university: University;
  fields: FigureField[];
}) {
  return fields
    .map(field => fieldOf(university, field))
    .filter(({ figure }) => figure)
    .map(named => <FigureRow key={named.name} {...named} />);
}
