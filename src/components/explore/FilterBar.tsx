import { useState } from 'react';
import type { Explore } from '../../hooks/screens/useExplore';
import { useAppSelector } from '../../hooks/store';
import { countryInSentence, countryName } from '../../rules/countries';
import { hasFilters, NO_FILTERS } from '../../rules/explore/filters';
import { formatMoney } from '../../rules/money';
import { PLACEMENT_NAMES } from '../../rules/pools';
import { selectProfile } from '../../store/selectors/student';
import { dotted, spoken } from '../../utils/words';
import { Chip, Column, Fill, Inline, Meta, Rail, Spread, TextButton } from '../ui';
import { CountrySheet, PoolSheet, SubjectSheet } from './OptionSheets';
import { SORT_LABELS, SortSheet } from './SortSheet';
import { TuitionSheet } from './TuitionSheet';

const SHEETS = {
  Country: CountrySheet,
  Pool: PoolSheet,
  Tuition: TuitionSheet,
  Subject: SubjectSheet,
  Sort: SortSheet,
};
type SheetName = keyof typeof SHEETS;

/** The one choice by name, or how many there are. */
const summarise = (names: string[], plural: string) =>
  names.length > 1 ? `${names.length} ${plural}` : names[0];

export function FilterBar({ explore }: { explore: Explore }) {
  const { nationality } = useAppSelector(selectProfile);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { filters, sort, converter, rows } = explore;
  const OpenSheet = openSheet && SHEETS[openSheet];
  const sortName = sort ? SORT_LABELS[sort.key].name : 'Best match';
  const whoseTuition = nationality
    ? `Tuition for a national of ${countryInSentence(nationality)}`
    : 'International tuition';

  const pill = (name: SheetName, choice: string | null | undefined) => (
    <Chip
      label={choice ?? name}
      spokenLabel={spoken(`${name} filter`, choice)}
      isOn={!!choice}
      opensSheet
      onPress={() => setOpenSheet(name)}
    />
  );

  return (
    <Column gap="none">
      <Rail>
        {pill('Country', summarise(filters.countries.map(countryName), 'countries'))}
        {pill(
          'Pool',
          summarise(
            filters.pools.map(pool => PLACEMENT_NAMES[pool]),
            'pools',
          ),
        )}
        {pill(
          'Tuition',
          filters.ceiling === null
            ? null
            : `Up to ${formatMoney(filters.ceiling, converter.currency)}`,
        )}
        {pill('Subject', filters.subject)}
      </Rail>
      <Spread>
        <Fill>
          <Meta aria-live="polite">{dotted(`${rows.length} found`, whoseTuition)}</Meta>
        </Fill>
        <Inline>
          {hasFilters(filters) && (
            <TextButton
              label="Clear"
              spokenLabel="Clear filters"
              onPress={() => explore.changeFilters(NO_FILTERS)}
            />
          )}
          <TextButton
            ink="muted"
            icon="swap-vertical"
            label={sortName}
            spokenLabel={`Sort, ${sortName}`}
            onPress={() => setOpenSheet('Sort')}
          />
        </Inline>
      </Spread>
      {OpenSheet && <OpenSheet explore={explore} onClose={() => setOpenSheet(null)} />}
    </Column>
  );
}
