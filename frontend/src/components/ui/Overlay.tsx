import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { colors } from '@/styles/tokens';

type OverlayProps = { label: string; onClose: () => void; children: ReactNode };

/** A modal layer: it holds the focus, stays above the keyboard, and closes on Escape, Back or a tap outside. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
        {/* Last, so that a browser gives the first focus to the content. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.scrim}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  content: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
});
