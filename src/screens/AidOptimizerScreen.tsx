import { AwardRow } from '../components/awards/AwardRow';
import { AidCard } from '../components/offers/AidCard';
import { NoOffers } from '../components/offers/NoOffers';
import { RatesNote } from '../components/offers/RatesNote';
import { VerdictCard } from '../components/offers/VerdictCard';
import { BackHeader, Button, Meta, RowCard, Screen, Section } from '../components/ui';
import { findUniversity } from '../data/universities';
import { useAppSelector } from '../hooks/store';
import { useFreshRates } from '../hooks/useFreshRates';
import type { ScreenProps } from '../navigation/routes';
import { isUsableAt } from '../rules/awards/conditions';
import type { AwardMatch } from '../rules/awards/match';
import type { PricedOffer } from '../rules/offers/compare';
import { selectAwardsToApplyFor } from '../store/selectors/awards';
import { selectComparedOffers, selectNeedsRates } from '../store/selectors/offers';

function goesWith({ award }: AwardMatch, { offer }: PricedOffer): boolean {
  const university = findUniversity(offer.universityId);
  return university !== undefined && isUsableAt(award, university);
}

export function AidOptimizerScreen({ navigation }: ScreenProps<'AidOptimizer'>) {
  const compared = useAppSelector(state => selectComparedOffers(state, 'firstFourYears'));
  const awards = useAppSelector(selectAwardsToApplyFor);
  const needsRates = useAppSelector(selectNeedsRates);
  const elsewhere = awards.filter(match => !compared.some(priced => goesWith(match, priced)));
  useFreshRates();

  return (
    <Screen header={<BackHeader title="Aid Optimizer" />}>
      {compared.length === 0 ? (
        <NoOffers />
      ) : (
        <VerdictCard compared={compared} span="firstFourYears" />
      )}
      {compared.map(priced => (
        <AidCard
          key={priced.offer.id}
          priced={priced}
          compared={compared}
          awards={awards.filter(match => goesWith(match, priced))}
        />
      ))}
      {needsRates && <RatesNote />}
      {elsewhere.length > 0 && (
        <Section
          title="Where you have no offer yet"
          note="Matched scholarships that you have not applied for.">
          <RowCard>
            {elsewhere.map(match => (
              <AwardRow key={match.award.id} match={match} />
            ))}
          </RowCard>
        </Section>
      )}
      <Button
        kind="secondary"
        icon="ribbon-outline"
        label="All scholarships"
        onPress={() => navigation.navigate('Scholarships')}
      />
      <Meta align="center">
        A scholarship lowers no total until you win it and add it to an offer’s grant.
      </Meta>
    </Screen>
  );
}
