import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePalette } from '../hooks/useTheme';
import { AidOptimizerScreen } from '../screens/AidOptimizerScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { DeadlineFormScreen } from '../screens/DeadlineFormScreen';
import { DeleteDataScreen } from '../screens/DeleteDataScreen';
import { DocumentFormScreen } from '../screens/DocumentFormScreen';
import { DocumentScreen } from '../screens/DocumentScreen';
import { OfferFormScreen } from '../screens/OfferFormScreen';
import { ParentDashboardScreen } from '../screens/ParentDashboardScreen';
import { ProfileEditScreen } from '../screens/ProfileEditScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { ScholarshipScreen } from '../screens/ScholarshipScreen';
import { ScholarshipsScreen } from '../screens/ScholarshipsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SideBySideScreen } from '../screens/SideBySideScreen';
import { SourcesScreen } from '../screens/SourcesScreen';
import { UniversityScreen } from '../screens/UniversityScreen';
import { VaultScreen } from '../screens/VaultScreen';
import { WhatIfScreen } from '../screens/WhatIfScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

const SETUP_OVER_TABS = {
  routes: [{ name: 'Tabs' }, { name: 'ProfileSetup', params: { step: 0 } }],
};

export function Navigation({ startsWithSetup }: { startsWithSetup: boolean }) {
  const { page } = usePalette();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      initialState={startsWithSetup ? SETUP_OVER_TABS : undefined}>
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name="Tabs" component={Tabs} />
        <Screen name="ProfileSetup" component={ProfileSetupScreen} />
        <Screen name="ProfileEdit" component={ProfileEditScreen} />
        <Screen name="University" component={UniversityScreen} />
        <Screen name="SideBySide" component={SideBySideScreen} />
        <Screen name="OfferForm" component={OfferFormScreen} />
        <Screen name="Compare" component={CompareScreen} />
        <Screen name="WhatIf" component={WhatIfScreen} />
        <Screen name="AidOptimizer" component={AidOptimizerScreen} />
        <Screen name="Scholarships" component={ScholarshipsScreen} />
        <Screen name="Scholarship" component={ScholarshipScreen} />
        <Screen name="DeadlineForm" component={DeadlineFormScreen} />
        <Screen name="ParentDashboard" component={ParentDashboardScreen} />
        <Screen name="Vault" component={VaultScreen} />
        <Screen name="Document" component={DocumentScreen} />
        <Screen name="DocumentForm" component={DocumentFormScreen} />
        <Screen name="DeleteData" component={DeleteDataScreen} />
        <Screen name="Settings" component={SettingsScreen} />
        <Screen name="Sources" component={SourcesScreen} />
      </Navigator>
    </NavigationContainer>
  );
}
