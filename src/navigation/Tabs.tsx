import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ExploreTab } from '../screens/ExploreTab';
import { OffersTab } from '../screens/OffersTab';
import { PathTab } from '../screens/PathTab';
import { ProfileTab } from '../screens/ProfileTab';
import { ShortlistTab } from '../screens/ShortlistTab';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { useReminderTaps } from './useReminderTaps';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  useReminderTaps();
  return (
    <Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Screen name="Path" component={PathTab} />
      <Screen name="Explore" component={ExploreTab} />
      <Screen name="Shortlist" component={ShortlistTab} />
      <Screen name="Offers" component={OffersTab} />
      <Screen name="Profile" component={ProfileTab} />
    </Navigator>
  );
}
