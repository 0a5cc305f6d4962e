import { useAppSelector } from '../../hooks/store';
import { formatMoney } from '../../rules/money';
import { checkBudget } from '../../rules/offers/budget';
import { isLowest, type PricedOffer } from '../../rules/offers/compare';
import {
  describeLoans,
  describeMissing,
  describeSurplus,
  formatNetCost,
  RATES_UNAVAILABLE,
} from '../../rules/offers/wording';
import { selectChosenOffer } from '../../store/selectors/offers';
import { selectConverter, selectProfile } from '../../store/selectors/student';
import { countOf, dotted } from '../../utils/words';
import { Badge, Column, Fill, Meta, Spread, Text, Wrap } from '../ui';
import { CostBar } from './CostBar';

const BUDGET_INKS = { within: 'good', over: 'caution', unknown: 'muted' } as const;

const barLength = ({ rate, amount, grants }: PricedOffer) =>
  rate === null ? 0 : Math.max(amount, 0) + grants;

export interface ComparedOfferProps {
  priced: PricedOffer;
  /** All the offers on show, this one included. */
  compared: PricedOffer[];
}

export function OfferHeading({ priced, compared }: ComparedOfferProps) {
  const isChosen = useAppSelector(selectChosenOffer)?.id === priced.offer.id;
  return (
    <Spread>
      <Fill>
        <Text role="heading" preset="strong">
          {priced.offer.universityName}
        </Text>
      </Fill>
      {isChosen && <Badge tone="accent" label="Chosen" />}
      {isLowest(priced, compared) && <Badge tone="good" label="Lowest" />}
      {!priced.isRanked && <Badge tone="caution" label="Not ranked" />}
    </Spread>
  );
}

/** Why an offer is not ranked, or why its cost is below nothing. */
export function OfferFlags({ priced }: { priced: PricedOffer }) {
  const missing = describeMissing(priced.cost.missing);
  const surplus = describeSurplus(priced);
  return (
    <>
      {priced.rate === null && <Meta ink="caution">{RATES_UNAVAILABLE}</Meta>}
      {missing && <Meta ink="caution">{missing}</Meta>}
      {surplus && <Meta ink="good">{surplus}</Meta>}
    </>
  );
}

/**
 * An offer's net cost with its bar and every flag that qualifies it. Nothing here can be tapped.
 */
export function OfferSummary({ priced, compared }: ComparedOfferProps) {
  const { yearlyBudget } = useAppSelector(selectProfile);
  const converter = useAppSelector(selectConverter);
  const { offer, rate, currency, amount, grants } = priced;
  const budget = yearlyBudget && checkBudget(offer, yearlyBudget, converter);
  const original =
    rate !== null &&
    currency !== offer.currency &&
    formatNetCost({ ...priced, amount: amount / rate, currency: offer.currency });
  const loans = describeLoans(priced);

  return (
    <>
      <OfferHeading priced={priced} compared={compared} />
      <Wrap style={{ justifyContent: 'space-between', rowGap: 0 }}>
        <Text preset="keyNumber">{formatNetCost(priced)}</Text>
        <Meta>{dotted(countOf(offer.years, 'year'), original)}</Meta>
      </Wrap>
      {rate !== null && (
        <CostBar
          label={`You pay ${formatNetCost(priced)}. Grants cover ${formatMoney(grants, currency)}.`}
          parts={[
            { amount, colour: 'text' },
            { amount: grants, colour: 'grants' },
          ]}
          fullAt={Math.max(...compared.map(barLength))}
        />
      )}
      <Column gap="hair">
        <OfferFlags priced={priced} />
        {budget && <Meta ink={BUDGET_INKS[budget.state]}>{budget.text}</Meta>}
        {loans && <Meta>{loans}</Meta>}
      </Column>
    </>
  );
}
