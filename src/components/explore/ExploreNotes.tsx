import { JAPAN_COVERAGE } from '../../constants/labels';
import { useServices } from '../../context/services';
import type { Explore } from '../../hooks/screens/useExplore';
import { useAppSelector } from '../../hooks/store';
import { RATES_UNAVAILABLE } from '../../rules/offers/wording';
import { selectRateCache } from '../../store/selectors/student';
import { listOf } from '../../utils/words';
import { RatesNote } from '../offers/RatesNote';
import { Callout } from '../ui';

/** What the list leaves out, and why. */
export function ExploreNotes({ explore }: { explore: Explore }) {
  const { links } = useServices();
  const cache = useAppSelector(selectRateCache);
  const { filters, sort, converter, unlisted, unknownCount, isShowingUnknown } = explore;
  const convertsTuition = filters.ceiling !== null || sort?.key === 'tuition';
  const canConvert = cache !== null && converter.rateFrom(cache.base) !== null;

  const causes = [];
  if (filters.ceiling !== null)
    causes.push(
      canConvert ? 'tuition is not published' : 'tuition is not published or has no exchange rate',
    );
  if (filters.subject) causes.push('subjects are not known');
  const because = `because their ${listOf(causes, 'or')}`;

  return (
    <>
      {filters.countries.includes('JP') && (
        <Callout tone="info" icon="language">
          {JAPAN_COVERAGE}
        </Callout>
      )}
      {unlisted.map(({ name, reason, url }) => (
        <Callout
          key={name}
          tone="info"
          action={{ label: 'Its page', onPress: () => links.openPage(url) }}>
          {`${name} is not listed. ${reason}`}
        </Callout>
      ))}
      {unknownCount > 0 && (
        <Callout
          action={{
            label: isShowingUnknown ? 'Back to results' : 'Show them',
            onPress: () => explore.setShowsUnknown(!isShowingUnknown),
          }}>
          {`${isShowingUnknown ? 'Showing the ' : ''}${unknownCount} left out ${because}.`}
        </Callout>
      )}
      {convertsTuition &&
        (cache && !canConvert ? (
          <Callout tone="caution">{`${RATES_UNAVAILABLE} for ${converter.currency}.`}</Callout>
        ) : (
          <RatesNote />
        ))}
    </>
  );
}
