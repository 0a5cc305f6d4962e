import { useServices } from '../../context/services';
import { suggestDeadlines, type SuggestedDeadline } from '../../data/publishedDeadlines';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { DEFAULT_REMINDER_DAYS } from '../../rules/forms/deadlineForm';
import { selectToday } from '../../store/selectors/clock';
import { selectDeadlines } from '../../store/selectors/deadlines';
import { selectShortlist } from '../../store/selectors/listings';
import { saveDeadline } from '../../store/thunks/reminders';
import { Chip, RowCard, Section, WithControl } from '../ui';
import { PublishedDeadlineRow } from './PublishedDeadlineRow';

export function SuggestedDeadlines() {
  const dispatch = useAppDispatch();
  const { newId } = useServices();
  const universities = useAppSelector(selectShortlist).map(({ university }) => university);
  const suggestions = suggestDeadlines(
    universities,
    useAppSelector(selectDeadlines),
    useAppSelector(selectToday),
  );
  if (suggestions.length === 0) return null;

  const add = ({ title, due, university }: SuggestedDeadline) =>
    dispatch(
      saveDeadline({
        id: newId(),
        title,
        due,
        universityId: university.id,
        reminderDays: DEFAULT_REMINDER_DAYS,
        status: 'planned',
      }),
    );

  return (
    <Section title="Published dates" note="From the universities on your shortlist.">
      <RowCard>
        {suggestions.map(suggestion => {
          const { university, title, due } = suggestion;
          return (
            <WithControl
              key={`${university.id} ${title} ${due}`}
              control={
                <Chip
                  label="Add"
                  spokenLabel={`Add ${title} for ${university.shortName}`}
                  isOn
                  onPress={() => add(suggestion)}
                />
              }>
              <PublishedDeadlineRow deadline={suggestion} owner={university.shortName} />
            </WithControl>
          );
        })}
      </RowCard>
    </Section>
  );
}
