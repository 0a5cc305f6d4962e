import { StyleSheet, View } from 'react-native';
import type { Palette } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import { Inline, Meta, Wrap } from '../ui';

interface CostBarProps {
  /** What the bar shows, in words. */
  label: string;
  parts: { amount: number; colour: keyof Palette }[];
  /** The amount that would fill it. Bars that share this share a scale. */
  fullAt: number;
}

export function CostBar({ label, parts, fullAt }: CostBarProps) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.fill }]}>
      {parts
        .filter(({ amount }) => amount > 0)
        .map(({ amount, colour }) => (
          <View
            key={colour}
            style={{ width: `${(amount / fullAt) * 100}%`, backgroundColor: palette[colour] }}
          />
        ))}
    </View>
  );
}

export function CostLegend() {
  const palette = usePalette();
  return (
    <Wrap aria-hidden gap="md">
      <Inline>
        <View style={[styles.swatch, { backgroundColor: palette.text }]} />
        <Meta>You pay</Meta>
      </Inline>
      <Inline>
        <View style={[styles.swatch, { backgroundColor: palette.grants }]} />
        <Meta>Grants</Meta>
      </Inline>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  track: { height: 12, flexDirection: 'row', gap: 2, borderRadius: 6, overflow: 'hidden' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
