import { countOf } from '../../utils/words';
import { formatRate } from '../exchange';
import { formatExactMoney } from '../money';
import type { PricedOffer, Span } from './compare';
import { formatNetCost, formatTotal } from './wording';

export interface ArithmeticLine {
  label: string;
  amount: string;
  isTotal?: boolean;
}

/** How an offer's amounts become its net cost, one step a line. */
export function arithmeticOf(priced: PricedOffer, span: Span): ArithmeticLine[] {
  const { offer, cost, rate, currency } = priced;
  const part = (label: string, amount: number | null) => ({
    label,
    amount: amount === null ? 'Missing' : formatExactMoney(amount, offer.currency),
  });
  const partIfAny = (label: string, amount: number) => (amount === 0 ? [] : [part(label, amount)]);
  const total = (label: string, amount: number) => ({
    label,
    amount: formatTotal(amount, offer.currency, cost.missing),
    isTotal: true,
  });

  const lines: ArithmeticLine[] = [
    part('Tuition', offer.tuition),
    ...partIfAny('Fees', offer.fees),
    part('Housing', offer.housing),
    ...partIfAny('Grant', -offer.grant),
    total('Each year', cost.eachYear),
    ...partIfAny('One-off cost', offer.oneOffCost),
    ...partIfAny('One-off grant', -offer.oneOffGrant),
    total(`Over ${countOf(cost.years, 'year')}`, cost.total),
  ];
  if (span === 'perYear') lines.push(total('In an average year', cost.total / cost.years));
  if (rate !== null && currency !== offer.currency) {
    lines.push({
      label: `At 1 ${offer.currency} ≈ ${formatRate(rate)} ${currency}`,
      amount: formatNetCost(priced),
      isTotal: true,
    });
  }
  return lines;
}
