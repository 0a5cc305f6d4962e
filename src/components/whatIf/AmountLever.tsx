import { memo } from 'react';
import type { ChangeScenario } from '../../hooks/screens/useWhatIf';
import { readAmount } from '../../rules/amounts';
import { currencySymbol } from '../../rules/currencies';
import { formatDigits, formatExactMoney } from '../../rules/money';
import { netCost } from '../../rules/offers/netCost';
import type { Offer } from '../../types/saved';
import { Lever } from './Lever';

const SHORTEST_RANGE = 1000;

/** From nothing to a round number above `reach`, in round steps. */
function rangeTo(reach: number) {
  const end = Math.max(reach, SHORTEST_RANGE);
  const step = 10 ** (Math.floor(Math.log10(end)) - 2);
  return { minimumValue: 0, maximumValue: Math.ceil(end / step) * step, step };
}

interface AmountLeverProps {
  offer: Offer;
  part: 'grants' | 'livingCosts';
  changedTo: number | undefined;
  onChange: ChangeScenario;
}

export const AmountLever = memo(function AmountLever({
  offer,
  part,
  changedTo,
  onChange,
}: AmountLeverProps) {
  const isGrant = part === 'grants';
  const real = isGrant ? offer.grant : offer.housing;
  const yearlyCosts = netCost(offer).eachYear + offer.grant;
  const reach = isGrant || !real ? Math.max(yearlyCosts, real ?? 0) : real * 2;
  return (
    <Lever
      label={isGrant ? 'Grant a year' : 'Living cost a year'}
      meta={
        real === null
          ? 'Not entered yet'
          : `${isGrant ? 'Offered' : 'Entered'}: ${formatExactMoney(real, offer.currency)}`
      }
      symbol={currencySymbol(offer.currency)}
      value={changedTo ?? real}
      range={rangeTo(reach)}
      format={amount => formatDigits(amount, offer.currency)}
      read={readAmount}
      onChange={amount => onChange(part, offer.id, amount)}
    />
  );
});
