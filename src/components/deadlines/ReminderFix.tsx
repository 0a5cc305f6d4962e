import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { isPlanned } from '../../rules/deadlines/order';
import type { State } from '../../store/reducer';
import { turnOnReminders } from '../../store/thunks/reminders';
import { Callout } from '../ui';

const PROBLEMS = {
  off: { text: 'Reminders are turned off.', fix: 'Turn on' },
  canAsk: { text: 'Reminders need your permission.', fix: 'Allow' },
  blocked: { text: 'This phone blocks Almaway’s notifications.', fix: 'Open settings' },
  failed: { text: 'Reminders could not be set.', fix: 'Try again' },
  granted: null,
  unchecked: null,
};

function selectProblem({ deadlines, settings, reminderStatus }: State) {
  return deadlines.some(isPlanned)
    ? PROBLEMS[settings.remindersEnabled ? reminderStatus : 'off']
    : null;
}

/** Why planned deadlines say "No reminder", and the one tap that mends it. */
export function ReminderFix() {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectProblem);
  if (!problem) return null;
  return (
    <Callout
      tone="caution"
      icon="notifications-off"
      action={{ label: problem.fix, onPress: () => dispatch(turnOnReminders()) }}>
      {problem.text}
    </Callout>
  );
}
