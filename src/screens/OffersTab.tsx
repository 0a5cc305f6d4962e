import { useNavigation } from '@react-navigation/native';
import { NoOffers } from '../components/offers/NoOffers';
import { RatesDate } from '../components/offers/RatesNote';
import { VerdictCard } from '../components/offers/VerdictCard';
import { Callout, Chip, IconTile, Row, RowCard, Screen, Section, TabTitle } from '../components/ui';
import { VaultRow } from '../components/vault/VaultRow';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { converterTo } from '../rules/exchange';
import { leadersOf, priceOffer } from '../rules/offers/compare';
import { describeMissing, describeSurplus, formatNetCost } from '../rules/offers/wording';
import {
  selectChosenOffer,
  selectComparedOffers,
  selectNeedsRates,
} from '../store/selectors/offers';
import { offerChosen } from '../store/slices/offers';
import type { Offer } from '../types/saved';
import { countOf } from '../utils/words';

function OfferRow({ offer, isChosen }: { offer: Offer; isChosen: boolean }) {
  const navigation = useNavigation();
  const asOffered = priceOffer(offer, converterTo(offer.currency, null), 'wholeDegree');
  const missing = describeMissing(asOffered.cost.missing);
  const flag = missing ?? describeSurplus(asOffered);
  return (
    <Row
      title={offer.universityName}
      meta={`${formatNetCost(asOffered)} over ${countOf(offer.years, 'year')}`}
      note={flag ? { text: flag, ink: missing ? 'caution' : 'good' } : null}
      badge={isChosen ? { label: 'Chosen', tone: 'accent' } : null}
      onPress={() => navigation.navigate('OfferForm', { id: offer.id })}
    />
  );
}

export function OffersTab() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const compared = useAppSelector(state => selectComparedOffers(state, 'wholeDegree'));
  const chosen = useAppSelector(selectChosenOffer);
  const needsRates = useAppSelector(selectNeedsRates);
  const hasVerdict = leadersOf(compared) !== null;

  return (
    <Screen>
      <TabTitle icon="wallet" title="Offers">
        {compared.length > 0 && (
          <Chip icon="add" label="Add offer" onPress={() => navigation.navigate('OfferForm')} />
        )}
      </TabTitle>
      {chosen && (
        <Callout
          tone="good"
          icon="checkmark-circle"
          action={{ label: 'Undo', onPress: () => dispatch(offerChosen(null)) }}>
          {`You chose ${chosen.universityName}.`}
        </Callout>
      )}
      {hasVerdict && (
        <VerdictCard
          compared={compared}
          span="wholeDegree"
          onPress={() => navigation.navigate('Compare')}
        />
      )}
      {compared.length === 0 ? (
        <NoOffers />
      ) : (
        <RowCard>
          {compared.map(({ offer }) => (
            <OfferRow key={offer.id} offer={offer} isChosen={offer === chosen} />
          ))}
        </RowCard>
      )}
      {hasVerdict && needsRates && <RatesDate />}

      <Section title="Decide">
        <RowCard>
          <Row
            leading={<IconTile name="stats-chart" />}
            title="Compare"
            meta="Net cost in one currency"
            onPress={() => navigation.navigate('Compare')}
          />
          <Row
            leading={<IconTile name="options" />}
            title="What-If"
            meta="Try another grant, rent or rate"
            onPress={() => navigation.navigate('WhatIf')}
          />
          <Row
            leading={<IconTile name="ribbon" />}
            title="Aid Optimizer"
            meta="Appeals and scholarships to try"
            onPress={() => navigation.navigate('AidOptimizer')}
          />
          <VaultRow />
        </RowCard>
      </Section>
    </Screen>
  );
}
