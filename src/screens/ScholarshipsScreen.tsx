import { AwardRow } from '../components/awards/AwardRow';
import { AWARD_BADGES } from '../components/awards/badges';
import { BackHeader, RowCard, Screen, Section, SummaryCard } from '../components/ui';
import { useAppSelector } from '../hooks/store';
import { AWARD_STATUSES, failsOnlyOnPlace, type AwardStatus } from '../rules/awards/match';
import { selectAwardMatches } from '../store/selectors/awards';

export function ScholarshipsScreen() {
  const matches = useAppSelector(selectAwardMatches);
  const nearMisses = matches.filter(failsOnlyOnPlace);
  const nearMissesFirst = [...new Set([...nearMisses, ...matches])];
  const withStatus = (status: AwardStatus) =>
    nearMissesFirst.filter(match => match.status === status);
  return (
    <Screen header={<BackHeader title="Scholarships" />}>
      <SummaryCard
        label="By nationality, grades and where you are applying"
        headline={`${withStatus('matched').length} of ${matches.length} match you`}
        detail={
          nearMisses.length > 0
            ? `${nearMisses.length} more could, at other universities.`
            : 'Each has other conditions to check.'
        }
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
