import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '../components/ui';
import { RADIUS, SHADOW, SPACE } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';

const TABS = [
  { name: 'Path', icon: 'trail-sign' },
  { name: 'Explore', icon: 'compass' },
  { name: 'Shortlist', icon: 'bookmark' },
  { name: 'Offers', icon: 'wallet' },
  { name: 'Profile', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isActive = state.routeNames[state.index] === name;
        const ink = isActive ? 'accent' : 'muted';
        // Five labels leave no room to grow, so iOS enlarges the one under a long press.
        return (
          <Tappable
            key={name}
            role="tab"
            label={name}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}>
            <Icon name={isActive ? icon : `${icon}-outline`} ink={ink} size={24} />
            <Text preset={isActive ? 'badge' : 'tab'} ink={ink} maxFontSizeMultiplier={1.2}>
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: SHADOW.upward,
  },
  tab: { flex: 1, maxWidth: 136, alignItems: 'center', gap: SPACE.hair, paddingVertical: 10 },
}));
