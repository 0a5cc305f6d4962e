import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: FlexStyle['alignItems'];
}

export function Column({ gap = 'md', align, style, ...props }: LayoutProps) {
  return <View style={[{ gap: SPACE[gap], alignItems: align }, style]} {...props} />;
}

/** Side by side at any text size. */
export function Inline({ gap = 'sm', align = 'center', style, ...props }: LayoutProps) {
  return <Column gap={gap} align={align} style={[styles.inline, style]} {...props} />;
}

/** Side by side, running on to further lines. */
export const Wrap = ({ style, ...props }: LayoutProps) => (
  <Inline style={[styles.wrap, style]} {...props} />
);

/** Pushed to the two ends of a line, or stacked when the text is large. */
export function Spread({ style, align, ...props }: LayoutProps) {
  return useLayout().isLargeText ? (
    <Column gap="xs" align="flex-start" style={style} {...props} />
  ) : (
    <Inline align={align} style={[styles.spread, style]} {...props} />
  );
}

/** The part of a Spread that takes up the slack. Several share it equally. */
export function Fill({ gap = 'none', style, ...props }: LayoutProps) {
  return (
    <Column
      gap={gap}
      style={[useLayout().isLargeText ? styles.stacked : styles.fill, style]}
      {...props}
    />
  );
}

/** The part of an Inline that takes up the slack. */
export const Rest = ({ gap = 'none', style, ...props }: LayoutProps) => (
  <Column gap={gap} style={[styles.fill, style]} {...props} />
);

/** Two buttons sharing a line equally, or stacked when the text is large. */
export function Pair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  return (
    <Spread gap="sm">
      <Fill>{first}</Fill>
      <Fill>{second}</Fill>
    </Spread>
  );
}

/** One line of pills that scrolls sideways, out to the edges of the page. */
export function Rail(props: LayoutProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}>
      <Inline style={styles.railContent} {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1 },
  stacked: { alignSelf: 'stretch' },
  rail: { flexGrow: 0, marginHorizontal: -SPACE.page },
  railContent: { paddingHorizontal: SPACE.page },
});
