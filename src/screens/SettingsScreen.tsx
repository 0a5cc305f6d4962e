import { ReminderFix } from '../components/deadlines/ReminderFix';
import { LockSwitch } from '../components/shell/LockSwitch';
import { BackHeader, Row, RowCard, Screen, Section, SwitchRow } from '../components/ui';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import type { ScreenProps } from '../navigation/routes';
import { settingsChanged } from '../store/slices/settings';
import { turnOnReminders } from '../store/thunks/reminders';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const dispatch = useAppDispatch();
  const remindersEnabled = useAppSelector(state => state.settings.remindersEnabled);
  return (
    <Screen header={<BackHeader title="Settings" />}>
      <Section title="This phone">
        <RowCard>
          <LockSwitch />
          <SwitchRow
            title="Deadline reminders"
            description="A notification at 09:00 before each planned deadline."
            isOn={remindersEnabled}
            onChange={isOn =>
              isOn
                ? dispatch(turnOnReminders())
                : dispatch(settingsChanged({ remindersEnabled: false }))
            }
          />
        </RowCard>
        {remindersEnabled && <ReminderFix />}
      </Section>
      <Section title="Data">
        <RowCard>
          <Row
            title="Disclaimer & Data Sources"
            meta="Where the figures come from, and what leaves this phone"
            onPress={() => navigation.navigate('Sources')}
          />
          <Row
            title="Delete All My Data"
            titleInk="accent"
            meta="See what would be removed, then decide"
            onPress={() => navigation.navigate('DeleteData')}
          />
        </RowCard>
      </Section>
    </Screen>
  );
}
