import { useCallback, useState } from 'react';
import { NO_CHANGES, playOut, type Scenario } from '../../rules/offers/scenario';
import { selectOffers } from '../../store/selectors/offers';
import { selectDisplayCurrency, selectRateCache } from '../../store/selectors/student';
import { useAppSelector } from '../store';
import { useFreshRates } from '../useFreshRates';

/** Undefined takes the change back. */
export type ChangeScenario = (part: keyof Scenario, key: string, value: number | undefined) => void;

/** A scenario lives here and nowhere else, so it can never write to an offer or to the rates. */
export function useWhatIf() {
  const offers = useAppSelector(selectOffers);
  const displayCurrency = useAppSelector(selectDisplayCurrency);
  const rateCache = useAppSelector(selectRateCache);
  const [scenario, setScenario] = useState(NO_CHANGES);
  const [resetCount, setResetCount] = useState(0);
  const [editedId, setEditedId] = useState<string>();
  useFreshRates();

  const change = useCallback<ChangeScenario>(
    (part, key, value) =>
      setScenario(current => ({ ...current, [part]: { ...current[part], [key]: value } })),
    [],
  );

  return {
    offers,
    edited: offers.find(({ id }) => id === editedId) ?? offers[0],
    setEditedId,
    foreignCurrencies: [...new Set(offers.map(({ currency }) => currency))].filter(
      currency => currency !== displayCurrency,
    ),
    scenario,
    outcome: playOut(scenario, offers, displayCurrency, rateCache),
    change,
    resetCount,
    reset() {
      setScenario(NO_CHANGES);
      setResetCount(resetCount + 1);
    },
  };
}
