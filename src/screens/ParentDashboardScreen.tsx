import {
  ParentDeadlines,
  ParentOffers,
  ParentShortlist,
} from '../components/parent/ParentSections';
import { PathProgress, PathSteps } from '../components/path/PathSteps';
import { BackHeader, Callout, Screen, Section } from '../components/ui';
import { useAppSelector } from '../hooks/store';
import { selectChosenOffer } from '../store/selectors/offers';

/** Only for reading: nothing here edits, or leads to a screen that does. */
export function ParentDashboardScreen() {
  const chosen = useAppSelector(selectChosenOffer);
  return (
    <Screen hasWash header={<BackHeader title="Parent Dashboard" />}>
      <Section title="Their path to university">
        <PathProgress />
      </Section>
      {chosen && (
        <Callout
          tone="good"
          icon="checkmark-circle">{`Your child has chosen ${chosen.universityName}.`}</Callout>
      )}
      <ParentDeadlines />
      <ParentShortlist />
      <ParentOffers />
      <Section title="Step by step">
        <PathSteps />
      </Section>
    </Screen>
  );
}
