import { View } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import type { ChoiceProps } from './option';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Switches between the views of one screen. */
export function Segments<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && styles.equal]}>
            <View style={[styles.face, isLargeText && styles.roomy, isSelected && styles.selected]}>
              <Text preset="label" ink={isSelected ? 'accent' : 'muted'} align="center">
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.fill,
  },
  segment: { flexGrow: 1, padding: 3 },
  equal: { flexBasis: 0 },
  face: { paddingVertical: 10, borderRadius: RADIUS.pill },
  roomy: { paddingHorizontal: SPACE.md },
  selected: { backgroundColor: palette.card, boxShadow: SHADOW.card },
}));
