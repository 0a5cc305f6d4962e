import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps extends Action {
  spokenLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isOn?: boolean;
  icon?: IconName;
  opensSheet?: boolean;
  disabled?: boolean;
}

/** A pill: a shortcut, a filter or one choice of several. */
export function Chip({
  label,
  spokenLabel = label,
  role = 'button',
  isOn = false,
  icon,
  opensSheet,
  disabled,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  const ink = isOn ? 'accent' : 'text';
  const isChoice = role !== 'button';
  return (
    <Tappable
      role={role}
      label={spokenLabel}
      aria-checked={isChoice ? isOn : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}>
      <Inline gap="xs" style={[styles.pill, isOn && styles.on]}>
        {icon && <Icon name={icon} ink="accent" size={16} />}
        <Text preset="label" ink={ink}>
          {label}
        </Text>
        {opensSheet && <Icon name="chevron-down" ink={ink} size={14} />}
        {isChoice && isOn && <Icon name="checkmark" ink={ink} size={14} />}
      </Inline>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  target: { maxWidth: '100%' },
  pill: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  on: { borderColor: palette.accentTint, backgroundColor: palette.accentTint },
}));
