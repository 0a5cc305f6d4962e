import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { DEADLINE_STATUS_LABELS } from '../../constants/labels';
import { findUniversity } from '../../data/universities';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { dayOf, formatWeekday } from '../../rules/days';
import { countdownTo, isOverdue, isPlanned } from '../../rules/deadlines/order';
import { MOST_REMINDERS } from '../../rules/deadlines/reminders';
import { selectToday } from '../../store/selectors/clock';
import { selectCanRemind, selectReminderTimes } from '../../store/selectors/deadlines';
import { saveDeadline } from '../../store/thunks/reminders';
import type { Day } from '../../types/day';
import type { Deadline } from '../../types/saved';
import { dotted } from '../../utils/words';
import { Row, SwipeRow, type BadgeProps } from '../ui';

function badgeFor(deadline: Deadline, today: Day): BadgeProps {
  if (!isPlanned(deadline)) return { label: DEADLINE_STATUS_LABELS[deadline.status], tone: 'good' };
  return {
    label: countdownTo(deadline.due, today),
    tone: isOverdue(deadline, today) ? 'accent' : 'info',
  };
}

function useReminderNote({ id, due }: Deadline): string {
  const today = useAppSelector(selectToday);
  const canRemind = useAppSelector(selectCanRemind);
  const at = useAppSelector(state => selectReminderTimes(state).get(id)?.getTime());
  if (!canRemind) return 'No reminder';
  if (at) return `Rings ${formatWeekday(dayOf(new Date(at)), today)} at 09:00`;
  return due > today
    ? `No reminder yet: the soonest ${MOST_REMINDERS} come first`
    : 'No reminder: too late for one';
}

/** A deadline's title, date and status. */
export function DeadlineSummary({
  deadline,
  note,
  onPress,
}: {
  deadline: Deadline;
  note?: string;
  onPress?(): void;
}) {
  const today = useAppSelector(selectToday);
  return (
    <Row
      title={deadline.title}
      meta={dotted(
        formatWeekday(deadline.due, today),
        findUniversity(deadline.universityId)?.shortName,
      )}
      note={note ? { text: note, ink: 'muted' } : null}
      badge={badgeFor(deadline, today)}
      onPress={onPress}
    />
  );
}

/** The student's own view of a deadline: it says when it will ring, and opens to be edited. */
export const DeadlineRow = memo(function DeadlineRow({ deadline }: { deadline: Deadline }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const reminder = useReminderNote(deadline);
  const open = () => navigation.navigate('DeadlineForm', { id: deadline.id });

  if (!isPlanned(deadline)) return <DeadlineSummary deadline={deadline} onPress={open} />;
  return (
    <SwipeRow
      subject={deadline.title}
      action={{
        label: 'Submitted',
        onPress: () => dispatch(saveDeadline({ ...deadline, status: 'submitted' })),
      }}>
      <DeadlineSummary deadline={deadline} note={reminder} onPress={open} />
    </SwipeRow>
  );
});
