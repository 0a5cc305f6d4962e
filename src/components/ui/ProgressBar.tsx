import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { usePalette } from '../../hooks/useTheme';

const HEIGHT = 8;

/** Decoration for a number that is also written out beside it. */
export function ProgressBar({ share, track = 'fill' }: { share: number; track?: 'fill' | 'card' }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Bar
        progress={share}
        animated={false}
        width={null}
        height={HEIGHT}
        borderRadius={HEIGHT / 2}
        borderWidth={0}
        color={palette.solid}
        unfilledColor={palette[track]}
      />
    </View>
  );
}
