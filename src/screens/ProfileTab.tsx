import { useNavigation } from '@react-navigation/native';
import { ProfileRows } from '../components/profile/ProfileRows';
import { ScaleCard } from '../components/profile/ScaleCard';
import { IconTile, Row, RowCard, Screen, Section, TabTitle } from '../components/ui';
import { VaultRow } from '../components/vault/VaultRow';
import { useAppSelector } from '../hooks/store';
import { selectProfile } from '../store/selectors/student';

export function ProfileTab() {
  const navigation = useNavigation();
  const { gradingSystem, grades } = useAppSelector(selectProfile);
  return (
    <Screen hasWash>
      <TabTitle icon="person" title="Profile" />
      {gradingSystem && <ScaleCard systemId={gradingSystem} grades={grades} />}
      <ProfileRows />
      <Section title="Family and privacy">
        <RowCard>
          <Row
            leading={<IconTile name="people" />}
            title="Parent Dashboard"
            meta="Progress, deadlines and costs to read together"
            onPress={() => navigation.navigate('ParentDashboard')}
          />
          <VaultRow />
          <Row
            leading={<IconTile name="settings" />}
            title="Settings"
            meta="Lock, reminders, sources and your data"
            onPress={() => navigation.navigate('Settings')}
          />
        </RowCard>
      </Section>
    </Screen>
  );
}
