import { shortNameOf } from '../../data/offerNames';
import { formatRate } from '../../rules/exchange';
import { formatMoney } from '../../rules/money';
import { isLowest } from '../../rules/offers/compare';
import { levellingRate, type Outcome } from '../../rules/offers/scenario';
import { describeSurplus, formatNetCost } from '../../rules/offers/wording';
import { Card, Meta } from '../ui';
import { OutcomeRow } from './OutcomeRow';

/** Spare room on the bars, so that moving one does not rescale the others. */
const HEADROOM = 1.2;

function describeOutcome({ leaders, hasNewLeader }: Outcome): string {
  if (!leaders) return 'Ranking needs two complete offers and a rate for each currency.';
  const [lowest, next] = [leaders.lowest, leaders.next].map(({ offer }) => shortNameOf(offer));
  if (leaders.margin === 0) return `${lowest} and ${next} are level.`;

  const lead = `${lowest} is ${hasNewLeader ? 'now ' : ''}lowest, by ${formatMoney(leaders.margin, leaders.lowest.currency)}.`;
  const level = levellingRate(leaders);
  return level
    ? `${lead} Level with ${next} at 1 ${level.from} = ${formatRate(level.rate)} ${level.to}.`
    : lead;
}

export function OutcomeCard({ outcome }: { outcome: Outcome }) {
  const compared = outcome.rows.map(({ priced }) => priced);
  const converted = outcome.rows.filter(({ priced }) => priced.rate !== null);
  const fullAt = Math.max(
    1,
    ...converted.flatMap(({ priced, change }) => [
      priced.amount,
      (priced.amount - change) * HEADROOM,
    ]),
  );
  return (
    <Card>
      <Meta>Net cost of the whole degree</Meta>
      {outcome.rows.map(({ priced, change }) => (
        <OutcomeRow
          key={priced.offer.id}
          name={shortNameOf(priced.offer)}
          total={formatNetCost(priced)}
          surplus={describeSurplus(priced)}
          change={change}
          currency={priced.currency}
          share={priced.rate === null ? null : priced.amount / fullAt}
          isLowest={isLowest(priced, compared)}
        />
      ))}
      <Meta ink="text" aria-live="polite">
        {describeOutcome(outcome)}
      </Meta>
    </Card>
  );
}
