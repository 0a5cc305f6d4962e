import { Switch, View } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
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
  const palette = usePalette();
  return (
    <Ruled style={{ paddingTop: 2 }}>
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
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch
              value={isOn}
              trackColor={{ false: palette.inputBorder, true: palette.solid }}
              thumbColor={palette.onSolid}
            />
          </View>
        </Inline>
      </Tappable>
      <Meta>{description}</Meta>
    </Ruled>
  );
}
