import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/store';
import { explainPool, RATE_NOTES } from '../../rules/explainPool';
import { isExample } from '../../rules/figures';
import type { Listing } from '../../rules/listing';
import { LONG_SHOT_RATE } from '../../rules/pools';
import { selectProfile, selectStudent } from '../../store/selectors/student';
import { Button, Callout, Card, Heading, Meta, Spread } from '../ui';
import { PoolBadge } from './PoolBadge';
import { PoolGauge } from './PoolGauge';

export function StandingCard({ listing }: { listing: Listing }) {
  const navigation = useNavigation();
  const { scale } = useAppSelector(selectStudent);
  const { gradingSystem } = useAppSelector(selectProfile);
  const { acceptanceRate, country } = listing.university;
  const rate = acceptanceRate?.value ?? null;
  const countryNote = acceptanceRate && RATE_NOTES[country];

  return (
    <Card>
      <Spread>
        <Heading>Where you stand</Heading>
        <PoolBadge standing={listing} />
      </Spread>
      {scale !== null && rate !== null && rate >= LONG_SHOT_RATE && (
        <PoolGauge scale={scale} acceptanceRate={rate} />
      )}
      <Meta>{explainPool(scale, rate, gradingSystem)}</Meta>
      {countryNote && <Meta>{countryNote}</Meta>}
      {isExample(acceptanceRate) && <Meta>This rate covers example courses only.</Meta>}
      {listing.caution && (
        <Callout tone="caution">{`${listing.caution}. Do not count on it.`}</Callout>
      )}
      {listing.pool === 'needsGrades' && (
        <Button
          kind="secondary"
          label="Add your grades"
          onPress={() => navigation.navigate('ProfileEdit', { section: 'grades' })}
        />
      )}
    </Card>
  );
}
