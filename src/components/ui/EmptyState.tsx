import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Button, type Action } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Heading, Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Column align="center" style={styles.frame}>
      <IconTile name={icon} isLarge />
      <Heading align="center">{title}</Heading>
      <Text ink="muted" align="center">
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.md,
  },
  action: { alignSelf: 'stretch', marginTop: SPACE.sm },
});
