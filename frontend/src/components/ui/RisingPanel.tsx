import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '@/styles/tokens';

export type RisingPanelProps = { onClose: () => void; children: ReactNode };

/** A sheet's body on a phone, which can be dragged down by its handle. */
export function RisingPanel({ onClose, children }: RisingPanelProps) {
  const insets = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={styles.area}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top + space.xl}
        enablePanDownToClose
        enableContentPanningGesture={false}
        enableOverDrag={false}
        onClose={onClose}
        backgroundComponent={Surface}
        handleComponent={Handle}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

// The library's own surface and handle announce themselves as sliders, in English.
function Surface() {
  return <View style={styles.surface} />;
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
  surface: {
    ...StyleSheet.absoluteFillObject,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.white,
  },
  handle: { alignItems: 'center', paddingVertical: 10 },
  grip: {
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
});
