import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAppSelector } from '../../hooks/store';
import { formatDay } from '../../rules/days';
import { selectDeadlines } from '../../store/selectors/deadlines';
import type { Day } from '../../types/day';
import { countOf } from '../../utils/words';
import { Button, Callout, EmptyState, RowCard } from '../ui';
import { DeadlineRow } from './DeadlineRow';
import { MonthCalendar } from './MonthCalendar';
import { ReminderFix } from './ReminderFix';
import { SuggestedDeadlines } from './SuggestedDeadlines';

function DeadlineCalendar() {
  const navigation = useNavigation();
  const deadlines = useAppSelector(selectDeadlines);
  const [day, setDay] = useState<Day | null>(null);
  const shown = day ? deadlines.filter(({ due }) => due === day) : deadlines;

  return (
    <>
      <ReminderFix />
      <MonthCalendar
        selected={day}
        marked={deadlines.map(({ due }) => due)}
        onSelect={tapped => setDay(tapped === day ? null : tapped)}
      />
      {day && (
        <Callout
          action={{
            label: 'Show all',
            onPress: () => setDay(null),
          }}>{`${countOf(shown.length, 'deadline')} on ${formatDay(day)}`}</Callout>
      )}
      {shown.length > 0 && (
        <RowCard>
          {shown.map(deadline => (
            <DeadlineRow key={deadline.id} deadline={deadline} />
          ))}
        </RowCard>
      )}
      {day && (
        <Button
          kind="secondary"
          icon="add"
          label="Add one on this day"
          onPress={() => navigation.navigate('DeadlineForm', { due: day })}
        />
      )}
    </>
  );
}

export function DeadlinesView() {
  const navigation = useNavigation();
  const hasDeadlines = useAppSelector(selectDeadlines).length > 0;
  return (
    <>
      {hasDeadlines ? (
        <DeadlineCalendar />
      ) : (
        <EmptyState
          icon="calendar"
          title="No deadlines yet"
          message="Add a date and we will remind you before it."
          action={{
            label: 'Add your first deadline',
            onPress: () => navigation.navigate('DeadlineForm'),
          }}
        />
      )}
      <SuggestedDeadlines />
    </>
  );
}
