import { StyleSheet, View } from 'react-native';
import { POOL_TONES } from '../../constants/labels';
import { RADIUS, TINTS } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import { formatScale } from '../../rules/grades/scale';
import { difficultyOf, PLACEMENT_NAMES, poolFor, POOLS, STARTING_GAP } from '../../rules/pools';
import { Icon, Text } from '../ui';

// The two outer pools have no end, so each is drawn this many points wide.
const OUTER_WIDTH = 20;
const LEFT_END = STARTING_GAP.reach - OUTER_WIDTH;
const RIGHT_END = STARTING_GAP.safety + OUTER_WIDTH;

const BAND_WIDTHS = {
  longShot: OUTER_WIDTH,
  reach: STARTING_GAP.match - STARTING_GAP.reach,
  match: STARTING_GAP.safety - STARTING_GAP.match,
  safety: OUTER_WIDTH,
};

/** Keeps the mark's label inside the card. */
const EDGE_PERCENT = 9;
const MARK_WIDTH = 100;

/** The four pools as bands, with a mark where the student's grades fall. */
export function PoolGauge({ scale, acceptanceRate }: { scale: number; acceptanceRate: number }) {
  const palette = usePalette();
  const gap = scale - difficultyOf(acceptanceRate);
  const percent = ((gap - LEFT_END) / (RIGHT_END - LEFT_END)) * 100;
  const left = Math.min(Math.max(percent, EDGE_PERCENT), 100 - EDGE_PERCENT);
  const band = PLACEMENT_NAMES[poolFor(scale, acceptanceRate)];

  return (
    <View
      accessible
      role="img"
      aria-label={`Your strength of ${formatScale(scale)} falls in the ${band} band`}>
      <View style={[styles.mark, { left: `${left}%` }]}>
        <Text preset="badge" maxFontSizeMultiplier={1.4}>
          You {formatScale(scale)}
        </Text>
        <Icon name="caret-down" ink="text" size={12} />
      </View>
      <View style={styles.bands}>
        {POOLS.map(pool => (
          <View
            key={pool}
            style={[
              styles.band,
              { flex: BAND_WIDTHS[pool], backgroundColor: palette[TINTS[POOL_TONES[pool]]] },
            ]}>
            <Text preset="badge" ink={POOL_TONES[pool]} align="center" maxFontSizeMultiplier={1.3}>
              {PLACEMENT_NAMES[pool]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: MARK_WIDTH, marginLeft: -MARK_WIDTH / 2, alignItems: 'center' },
  bands: { flexDirection: 'row', gap: 2, borderRadius: RADIUS.badge, overflow: 'hidden' },
  band: { justifyContent: 'center', paddingVertical: 5 },
});
