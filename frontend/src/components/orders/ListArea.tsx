import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { InlineError } from '@/components/ui/InlineError';
import { Column } from '@/components/ui/Stack';
import { useOffline } from '@/hooks/useOffline';
import { useOrdersLoad } from '@/hooks/useOrderLists';
import { useJustChanged } from '@/hooks/useSteadyList';
import { useText } from '@/hooks/useText';
import { TapGuard } from './TapGuard';

type ListAreaProps = {
  /** However many there are, they leave most of the screen to the orders. */
  banners: ReactNode;
  filters: ReactNode;
  /** The second tap of a double tap must not land on what a sheet was covering. */
  covered?: boolean;
  children: ReactNode;
};

/** The frame of a screen of live orders. When a banner pushes the cards, they ignore taps for a moment. */
export function ListArea({
  banners,
  filters,
  covered,
  children,
}: ListAreaProps) {
  const { board } = useText().orders;
  const offline = useOffline();
  const { loaded, error, retry } = useOrdersLoad();
  const [place, setPlace] = useState({ top: 0, pushes: 0 });
  const disturbed = useJustChanged(`${place.pushes} ${offline} ${covered}`);

  return (
    <>
      <ScrollView style={styles.banners} tabIndex={0}>
        <Column gap="sm">
          {banners}
          {loaded && error && !offline && (
            <InlineError error={board.stale} onRetry={retry} />
          )}
        </Column>
      </ScrollView>
      {filters}
      <TapGuard
        on={disturbed}
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height === 0 || layout.y === place.top) return;
          setPlace({
            top: layout.y,
            pushes: place.pushes + (place.top ? 1 : 0),
          });
        }}
      >
        {children}
      </TapGuard>
    </>
  );
}

const styles = StyleSheet.create({
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '42%' },
  fill: { flex: 1 },
});
