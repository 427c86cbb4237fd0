import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radius, space } from '@/styles/tokens';
import { Overlay } from './Overlay';

type DialogProps = { label: string; onClose: () => void; children: ReactNode };

export function Dialog({ label, onClose, children }: DialogProps) {
  return (
    <Overlay label={label} onClose={onClose}>
      <SafeAreaView style={styles.area}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 500,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  content: { gap: space.md, padding: space.xl },
});
