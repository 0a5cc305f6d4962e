import { endOfHour } from 'date-fns/endOfHour';
import { useEffect } from 'react';
import { useServices } from '../../context/services';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { clockRead } from '../../store/slices/clock';
import { presenceChanged } from '../../store/slices/lock';

/** Tells the store when the app leaves and returns, and when the hour turns. Draws nothing. */
export function Timekeeper() {
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices();
  const now = useAppSelector(state => state.now);

  useEffect(
    () =>
      lifecycle.subscribe(presence => {
        dispatch(presenceChanged({ presence, at: Date.now() }));
        dispatch(clockRead(Date.now()));
      }),
    [dispatch, lifecycle],
  );

  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(clockRead(Date.now())),
      endOfHour(now).getTime() - now + 1,
    );
    return () => clearTimeout(timer);
  }, [dispatch, now]);

  return null;
}
