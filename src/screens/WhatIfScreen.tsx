import { NoOffersScreen } from '../components/offers/NoOffers';
import { RatesNote } from '../components/offers/RatesNote';
import { BackHeader, Chip, Meta, Rail, RowCard, Screen, Section } from '../components/ui';
import { AmountLever } from '../components/whatIf/AmountLever';
import { OutcomeCard } from '../components/whatIf/OutcomeCard';
import { RateLever } from '../components/whatIf/RateLever';
import { shortNameOf } from '../data/offerNames';
import { useWhatIf } from '../hooks/screens/useWhatIf';

export function WhatIfScreen() {
  const {
    offers,
    edited,
    setEditedId,
    foreignCurrencies,
    scenario,
    outcome,
    change,
    reset,
    resetCount,
  } = useWhatIf();
  if (!edited) return <NoOffersScreen title="What-If" />;

  return (
    <Screen header={<BackHeader title="What-If" action={{ label: 'Reset', onPress: reset }} />}>
      <OutcomeCard outcome={outcome} />
      <Rail role="radiogroup" aria-label="Offer to change">
        {offers.map(offer => (
          <Chip
            key={offer.id}
            role="radio"
            label={shortNameOf(offer)}
            isOn={offer === edited}
            onPress={() => setEditedId(offer.id)}
          />
        ))}
      </Rail>
      <RowCard key={`${edited.id} ${resetCount}`}>
        <AmountLever
          offer={edited}
          part="grants"
          changedTo={scenario.grants[edited.id]}
          onChange={change}
        />
        <AmountLever
          offer={edited}
          part="livingCosts"
          changedTo={scenario.livingCosts[edited.id]}
          onChange={change}
        />
      </RowCard>

      {foreignCurrencies.length > 0 && (
        <Section title="Exchange rates">
          <RowCard key={resetCount}>
            {foreignCurrencies.map(currency => (
              <RateLever
                key={currency}
                currency={currency}
                changedTo={scenario.rates[currency]}
                onChange={change}
              />
            ))}
          </RowCard>
          <RatesNote />
        </Section>
      )}
      <Meta align="center">Nothing here changes your saved offers.</Meta>
    </Screen>
  );
}
