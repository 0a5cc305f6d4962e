import { detailOf } from '../../data/details';
import { useAppSelector } from '../../hooks/store';
import type { Listing } from '../../rules/listing';
import { selectStudent } from '../../store/selectors/student';
import { FigureRow } from '../figures/FigureRow';
import { fieldOf, livingCostOf, tuitionOf } from './namedFigures';
import { PublishedRows } from './PublishedRows';

const NOT_IN_TOTALS = { text: 'For reference, not in any total', ink: 'muted' } as const;

/** What a year costs this student, with each near figure under its own name. */
export function YearlyCostRows({ listing }: { listing: Listing }) {
  const student = useAppSelector(selectStudent);
  const { university, tuition } = listing;
  const livingCost = livingCostOf(university);
  const { governmentLivingCost } = detailOf(university);
  return (
    <>
      <FigureRow label="Your tuition" {...tuitionOf(listing, student)} />
      {tuition.beside && (
        <FigureRow {...fieldOf(university, tuition.beside.rate)} note={NOT_IN_TOTALS} />
      )}
      <PublishedRows university={university} fields={['tuitionLaterYears', 'compulsoryFees']} />
      <FigureRow {...livingCost} />
      {!livingCost.figure && governmentLivingCost && (
        <FigureRow
          name={
            university.country === 'JP'
              ? 'Government survey of living costs'
              : 'Government’s visa minimum'
          }
          figure={governmentLivingCost}
          website={university.website}
          note={NOT_IN_TOTALS}
        />
      )}
    </>
  );
}
