import { AwardRow } from '../components/awards/AwardRow';
import { AWARD_BADGES } from '../components/awards/badges';
import { BackHeader, RowCard, Screen, Section, SummaryCard } from '../components/ui';
import { useAppSelector } from '../hooks/store';
import { AWARD_STATUSES, type AwardStatus } from '../rules/awards/match';
import { selectAwardMatches } from '../store/selectors/awards';

export function ScholarshipsScreen() {
  const matches = useAppSelector(selectAwardMatches);
  const withStatus = (status: AwardStatus) => matches.filter(match => match.status === status);
  return (
    <Screen header={<BackHeader title="Scholarships" />}>
      <SummaryCard
        label="By nationality, grades and where you are applying"
        headline={`${withStatus('matched').length} of ${matches.length} match you`}
        detail="Each has other conditions to check."
      />
      {AWARD_STATUSES.filter(status => withStatus(status).length > 0).map(status => (
        <Section key={status} title={AWARD_BADGES[status].label}>
          <RowCard>
            {withStatus(status).map(match => (
              <AwardRow key={match.award.id} match={match} />
            ))}
          </RowCard>
        </Section>
      ))}
    </Screen>
  );
}
