import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TINTS, type Ink, type Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({
  name,
  ink = 'muted',
  size = 20,
}: {
  name: IconName;
  ink?: Ink;
  size?: number;
}) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[ink]} />;
}

interface TileProps {
  tone?: Tone;
  isLarge?: boolean;
}

/** A tinted rounded square behind a leading mark. */
export function Tile({ tone = 'accent', isLarge, children }: TileProps & { children: ReactNode }) {
  const backgroundColor = usePalette()[TINTS[tone]];
  return (
    <View aria-hidden style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>
      {children}
    </View>
  );
}

export function IconTile({ name, tone = 'accent', isLarge }: TileProps & { name: IconName }) {
  return (
    <Tile tone={tone} isLarge={isLarge}>
      <Icon name={name} ink={tone} size={isLarge ? 34 : 20} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 72, height: 72, borderRadius: RADIUS.pill },
});
