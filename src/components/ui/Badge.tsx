import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TINTS, type Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[TINTS[tone]] }]}>
      <Text preset="badge" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
});
