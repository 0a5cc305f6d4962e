import { JAPAN_COVERAGE } from '../../constants/labels';
import { countryName } from '../../rules/countries';
import { PLACEMENT_NAMES, PLACEMENTS, type Placement } from '../../rules/pools';
import { DESTINATIONS, SUBJECTS } from '../../types/university';
import { toggle } from '../../utils/toggle';
import { OptionRow, Rows } from '../ui';
import { FilterSheet, type ExploreSheetProps } from './FilterSheet';

const POOL_MEANINGS: Record<Placement, string> = {
  longShot: 'Admits under 10%, or is far above your grades',
  reach: 'Harder than your grades',
  match: 'About level with your grades',
  safety: 'Your grades are well above its difficulty',
  needsGrades: 'Waiting for the grades in your profile',
  unavailable: 'No acceptance rate is published',
};

export function CountrySheet(props: ExploreSheetProps) {
  const { filters, changeFilters, countWith } = props.explore;
  return (
    <FilterSheet {...props} title="Country" filter="countries">
      <Rows>
        {DESTINATIONS.map(country => (
          <OptionRow
            key={country}
            role="checkbox"
            label={countryName(country)}
            meta={country === 'JP' ? JAPAN_COVERAGE : undefined}
            count={countWith({ countries: [country] })}
            isOn={filters.countries.includes(country)}
            onPress={() => changeFilters({ countries: toggle(filters.countries, country) })}
          />
        ))}
      </Rows>
    </FilterSheet>
  );
}

export function PoolSheet(props: ExploreSheetProps) {
  const { filters, changeFilters, countWith } = props.explore;
  const counted = PLACEMENTS.map(pool => ({ pool, count: countWith({ pools: [pool] }) }));
  return (
    <FilterSheet {...props} title="Pool" filter="pools">
      <Rows>
        {counted
          .filter(({ pool, count }) => pool !== 'needsGrades' || count > 0)
          .map(({ pool, count }) => (
            <OptionRow
              key={pool}
              role="checkbox"
              label={PLACEMENT_NAMES[pool]}
              meta={POOL_MEANINGS[pool]}
              count={count}
              isOn={filters.pools.includes(pool)}
              onPress={() => changeFilters({ pools: toggle(filters.pools, pool) })}
            />
          ))}
      </Rows>
    </FilterSheet>
  );
}

export function SubjectSheet(props: ExploreSheetProps) {
  const { filters, changeFilters, countWith } = props.explore;
  return (
    <FilterSheet {...props} title="Subject" filter="subject">
      <Rows>
        {SUBJECTS.map(subject => (
          <OptionRow
            key={subject}
            label={subject}
            count={countWith({ subject })}
            isOn={filters.subject === subject}
            onPress={() => changeFilters({ subject })}
          />
        ))}
      </Rows>
    </FilterSheet>
  );
}
