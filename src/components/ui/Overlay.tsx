import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useAppSelector } from '../../hooks/store';
import { usePalette } from '../../hooks/useTheme';
import { selectIsConcealed } from '../../store/selectors/lock';

interface OverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
}

/**
 * The dimmed layer under a sheet or dialog. A native modal would draw above the lock, so it hides.
 */
export function Overlay({ label, position, onClose, children }: OverlayProps) {
  const { scrim } = usePalette();
  if (useAppSelector(selectIsConcealed)) return null;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={{ flex: 1, justifyContent: position, backgroundColor: scrim }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
