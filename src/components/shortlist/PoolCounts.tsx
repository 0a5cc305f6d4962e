import { StyleSheet, View } from 'react-native';
import { POOL_TONES } from '../../constants/labels';
import { RADIUS, SPACE, TINTS } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../hooks/useTheme';
import { PLACEMENT_NAMES, POOLS } from '../../rules/pools';
import type { Standing } from '../../rules/standing';
import { Text, Wrap } from '../ui';

export function PoolCounts({ shortlist }: { shortlist: Standing[] }) {
  const palette = usePalette();
  const flexBasis = useLayout().isLargeText ? '45%' : 0;
  return (
    <Wrap align="stretch">
      {POOLS.map(pool => {
        const tone = POOL_TONES[pool];
        const count = shortlist.filter(standing => standing.pool === pool).length;
        return (
          <View
            key={pool}
            accessible
            role="img"
            aria-label={`${PLACEMENT_NAMES[pool]}: ${count}`}
            style={[styles.tile, { flexBasis, backgroundColor: palette[TINTS[tone]] }]}>
            <Text preset="keyNumber" ink={tone}>
              {count}
            </Text>
            <Text preset="badge" ink={tone} align="center">
              {PLACEMENT_NAMES[pool]}
            </Text>
          </View>
        );
      })}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.hair,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
});
