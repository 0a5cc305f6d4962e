import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../constants/theme';
import { IconButton, TextButton, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Inline, Rest, Spread } from './Layout';
import { Heading } from './Text';

/** The large title at the top of a tab, with a shortcut beside it. */
export function TabTitle({
  title,
  icon,
  children,
}: {
  title: string;
  icon?: IconName;
  children?: ReactNode;
}) {
  return (
    <Spread style={styles.tabTitle}>
      <Inline>
        {icon && <Icon name={icon} ink="accent" size={28} />}
        <Heading preset="title">{title}</Heading>
      </Inline>
      {children}
    </Spread>
  );
}

/** The flat header of a screen above the tabs. */
export function BackHeader({ title, action }: { title?: string; action?: Action }) {
  const navigation = useNavigation();
  return (
    <Inline gap="none" style={styles.backHeader}>
      <View style={styles.back}>
        <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />
      </View>
      <Rest>
        {title && (
          <Heading maxFontSizeMultiplier={1.4} numberOfLines={2}>
            {title}
          </Heading>
        )}
      </Rest>
      {action && <TextButton {...action} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tabTitle: { minHeight: TOUCH_TARGET, marginTop: SPACE.sm },
  backHeader: { paddingVertical: SPACE.xs },
  back: { marginLeft: -SPACE.md },
});
