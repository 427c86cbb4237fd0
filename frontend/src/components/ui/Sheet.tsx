import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '@/hooks/useText';
import { layout, space } from '@/styles/tokens';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { RisingPanel } from './RisingPanel';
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
export function Sheet({ open, ...rest }: SheetProps) {
  return open ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({ onClose, title, children }: Omit<SheetProps, 'open'>) {
  const { common } = useText();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // Fixed while open: changing shape when the device turns would discard what was typed.
  const [centred] = useState(width > layout.form);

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

  if (centred) {
    return (
      <Dialog label={title} onClose={onClose}>
        {content}
      </Dialog>
    );
  }
  return (
    <Overlay label={title} onClose={onClose}>
      <RisingPanel onClose={onClose}>
        <Column
          style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
        >
          {content}
        </Column>
      </RisingPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  heading: { marginRight: -space.md },
  content: { paddingHorizontal: space.lg },
});
