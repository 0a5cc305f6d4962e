import { format } from 'date-fns/format';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { formatDay } from '../../rules/days';
import type { Day } from '../../types/day';
import { spoken } from '../../utils/words';
import { Card, IconButton, Inline, Rest, Tappable, Text } from '../ui';

/** Seven columns leave the digits little room to grow. */
const LARGEST_SCALE = 1.4;
const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function MonthHeader({
  month,
  addMonth,
}: {
  month: { getTime(): number };
  addMonth(count: number): void;
}) {
  return (
    <>
      <Inline gap="none">
        <IconButton
          label="Previous month"
          icon="chevron-back"
          ink="accent"
          onPress={() => addMonth(-1)}
        />
        <Rest>
          <Text role="heading" preset="button" align="center" maxFontSizeMultiplier={LARGEST_SCALE}>
            {format(month.getTime(), 'MMMM yyyy')}
          </Text>
        </Rest>
        <IconButton
          label="Next month"
          icon="chevron-forward"
          ink="accent"
          onPress={() => addMonth(1)}
        />
      </Inline>
      <Inline aria-hidden gap="none">
        {WEEKDAYS.map(name => (
          <Rest key={name}>
            <Text preset="badge" ink="muted" align="center" maxFontSizeMultiplier={LARGEST_SCALE}>
              {name}
            </Text>
          </Rest>
        ))}
      </Inline>
    </>
  );
}

interface DayCellProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean; marked?: boolean };
  onPress?(date?: DateData): void;
}

function DayCell({ date, state, marking = {}, onPress }: DayCellProps) {
  const styles = useStyles();
  if (!date) return null;

  const { selected, marked } = marking;
  const isToday = state === 'today';
  const restingInk = isToday ? 'accent' : 'text';
  return (
    <Tappable
      label={spoken(
        formatDay(date.dateString),
        isToday && 'today',
        marked && 'has a deadline',
        selected && 'selected',
      )}
      onPress={() => onPress?.(date)}
      style={styles.cell}>
      <View style={[styles.disc, isToday && styles.today, selected && styles.selected]}>
        <Text
          preset={selected || isToday || marked ? 'strong' : 'body'}
          ink={selected ? 'onSolid' : restingInk}
          maxFontSizeMultiplier={LARGEST_SCALE}>
          {date.day}
        </Text>
        {marked && !selected && <View style={styles.dot} />}
      </View>
    </Tappable>
  );
}

interface MonthCalendarProps {
  selected: Day | null;
  marked?: Day[];
  onSelect(day: Day): void;
}

export function MonthCalendar({ selected, marked = [], onSelect }: MonthCalendarProps) {
  const markedDates = Object.fromEntries(
    [...marked, selected]
      .filter(day => day !== null)
      .map(day => [day, { marked: marked.includes(day), selected: day === selected }]),
  );
  return (
    <Card style={useStyles().card}>
      <Calendar
        current={selected ?? undefined}
        markedDates={markedDates}
        onDayPress={({ dateString }) => onSelect(dateString)}
        firstDay={1}
        hideExtraDays
        customHeader={MonthHeader}
        dayComponent={DayCell}
        theme={THEME}
      />
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: { padding: SPACE.xs },
  cell: { alignItems: 'center' },
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  today: { backgroundColor: palette.accentTint },
  selected: { backgroundColor: palette.solid },
  dot: {
    position: 'absolute',
    bottom: 2,
    width: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: palette.accent,
  },
}));
