import { shortNameOf } from '../../data/offerNames';
import { useAppSelector } from '../../hooks/store';
import type { AwardMatch } from '../../rules/awards/match';
import { formatMoney } from '../../rules/money';
import { grantToMatch } from '../../rules/offers/appeal';
import { leadersOf, priceOffer } from '../../rules/offers/compare';
import { formatNetCost } from '../../rules/offers/wording';
import { selectConverter } from '../../store/selectors/student';
import { countOf } from '../../utils/words';
import { AwardRow } from '../awards/AwardRow';
import { Callout, Card, Column, Meta, Rows, Text } from '../ui';
import { OfferFlags, OfferHeading, type ComparedOfferProps } from './OfferSummary';

/** An offer's four-year cost, and the two ways to lower it: an appeal and more scholarships. */
export function AidCard({
  priced,
  compared,
  awards,
}: ComparedOfferProps & { awards: AwardMatch[] }) {
  const converter = useAppSelector(selectConverter);
  const { offer, cost } = priced;
  const cheapest = leadersOf(compared)?.lowest;
  const extraGrant = cheapest && grantToMatch(priced, cheapest);
  const span =
    offer.years > cost.years
      ? `First ${cost.years} years. All ${offer.years}: ${formatNetCost(priceOffer(offer, converter, 'wholeDegree'))}`
      : countOf(offer.years, 'year');

  return (
    <Card>
      <OfferHeading priced={priced} compared={compared} />
      <Column gap="hair">
        <Text preset="keyNumber">{formatNetCost(priced)}</Text>
        <Meta>{span}</Meta>
        <OfferFlags priced={priced} />
      </Column>
      {!!extraGrant && (
        <Callout tone="info" icon="chatbubble-ellipses">
          {`Another ${formatMoney(extraGrant, offer.currency)} of grant a year would match ${shortNameOf(cheapest.offer)}. That is the number to take to an appeal.`}
        </Callout>
      )}
      {awards.length === 0 ? (
        <Meta>No matched scholarships to apply for here.</Meta>
      ) : (
        <Column gap="none">
          <Text preset="label" ink="muted">
            Not yet applied for
          </Text>
          <Rows>
            {awards.map(match => (
              <AwardRow key={match.award.id} match={match} />
            ))}
          </Rows>
        </Column>
      )}
    </Card>
  );
}
