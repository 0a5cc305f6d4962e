import { useAppSelector } from '../../hooks/store';
import { isDueWithin, isOverdue } from '../../rules/deadlines/order';
import { formatExactMoney } from '../../rules/money';
import { selectToday } from '../../store/selectors/clock';
import { selectDeadlines } from '../../store/selectors/deadlines';
import { selectShortlist } from '../../store/selectors/listings';
import { selectComparedOffers, selectNeedsRates } from '../../store/selectors/offers';
import { selectProfile } from '../../store/selectors/student';
import { DeadlineSummary } from '../deadlines/DeadlineRow';
import { CostLegend } from '../offers/CostBar';
import { OfferSummary } from '../offers/OfferSummary';
import { RatesDate } from '../offers/RatesNote';
import { VerdictCard } from '../offers/VerdictCard';
import { BalanceCallout } from '../shortlist/BalanceCallout';
import { PoolCounts } from '../shortlist/PoolCounts';
import { Callout, Card, RowCard, Section } from '../ui';

const DAYS_AHEAD = 30;

export function ParentDeadlines() {
  const today = useAppSelector(selectToday);
  const pressing = useAppSelector(selectDeadlines).filter(
    deadline => isOverdue(deadline, today) || isDueWithin(deadline, DAYS_AHEAD, today),
  );
  return (
    <Section title="Deadlines" note={`Anything overdue, and the next ${DAYS_AHEAD} days.`}>
      {pressing.length === 0 ? (
        <Callout icon="calendar">Nothing they have entered is due soon.</Callout>
      ) : (
        <RowCard>
          {pressing.map(deadline => (
            <DeadlineSummary key={deadline.id} deadline={deadline} />
          ))}
        </RowCard>
      )}
    </Section>
  );
}

export function ParentShortlist() {
  const shortlist = useAppSelector(selectShortlist);
  return (
    <Section
      title="Their shortlist"
      note="From the hardest to get into, a Long Shot, to the likeliest, a Safety.">
      <PoolCounts shortlist={shortlist} />
      {shortlist.length > 0 && <BalanceCallout isReadOnly />}
    </Section>
  );
}

export function ParentOffers() {
  const compared = useAppSelector(state => selectComparedOffers(state, 'wholeDegree'));
  const needsRates = useAppSelector(selectNeedsRates);
  const budget = useAppSelector(selectProfile).yearlyBudget;
  const budgetNote = budget
    ? `Your budget is ${formatExactMoney(budget.amount, budget.currency)} a year.`
    : 'No budget is set.';
  return (
    <Section title="What each offer costs" note={`The whole degree, after grants. ${budgetNote}`}>
      {compared.length === 0 && (
        <Callout icon="mail-open">No offers have been entered yet.</Callout>
      )}
      {compared.length > 1 && <VerdictCard compared={compared} span="wholeDegree" />}
      {compared.map(priced => (
        <Card key={priced.offer.id}>
          <OfferSummary priced={priced} compared={compared} />
        </Card>
      ))}
      {compared.some(({ rate }) => rate !== null) && <CostLegend />}
      {compared.length > 0 && needsRates && <RatesDate />}
    </Section>
  );
}
