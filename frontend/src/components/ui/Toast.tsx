import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, floatingShadow, layout, radius, space } from '@/styles/tokens';
import { Text } from './Text';

const SHOWN_MS = 4000;
/** Clears a screen's footer buttons. */
const LIFT = 96;

const hosts = new Set<(toast: { message: string }) => void>();

/** A passing confirmation. A failure belongs in an `InlineError`, which stays. */
export function showToast(message: string): void {
  hosts.forEach((show) => show({ message }));
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    hosts.add(setToast);
    return () => void hosts.delete(setToast);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      aria-live="polite"
      style={[styles.host, { bottom: insets.bottom + LIFT }]}
    >
      {toast && (
        <View style={styles.toast}>
          <Text variant="strong" color={colors.white} align="center">
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: layout.form,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.block,
    backgroundColor: colors.body,
    boxShadow: floatingShadow,
  },
});
