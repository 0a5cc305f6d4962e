import { memo } from 'react';
import type { ChangeScenario } from '../../hooks/screens/useWhatIf';
import { useAppSelector } from '../../hooks/store';
import { currencySymbol } from '../../rules/currencies';
import { formatDay } from '../../rules/days';
import { formatRate, readRate } from '../../rules/exchange';
import { selectConverter, selectRateCache } from '../../store/selectors/student';
import { Lever } from './Lever';

/** The slider runs this far either side of the real rate. */
const SWING = 0.3;

interface RateLeverProps {
  currency: string;
  changedTo: number | undefined;
  onChange: ChangeScenario;
}

export const RateLever = memo(function RateLever({
  currency,
  changedTo,
  onChange,
}: RateLeverProps) {
  const converter = useAppSelector(selectConverter);
  const cache = useAppSelector(selectRateCache);
  const real = converter.rateFrom(currency);
  return (
    <Lever
      label={`1 ${currency}`}
      meta={
        cache && real
          ? `On ${formatDay(cache.date)}: ${formatRate(real)}`
          : 'No rate yet. Type your own.'
      }
      symbol={currencySymbol(converter.currency)}
      value={changedTo ?? real}
      range={
        real
          ? { minimumValue: real * (1 - SWING), maximumValue: real * (1 + SWING), step: real / 200 }
          : null
      }
      format={formatRate}
      read={readRate}
      onChange={rate => onChange('rates', currency, rate)}
    />
  );
});
