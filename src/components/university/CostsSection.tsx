import { detailOf } from '../../data/details';
import { useAppSelector } from '../../hooks/store';
import type { Listing } from '../../rules/listing';
import { selectStudent } from '../../store/selectors/student';
import type { FigureField } from '../../types/university';
import { FigureRow } from '../figures/FigureRow';
import { SourcedRow } from '../figures/SourcedRow';
import { Meta, RowCard, Section, Text } from '../ui';
import { fieldOf, tuitionOf } from './namedFigures';
import { PublishedRows } from './PublishedRows';
import { YearlyCostRows } from './YearlyCostRows';
import { YearlyTotal } from './YearlyTotal';

const RATES: FigureField[] = [
  'tuitionHome',
  'tuitionLocal',
  'tuitionEu',
  'tuitionInState',
  'tuitionOutState',
  'tuitionIntl',
];

export function CostsSection({ listing }: { listing: Listing }) {
  const student = useAppSelector(selectStudent);
  const { university, tuition } = listing;
  const otherRates = RATES.filter(
    rate =>
      rate !== tuition.rate && rate !== tuition.beside?.rate && fieldOf(university, rate).figure,
  );

  return (
    <>
      <Section title="A year here" note={tuitionOf(listing, student).reason}>
        <RowCard>
          <YearlyTotal listing={listing} label="Yearly total">
            {({ text, notes }) => (
              <SourcedRow>
                <Text>Yearly total</Text>
                <Text preset="keyNumber">{text}</Text>
                <Meta ink={notes ? 'caution' : 'muted'}>{notes || 'Before any aid'}</Meta>
              </SourcedRow>
            )}
          </YearlyTotal>
          <YearlyCostRows listing={listing} />
        </RowCard>
      </Section>

      {detailOf(university).admissionFee && (
        <Section title="Paid once">
          <RowCard>
            <FigureRow {...fieldOf(university, 'admissionFee')} />
          </RowCard>
        </Section>
      )}

      {otherRates.length > 0 && (
        <Section title="Other published rates">
          <RowCard>
            <PublishedRows university={university} fields={otherRates} />
          </RowCard>
        </Section>
      )}
    </>
  );
}
