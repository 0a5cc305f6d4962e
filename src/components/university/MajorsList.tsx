import type { Major } from '../../types/university';
import { countOf, dotted } from '../../utils/words';
import { FigureRow } from '../figures/FigureRow';
import { Disclosure, RowCard } from '../ui';

const US_WORKERS = { text: 'US median pay', ink: 'muted' } as const;

export function MajorsList({ majors, website }: { majors: Major[]; website: string }) {
  return (
    <RowCard>
      {majors.map(({ id, name, subject, careers }) => (
        <Disclosure
          key={id}
          title={name}
          meta={dotted(subject, countOf(careers.length, 'related career'))}>
          {careers.map(career => (
            <FigureRow
              key={career.name}
              name={career.name}
              figure={career.usMedianPay}
              website={website}
              note={US_WORKERS}
            />
          ))}
        </Disclosure>
      ))}
    </RowCard>
  );
}
