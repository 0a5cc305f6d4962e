import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Column, Page } from '../ui';
import { Logo } from './Logo';

/** A page that shows the logo and nothing personal. */
export function Cover({ children }: { children?: ReactNode }) {
  return (
    <Page hasWash>
      <ScrollView contentContainerStyle={styles.centre}>
        <Logo />
        <Column style={styles.contents}>{children}</Column>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.page,
    padding: SPACE.page,
  },
  contents: { width: '100%', maxWidth: 360 },
});
