import { useNavigation } from '@react-navigation/native';
import { ProfileRows } from '../components/profile/ProfileRows';
import { ScaleCard } from '../components/profile/ScaleCard';
import { IconTile, Row, RowCard, Screen, Section, TabTitle } from '../components/ui';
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
            leading={<IconTile name="settings" />}
            title="Disclaimer & Data Sources"
            onPress={() => navigation.navigate('Sources')}
          />
        </RowCard>
      </Section>
    </Screen>
  );
}
