import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Ruled } from './Card';
import { Inline, Rest } from './Layout';
import { Tappable } from './Tappable';
import { Meta, Text } from './Text';

interface SwitchRowProps {
  title: string;
  description: string;
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole title line is the switch. The description stays readable when it is disabled. */
export function SwitchRow({ title, description, isOn, disabled, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Ruled style={styles.row}>
      <Tappable
        role="switch"
        label={title}
        aria-checked={isOn}
        disabled={disabled}
        onPress={() => onChange(!isOn)}>
        <Inline>
          <Rest>
            <Text preset="strong">{title}</Text>
          </Rest>
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        </Inline>
      </Tappable>
      <Meta>{description}</Meta>
    </Ruled>
  );
}

const useStyles = themedStyles(palette => ({
  row: { gap: 0, paddingTop: SPACE.xs },
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.solid },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: palette.onSolid },
}));
