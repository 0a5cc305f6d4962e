import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Pair } from './Layout';
import { Overlay } from './Overlay';
import { Heading, Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirm: Action;
  cancelLabel?: string;
  onCancel(): void;
}

/** Asks before something is lost. It is open for as long as it is rendered. */
export function ConfirmDialog({
  title,
  message,
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Overlay label={title} position="center" onClose={onCancel}>
      <Card style={styles.dialog}>
        <ScrollView style={styles.scroller} contentContainerStyle={styles.contents}>
          <Heading align="center">{title}</Heading>
          <Text ink="muted" align="center" style={styles.message}>
            {message}
          </Text>
          <Pair>
            <Button kind="quiet" label={cancelLabel} onPress={onCancel} />
            <Button {...confirm} />
          </Pair>
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '86%',
    alignSelf: 'center',
    padding: SPACE.page,
  },
  scroller: { flexGrow: 0 },
  contents: { gap: SPACE.sm },
  message: { marginBottom: SPACE.md },
});
