import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '@/hooks/useText';
import { colors, layout, radius, space } from '@/styles/tokens';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Column, Row } from './Stack';
import { Text } from './Text';

type SheetProps = {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
};

/** Rises from the foot of a phone, and is a centred dialog on a tablet. */
export function Sheet({ open, onClose, title, children }: SheetProps) {
  const { common } = useText();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (!open) return null;

  const content = (
    <>
      <Row spread style={styles.heading}>
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        <IconButton icon="x" label={common.close} onPress={onClose} />
      </Row>
      {children}
    </>
  );

  if (width > layout.form) {
    return (
      <Dialog label={title} onClose={onClose}>
        {content}
      </Dialog>
    );
  }
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.area}>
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
            <Column
              style={[
                styles.content,
                { paddingBottom: insets.bottom + space.lg },
              ]}
            >
              {content}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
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
  heading: { marginRight: -space.md },
  content: { paddingHorizontal: space.lg },
});
