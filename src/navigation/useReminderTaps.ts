import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/services';
import { useAppSelector } from '../hooks/store';
import { selectIsLocked } from '../store/selectors/lock';

/** Opens the deadline of a tapped reminder, once the app is unlocked. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { reminders } = useServices();
  const isLocked = useAppSelector(selectIsLocked);
  const deadlines = useAppSelector(state => state.deadlines);

  // Pushed, so that a form the student was filling in stays underneath.
  const open = useEffectEvent((id: string) => {
    if (deadlines.some(deadline => deadline.id === id))
      navigation.dispatch(StackActions.push('DeadlineForm', { id }));
  });

  useEffect(() => (isLocked ? undefined : reminders.onTap(id => open(id))), [isLocked, reminders]);
}
