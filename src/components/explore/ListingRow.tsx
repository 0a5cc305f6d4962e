import { memo } from 'react';
import { FIELD_LABELS } from '../../constants/labels';
import { SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { flagOf, placeOf } from '../../rules/countries';
import { describeFigure } from '../../rules/figures';
import type { Listing } from '../../rules/listing';
import { PLACEMENT_NAMES } from '../../rules/pools';
import { countOf, dotted, spoken } from '../../utils/words';
import { FigureValue } from '../figures/FigureValue';
import { Inline, Meta, Rest, Ruled, Tappable, Text, Tile } from '../ui';
import { PoolBadge, PoolCaution } from '../university/PoolBadge';

interface ListingRowProps {
  listing: Listing;
  /** Its range of rates runs past the tuition ceiling. */
  hasHigherRates: boolean;
  /** The list is sorted by acceptance rate, so each row gives its own. */
  showsAcceptance: boolean;
  /** It is the one open beside the list, on a tablet. */
  isOpen: boolean;
  onOpen(id: string): void;
}

export const ListingRow = memo(function ListingRow({
  listing,
  hasHigherRates,
  showsAcceptance,
  isOpen,
  onOpen,
}: ListingRowProps) {
  const { isLargeText } = useLayout();
  const { university, tuition, pool, caution } = listing;
  const programmes = university.englishProgrammeCount;
  const place = dotted(
    placeOf(university),
    programmes !== null && `${countOf(programmes, 'degree')} in English`,
  );
  const note = dotted(
    tuition.beside &&
      `${FIELD_LABELS[tuition.beside.rate]}: ${describeFigure(tuition.beside.figure)}`,
    tuition.rate === 'tuitionInState' && FIELD_LABELS.tuitionInState,
    hasHigherRates && 'Some rates are higher',
    showsAcceptance &&
      `${FIELD_LABELS.acceptanceRate}: ${describeFigure(university.acceptanceRate)}`,
  );
  const align = isLargeText ? 'left' : 'right';

  return (
    <Tappable
      label={spoken(
        university.name,
        place,
        PLACEMENT_NAMES[pool],
        caution,
        `tuition ${describeFigure(tuition.figure)}`,
        note,
      )}
      onPress={() => onOpen(university.id)}>
      <Ruled>
        <Inline gap="md" align="flex-start">
          {!isLargeText && (
            <Tile tone={isOpen ? 'accent' : 'muted'}>
              <Text preset="section">{flagOf(university.country)}</Text>
            </Tile>
          )}
          <Rest gap="hair">
            <Text preset="strong" ink={isOpen ? 'accent' : 'text'}>
              {university.name}
            </Text>
            <Meta style={{ marginBottom: SPACE.xs }}>{place}</Meta>
            <FigureValue
              figure={tuition.figure}
              isInline
              title={<PoolBadge standing={listing} />}
              subtitle={<PoolCaution standing={listing} />}
            />
            {note !== '' && <Meta align={align}>{note}</Meta>}
          </Rest>
        </Inline>
      </Ruled>
    </Tappable>
  );
});
