import { shortNameOf } from '../../data/offerNames';
import { useAppSelector } from '../../hooks/store';
import type { PricedOffer, Span } from '../../rules/offers/compare';
import { verdictOn } from '../../rules/offers/verdict';
import { SummaryCard } from '../ui';

export function VerdictCard({
  compared,
  span,
  onPress,
}: {
  compared: PricedOffer[];
  span: Span;
  onPress?(): void;
}) {
  const isLoading = useAppSelector(state => state.ratesRequest.status === 'loading');
  if (isLoading && compared.some(({ rate }) => rate === null)) {
    return (
      <SummaryCard
        label="Lowest net cost"
        headline="One moment…"
        detail="We are getting the exchange rates."
      />
    );
  }
  return <SummaryCard {...verdictOn(compared, span, shortNameOf)} onPress={onPress} />;
}
