import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, READABLE_WIDTH, SHADOW, SPACE } from '../../constants/theme';
import { themedStyles, usePalette } from '../../hooks/useTheme';

/** Room under a focused field for its error to show above the keyboard. */
const KEYBOARD_CLEARANCE = 64;

interface PageProps {
  children: ReactNode;
  /** The blush that fades down the page. */
  hasWash?: boolean;
}

/** The ground of a screen, clear of the status bar and any notch. */
export function Page({ children, hasWash }: PageProps) {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[useStyles().page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {hasWash && (
        <LinearGradient
          colors={[palette.wash, palette.page]}
          locations={[0, 0.6]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

/** The raised bar that holds a screen's main actions, clear of the home indicator. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: SPACE.md + bottom }]}>
      <View style={[styles.column, styles.readable]}>{children}</View>
    </View>
  );
}

interface PaneProps {
  children: ReactNode;
  /** Stays above the scrolling contents. */
  header?: ReactNode;
  /** Stays below them. */
  footer?: ReactNode;
  /** Uses a tablet's whole width in place of a readable column. */
  isFullWidth?: boolean;
}

export function Pane({ children, header, footer, isFullWidth }: PaneProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const column = [styles.column, !isFullWidth && styles.readable];
  return (
    <View style={styles.pane}>
      {header && <View style={column}>{header}</View>}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled">
        <View
          style={[column, styles.contents, { paddingBottom: SPACE.page + (footer ? 0 : bottom) }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

export function Screen({ hasWash, ...pane }: PageProps & PaneProps) {
  return (
    <Page hasWash={hasWash}>
      <Pane {...pane} />
    </Page>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  pane: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.page },
  readable: { maxWidth: READABLE_WIDTH },
  contents: { gap: SPACE.md, paddingTop: SPACE.xs },
  footer: {
    paddingTop: SPACE.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: SHADOW.upward,
  },
}));
