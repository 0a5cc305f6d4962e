import { useState } from 'react';
import { useAppSelector } from '../../hooks/store';
import { isOverdue } from '../../rules/deadlines/order';
import { cycleOf, monthsOf } from '../../rules/deadlines/timeline';
import { selectToday } from '../../store/selectors/clock';
import { selectDeadlines } from '../../store/selectors/deadlines';
import { countOf } from '../../utils/words';
import { Column, IconButton, Inline, Rest, RowCard, Section, Text, TextButton } from '../ui';
import { DeadlineRow } from './DeadlineRow';
import { ReminderFix } from './ReminderFix';
import { TimelineEntry } from './TimelineEntry';

export function TimelineView() {
  const today = useAppSelector(selectToday);
  const deadlines = useAppSelector(selectDeadlines);
  const [cyclesAhead, setCyclesAhead] = useState(0);
  const [showsEarlier, setShowsEarlier] = useState(false);

  const cycle = cycleOf(today) + cyclesAhead;
  const months = monthsOf(cycle);
  const isFolded = cyclesAhead === 0 && !showsEarlier;
  const foldedCount = isFolded ? months.findIndex(({ prefix }) => today.startsWith(prefix)) : 0;
  const overdue = deadlines.filter(deadline => isOverdue(deadline, today));
  const others = deadlines.filter(deadline => !isOverdue(deadline, today));

  return (
    <>
      <ReminderFix />
      {overdue.length > 0 && (
        <Section title="Overdue">
          <RowCard>
            {overdue.map(deadline => (
              <DeadlineRow key={deadline.id} deadline={deadline} />
            ))}
          </RowCard>
        </Section>
      )}
      <Column gap="none">
        <Inline gap="none">
          <IconButton
            label="Previous year"
            icon="chevron-back"
            ink="accent"
            onPress={() => setCyclesAhead(cyclesAhead - 1)}
          />
          <Rest>
            <Text
              role="heading"
              preset="button"
              align="center">{`June ${cycle} to May ${cycle + 1}`}</Text>
          </Rest>
          <IconButton
            label="Next year"
            icon="chevron-forward"
            ink="accent"
            onPress={() => setCyclesAhead(cyclesAhead + 1)}
          />
        </Inline>
        {foldedCount > 0 && (
          <TextButton
            ink="muted"
            icon="chevron-down"
            label={`Show ${countOf(foldedCount, 'earlier month')}`}
            onPress={() => setShowsEarlier(true)}
          />
        )}
        {months.slice(foldedCount).map(month => (
          <TimelineEntry
            key={month.prefix}
            month={month}
            isCurrent={today.startsWith(month.prefix)}
            deadlines={others.filter(({ due }) => due.startsWith(month.prefix))}
          />
        ))}
      </Column>
    </>
  );
}
