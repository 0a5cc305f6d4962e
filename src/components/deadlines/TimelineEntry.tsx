import { View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import type { TimelineMonth } from '../../rules/deadlines/timeline';
import type { Deadline } from '../../types/saved';
import { Badge, Heading, Inline, Rest, RowCard, Text, Wrap } from '../ui';
import { DeadlineRow } from './DeadlineRow';

interface TimelineEntryProps {
  month: TimelineMonth;
  isCurrent: boolean;
  deadlines: Deadline[];
}

export function TimelineEntry({ month, isCurrent, deadlines }: TimelineEntryProps) {
  const styles = useStyles();
  return (
    <Inline gap="md" align="stretch">
      <View style={styles.track}>
        <View style={[styles.stop, isCurrent && styles.currentStop]} />
        <View style={styles.line} />
      </View>
      <Rest gap="xs" style={styles.contents}>
        <Wrap>
          <Heading>{month.name}</Heading>
          {isCurrent && <Badge tone="accent" label="Now" />}
        </Wrap>
        <Text ink="muted" style={styles.guidance}>
          {month.guidance}
        </Text>
        {deadlines.length > 0 && (
          <RowCard>
            {deadlines.map(deadline => (
              <DeadlineRow key={deadline.id} deadline={deadline} />
            ))}
          </RowCard>
        )}
      </Rest>
    </Inline>
  );
}

const useStyles = themedStyles(palette => ({
  track: { alignItems: 'center', gap: 6, paddingTop: 6 },
  stop: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: palette.inputBorder,
  },
  currentStop: { borderColor: palette.solid, backgroundColor: palette.solid },
  line: { flex: 1, width: 2, backgroundColor: palette.hairline },
  contents: { paddingBottom: SPACE.card },
  guidance: { marginBottom: SPACE.xs },
}));
