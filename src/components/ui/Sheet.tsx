import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, READABLE_WIDTH, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { IconButton } from './Button';
import { Inline, Rest } from './Layout';
import { Overlay } from './Overlay';
import { Heading } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} position="flex-end" onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom: SPACE.card + bottom }]}>
        <Inline style={styles.header}>
          <Rest>
            <Heading>{title}</Heading>
          </Rest>
          <IconButton label="Close" icon="close" ink="muted" onPress={onClose} />
        </Inline>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.contents}
          contentContainerStyle={styles.padded}>
          {children}
        </ScrollView>
        {footer && <View style={[styles.padded, styles.footer]}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  sheet: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    maxHeight: '86%',
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  header: { paddingTop: SPACE.md, paddingLeft: SPACE.page, paddingRight: SPACE.sm },
  contents: { flexGrow: 0 },
  padded: { gap: SPACE.sm, paddingHorizontal: SPACE.page },
  footer: { paddingTop: SPACE.md },
}));
