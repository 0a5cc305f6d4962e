import { RADIUS, SPACE, type Ink } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends Action {
  kind?: keyof typeof INKS;
  icon?: IconName;
  disabled?: boolean;
}

const INKS = {
  primary: 'onSolid',
  secondary: 'text',
  quiet: 'text',
  destructive: 'accent',
} as const;

export function Button({ label, kind = 'primary', icon, disabled, onPress }: ButtonProps) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return (
    <Tappable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[kind]]}>
      {icon && !isLargeText && <Icon name={icon} ink={INKS[kind]} />}
      <Text preset="button" ink={INKS[kind]} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

interface TextButtonProps extends Action {
  /** For a screen reader, when the visible words need their context. */
  spokenLabel?: string;
  ink?: Ink;
  icon?: IconName;
}

export function TextButton({
  label,
  spokenLabel = label,
  ink = 'accent',
  icon,
  onPress,
}: TextButtonProps) {
  return (
    <Tappable label={spokenLabel} onPress={() => onPress()} style={useStyles().text}>
      <Text preset="label" ink={ink}>
        {label}
      </Text>
      {icon && <Icon name={icon} ink={ink} size={15} />}
    </Tappable>
  );
}

export function IconButton({
  label,
  icon,
  ink = 'text',
  onPress,
}: Action & { icon: IconName; ink?: Ink }) {
  return (
    <Tappable label={label} onPress={() => onPress()} style={useStyles().icon}>
      <Icon name={icon} ink={ink} size={24} />
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: palette.solid },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.hairline },
  quiet: { backgroundColor: palette.fill },
  destructive: { backgroundColor: palette.accentTint },
  text: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  icon: { alignItems: 'center' },
}));
