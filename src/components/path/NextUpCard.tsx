import { findUniversity } from '../../data/universities';
import { useAppSelector } from '../../hooks/store';
import { formatWeekday } from '../../rules/days';
import { countdownTo, isPlanned } from '../../rules/deadlines/order';
import type { StepName } from '../../rules/path';
import { selectAwardsToApplyFor } from '../../store/selectors/awards';
import { selectToday } from '../../store/selectors/clock';
import { selectDeadlines } from '../../store/selectors/deadlines';
import { selectChosenOffer } from '../../store/selectors/offers';
import { selectPathSteps } from '../../store/selectors/path';
import { dotted } from '../../utils/words';
import { SummaryCard } from '../ui';

const TO_DO: Record<StepName, { headline: string; detail: string }> = {
  Profile: {
    headline: 'Finish your profile',
    detail: 'Nationality sets your tuition, and grades your pools.',
  },
  Explore: { headline: 'Find a university', detail: 'See where you stand and what it would cost.' },
  Shortlist: { headline: 'Grow your shortlist', detail: 'Aim for three or more, with a Safety.' },
  Apply: { headline: 'Add your deadlines', detail: 'We will remind you before each one.' },
  Offers: {
    headline: 'Enter your offers',
    detail: 'Each needs its tuition and housing to be ranked.',
  },
  Aid: { headline: 'Look for more aid', detail: 'Mark each scholarship as applied or skipped.' },
  Decide: { headline: 'Choose your offer', detail: 'See which costs least, then make it yours.' },
};

/** The next deadline or, with none, the chosen university or the next thing to do. */
export function NextUpCard({ onOpen }: { onOpen(name: StepName): void }) {
  const today = useAppSelector(selectToday);
  const deadline = useAppSelector(selectDeadlines).find(isPlanned);
  const chosen = useAppSelector(selectChosenOffer);
  const hasAwardsLeft = useAppSelector(selectAwardsToApplyFor).length > 0;
  const unfinished = useAppSelector(selectPathSteps).filter(({ state }) => state !== 'done');
  const next = unfinished.find(({ name }) => name !== 'Aid' || hasAwardsLeft)?.name ?? 'Decide';

  if (deadline) {
    const { title, due, universityId } = deadline;
    const detail = dotted(
      title,
      findUniversity(universityId)?.shortName,
      formatWeekday(due, today),
    );
    return (
      <SummaryCard
        label="Next deadline"
        headline={countdownTo(due, today)}
        detail={detail}
        onPress={() => onOpen('Apply')}
      />
    );
  }
  if (chosen) {
    return (
      <SummaryCard
        label="Your choice"
        headline={chosen.universityName}
        detail="Congratulations. Remember to reply to them."
        onPress={() => onOpen('Decide')}
      />
    );
  }
  return <SummaryCard label="Next step" {...TO_DO[next]} onPress={() => onOpen(next)} />;
}
