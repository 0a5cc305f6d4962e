import { FigureRow } from '../figures/FigureRow';
import { RowCard } from '../ui';

/** Stands in for a whole list that no source gives. */
export function NotPublished({ name, website }: { name: string; website: string }) {
  return (
    <RowCard>
      <FigureRow name={name} figure={null} website={website} />
    </RowCard>
  );
}
