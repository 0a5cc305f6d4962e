import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { formatDay } from '../../rules/days';
import { RATES_UNAVAILABLE } from '../../rules/offers/wording';
import { selectRateCache } from '../../store/selectors/student';
import { fetchRates } from '../../store/thunks/refreshRates';
import { Meta, Notice } from '../ui';

export function RatesDate() {
  const cache = useAppSelector(selectRateCache);
  return <Meta>{cache ? `Rates of ${formatDay(cache.date)}` : RATES_UNAVAILABLE}</Meta>;
}

/** The date of the rates in use and, after a failed refresh, a way to try again. */
export function RatesNote() {
  const dispatch = useAppDispatch();
  const cache = useAppSelector(selectRateCache);
  const status = useAppSelector(state => state.ratesRequest.status);

  if (status === 'loading' && !cache) return <Meta>Getting exchange rates…</Meta>;
  if (status !== 'failed') return <RatesDate />;
  return (
    <Notice
      icon="cloud-offline"
      action={{ label: 'Try again', onPress: () => dispatch(fetchRates()) }}>
      {cache
        ? `Could not update. Using rates of ${formatDay(cache.date)}.`
        : `${RATES_UNAVAILABLE}. Check your connection.`}
    </Notice>
  );
}
