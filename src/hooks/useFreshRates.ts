import { useEffect } from 'react';
import { refreshRates } from '../store/thunks/refreshRates';
import { useAppDispatch } from './store';

/** Refreshes the exchange rates when a view that converts money opens. */
export function useFreshRates(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(refreshRates());
  }, [dispatch]);
}
