import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import type { Action } from './Button';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SwipeRowProps {
  action: Action;
  /** What the row is, to complete the action's spoken label. */
  subject: string;
  children: ReactNode;
}

/** Swiping left shows a shortcut. The same action must also be reachable by tapping. */
export function SwipeRow({ action, subject, children }: SwipeRowProps) {
  const styles = useStyles();
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <Tappable
          label={`${action.label} ${subject}`}
          onPress={() => action.onPress()}
          style={styles.action}>
          <Text preset="label" ink="onSolid">
            {action.label}
          </Text>
        </Tappable>
      )}>
      <View style={isSwiped && styles.inert}>{children}</View>
    </Swipeable>
  );
}

const useStyles = themedStyles(palette => ({
  inert: { pointerEvents: 'none' },
  row: { backgroundColor: palette.card },
  action: {
    margin: SPACE.sm,
    marginRight: 0,
    paddingHorizontal: SPACE.card,
    borderRadius: RADIUS.control,
    backgroundColor: palette.solid,
  },
}));
