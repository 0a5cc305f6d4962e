import type { Offer } from '../../types/saved';
import { formatMoney } from '../money';
import { leadersOf, type PricedOffer, type Span } from './compare';
import { describeLengthEffect, RATES_UNAVAILABLE } from './wording';

export interface Verdict {
  label: string;
  headline: string;
  detail: string;
}

const SPAN_WORDS: Record<Span, string> = {
  wholeDegree: 'over the whole degree',
  perYear: 'in an average year',
  firstFourYears: 'over the first four years',
};

function noVerdict(compared: PricedOffer[]): Verdict {
  const label = 'No lowest offer yet';
  if (compared.length < 2)
    return { label, headline: 'One offer so far', detail: 'It takes two to compare.' };

  const complete = compared.filter(({ cost }) => cost.missing.length === 0);
  return complete.length < 2
    ? {
        label,
        headline: 'Amounts are missing',
        detail: 'Two offers need their tuition and housing before they can be ranked.',
      }
    : { label, headline: RATES_UNAVAILABLE, detail: 'Amounts stay in their own currencies.' };
}

/** Which of some compared offers costs least, or why that cannot be said. */
export function verdictOn(
  compared: PricedOffer[],
  span: Span,
  nameOf: (offer: Offer) => string,
): Verdict {
  const leaders = leadersOf(compared);
  if (!leaders) return noVerdict(compared);

  const { lowest, next, margin } = leaders;
  const which = compared.some(({ rate }) => rate === null)
    ? 'the offers we can convert'
    : 'your complete offers';
  const label = compared.every(({ isRanked }) => isRanked)
    ? 'Lowest net cost'
    : `Lowest net cost of ${which}`;
  if (margin === 0) {
    return {
      label,
      headline: `${nameOf(lowest.offer)} and ${nameOf(next.offer)} are level`,
      detail: `They cost the same ${SPAN_WORDS[span]}.`,
    };
  }
  return {
    label,
    headline: `${nameOf(lowest.offer)}, by ${formatMoney(margin, lowest.currency)}${span === 'perYear' ? ' a year' : ''}`,
    detail:
      describeLengthEffect(leaders, span) ?? `Against ${nameOf(next.offer)}, ${SPAN_WORDS[span]}.`,
  };
}
