import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Column } from './Layout';
import { Heading, Meta } from './Text';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

/** Rows parted by hairlines. Each draws the line above it, and the first one's is clipped away. */
export function Rows({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={styles.raised}>{children}</View>
    </View>
  );
}

export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card style={useStyles().flush}>
      <Rows>{children}</Rows>
    </Card>
  );
}

/** One entry of Rows, with any contents. */
export function Ruled({ style, ...props }: ViewProps) {
  return <View style={[useStyles().ruled, style]} {...props} />;
}

export function Section({
  title,
  note,
  children,
}: {
  title: string;
  note?: string;
  children: ReactNode;
}) {
  return (
    <Column style={useStyles().section}>
      <Column gap="hair">
        <Heading>{title}</Heading>
        {note && <Meta>{note}</Meta>}
      </Column>
      {children}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    boxShadow: SHADOW.card,
  },
  flush: { paddingVertical: SPACE.hair },
  clip: { overflow: 'hidden' },
  raised: { marginTop: -1 },
  ruled: {
    gap: SPACE.hair,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  section: { marginTop: SPACE.xs },
}));
