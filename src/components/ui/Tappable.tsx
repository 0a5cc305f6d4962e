import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says in place of the contents. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/**
 * Every control is one of these, so each has a role, a label, a thumb-sized target and a pressed
 * look.
 */
export function Tappable({ label, role = 'button', style, ...props }: TappableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
