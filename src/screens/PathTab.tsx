import { useNavigation } from '@react-navigation/native';
import { NextUpCard } from '../components/path/NextUpCard';
import { PathProgress, PathSteps } from '../components/path/PathSteps';
import { Column, Meta, Screen, TabTitle } from '../components/ui';
import type { StepName } from '../rules/path';

export function PathTab() {
  const { navigate } = useNavigation();
  const openers: Record<StepName, () => void> = {
    Profile: () => navigate('Tabs', { screen: 'Profile' }),
    Explore: () => navigate('Tabs', { screen: 'Explore' }),
    Shortlist: () => navigate('Tabs', { screen: 'Shortlist', params: { view: 'pools' } }),
    Apply: () => navigate('Tabs', { screen: 'Shortlist', params: { view: 'deadlines' } }),
    Offers: () => navigate('Tabs', { screen: 'Offers' }),
    Aid: () => navigate('Scholarships'),
    Decide: () => navigate('Compare'),
  };
  const open = (name: StepName) => openers[name]();

  return (
    <Screen hasWash>
      <Column gap="none">
        <TabTitle title="Your path to university" />
        <PathProgress />
      </Column>
      <NextUpCard onOpen={open} />
      <PathSteps onOpen={open} />
      <Meta align="center">Check fees and dates with each university.</Meta>
    </Screen>
  );
}
