import type { ReactNode } from 'react';
import { FIELD_LABELS } from '../../constants/labels';
import { SPACE } from '../../constants/theme';
import { useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import { describeFigure } from '../../rules/figures';
import type { Listing } from '../../rules/listing';
import { PLACEMENT_NAMES } from '../../rules/pools';
import { selectStudent } from '../../store/selectors/student';
import type { FigureField } from '../../types/university';
import { spoken } from '../../utils/words';
import { FigureSheet, type NamedFigure } from '../figures/FigureSheet';
import { FigureValue } from '../figures/FigureValue';
import { Fill, Meta, Ruled, Rows, SheetTrigger, Spread, Text } from '../ui';
import {
  fieldOf,
  livingCostOf,
  RANKING_BODIES,
  tuitionOf,
  worldRankOf,
} from '../university/namedFigures';
import { PoolBadge, PoolCaution } from '../university/PoolBadge';
import { YearlyTotal } from '../university/YearlyTotal';

const OUTCOMES: FigureField[] = ['acceptanceRate', 'gradRate', 'medianEarnings'];
const ENGLISH: FigureField[] = ['ieltsMin', 'toeflMin', 'toeflBandMin'];

const CELL = {
  justifyContent: 'flex-start',
  alignItems: 'flex-start',
  gap: SPACE.hair,
  paddingVertical: SPACE.sm,
} as const;

/** One line for each measure and one column for each university. Every cell opens its source. */
export function SideBySideTable({ listings }: { listings: Listing[] }) {
  const student = useAppSelector(selectStudent);
  const { isLargeText } = useLayout();

  const line = (title: string, cell: (listing: Listing, label: string) => ReactNode) => (
    <Ruled key={title} style={{ paddingBottom: 0 }}>
      <Text role="heading" preset="label" ink="muted">
        {title}
      </Text>
      <Spread align="flex-start">
        {listings.map(listing => (
          <Fill key={listing.university.id}>
            {isLargeText && <Meta ink="accent">{listing.university.shortName}</Meta>}
            {cell(listing, `${title} at ${listing.university.shortName}`)}
          </Fill>
        ))}
      </Spread>
    </Ruled>
  );

  const figureLine = (title: string, figureFor: (listing: Listing) => NamedFigure) =>
    line(title, (listing, label) => {
      const named = figureFor(listing);
      return (
        <SheetTrigger
          label={spoken(label, describeFigure(named.figure))}
          style={CELL}
          sheet={close => <FigureSheet {...named} onClose={close} />}>
          <FigureValue figure={named.figure} />
        </SheetTrigger>
      );
    });

  const fieldLine = (field: FigureField) =>
    figureLine(FIELD_LABELS[field], ({ university }) => fieldOf(university, field));

  return (
    <Rows>
      {line('Pool', (listing, label) => (
        <SheetTrigger
          label={spoken(label, PLACEMENT_NAMES[listing.pool], listing.caution)}
          style={CELL}
          sheet={close => (
            <FigureSheet {...fieldOf(listing.university, 'acceptanceRate')} onClose={close} />
          )}>
          <PoolBadge standing={listing} />
          <PoolCaution standing={listing} />
        </SheetTrigger>
      ))}
      {figureLine('Your tuition', listing => tuitionOf(listing, student))}
      {figureLine('Living cost', ({ university }) => livingCostOf(university))}
      {line('Yearly total', (listing, label) => (
        <YearlyTotal listing={listing} label={label} style={CELL}>
          {({ text, notes }) => (
            <>
              <Text preset="amount">{text}</Text>
              <Meta ink={notes ? 'caution' : 'muted'}>{notes || 'before aid'}</Meta>
            </>
          )}
        </YearlyTotal>
      ))}
      {OUTCOMES.map(fieldLine)}
      {RANKING_BODIES.map(body =>
        figureLine(`${body} world ranking`, ({ university }) => worldRankOf(university, body)),
      )}
      {ENGLISH.map(fieldLine)}
    </Rows>
  );
}
