import { capitalise, countOf, listOf } from '../../utils/words';
import { formatMoney } from '../money';
import type { Leaders, PricedOffer, Span } from './compare';
import type { RequiredPart } from './netCost';

export const RATES_UNAVAILABLE = 'Rates unavailable';

/** "US$157,573", or "At least US$158,251" while a part is missing. */
export function formatTotal(amount: number, currency: string, missing: RequiredPart[]): string {
  return `${missing.length > 0 ? 'At least ' : ''}${formatMoney(amount, currency)}`;
}

export const formatNetCost = ({ amount, currency, cost }: PricedOffer): string =>
  formatTotal(amount, currency, cost.missing);

/** "Housing is missing." Null for a complete offer. */
export function describeMissing(missing: RequiredPart[]): string | null {
  if (missing.length === 0) return null;
  return `${capitalise(listOf(missing))} ${missing.length > 1 ? 'are' : 'is'} missing.`;
}

export function describeSurplus({ amount, currency }: PricedOffer): string | null {
  return Math.round(amount) < 0
    ? `Grants exceed these costs by ${formatMoney(-amount, currency)}`
    : null;
}

/** In the offer's own currency, which is the one they are repaid in. */
export function describeLoans({ offer, cost }: PricedOffer): string | null {
  if (offer.loan === 0) return null;
  const [yearly, total] = [offer.loan, cost.loans].map(amount =>
    formatMoney(amount, offer.currency),
  );
  return `Loans of ${yearly} a year, ${total} in all, not subtracted`;
}

/** Says so when the lowest offer wins over this span only because the degrees differ in length. */
export function describeLengthEffect({ lowest, next }: Leaders, span: Span): string | null {
  const [lowestYears, nextYears] = [lowest.cost.years, next.cost.years];
  const difference = countOf(Math.abs(lowestYears - nextYears), 'year');
  if (span === 'perYear') {
    const isDearerInAll =
      lowestYears > nextYears && lowest.amount * lowestYears > next.amount * nextYears;
    return isDearerInAll ? `Dearer in all, since it is ${difference} longer.` : null;
  }
  const isDearerEachYear =
    lowestYears < nextYears && lowest.amount / lowestYears > next.amount / nextYears;
  return isDearerEachYear ? `Dearer each year, but ${difference} shorter.` : null;
}
