import type { ReactNode } from 'react';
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

/** Swiping left shows a shortcut. The same action must also be reachable by tapping the row. */
export function SwipeRow({ action, subject, children }: SwipeRowProps) {
  const styles = useStyles();
  return (
    <Swipeable
      overshootRight={false}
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
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles(palette => ({
  row: { backgroundColor: palette.card },
  action: {
    margin: SPACE.sm,
    marginRight: 0,
    paddingHorizontal: SPACE.card,
    borderRadius: RADIUS.control,
    backgroundColor: palette.solid,
  },
}));
