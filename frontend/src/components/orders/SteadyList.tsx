import type { Uuid } from '@food-delivery/domain';
import { memo, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Stack';
import {
  EmptyState,
  LoadState,
  type EmptyStateProps,
} from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useBoardOrder } from '@/hooks/useOrder';
import { useOrdersLoad } from '@/hooks/useOrderLists';
import { useSteadyList } from '@/hooks/useSteadyList';
import { colors, radius, space } from '@/styles/tokens';
import { OrderStatusBadge } from './OrderStatusBadge';
import { TapGuard } from './TapGuard';

type SteadyListProps = {
  ids: Uuid[];
  /** Must keep its identity between renders, or every card renders again. */
  renderCard: (id: Uuid) => ReactElement;
  empty: EmptyStateProps;
};

/** A list of order cards in which none slides under a finger. */
export function SteadyList({ ids, renderCard, empty }: SteadyListProps) {
  const { loaded, error, retry } = useOrdersLoad();
  const { shown, movedFrom, noteMove, touchHandlers } = useSteadyList(ids);
  const present = useMemo(() => new Set(ids), [ids]);

  return (
    <View style={styles.fill} {...touchHandlers}>
      <FlatList
        data={shown}
        keyExtractor={(id) => id}
        renderItem={({ item, index }) => (
          <Slot
            id={item}
            index={index}
            gone={!present.has(item)}
            guarded={index >= movedFrom}
            renderCard={renderCard}
            onPush={noteMove}
          />
        )}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={5}
        tabIndex={0}
        ListEmptyComponent={
          loaded ? (
            <EmptyState {...empty} />
          ) : (
            <LoadState error={error} onRetry={retry} />
          )
        }
      />
    </View>
  );
}

type SlotProps = Pick<SteadyListProps, 'renderCard'> & {
  id: Uuid;
  index: number;
  gone: boolean;
  guarded: boolean;
  /** Its height changed, which moved the rows from that index on. */
  onPush: (from: number) => void;
};

const Slot = memo(function Slot({
  id,
  index,
  gone,
  guarded,
  renderCard,
  onPush,
}: SlotProps) {
  const height = useRef(0);
  return (
    <TapGuard
      on={guarded}
      style={[
        styles.slot,
        gone && height.current > 0 && { height: height.current },
      ]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen hidden under another measures nothing.
        if (gone || layout.height === 0) return;
        if (height.current > 0 && Math.abs(layout.height - height.current) > 1)
          onPush(index + 1);
        height.current = layout.height;
      }}
    >
      {gone ? <Vacancy id={id} /> : renderCard(id)}
    </TapGuard>
  );
});

type VacancyProps = { id: Uuid };

/** Holds a departed card's place, and says where it went. */
function Vacancy({ id }: VacancyProps) {
  const order = useBoardOrder(id);
  return (
    <Row testID="vacancy" style={styles.vacancy}>
      {order && (
        <>
          <Text variant="section" color={colors.muted}>
            #{order.number}
          </Text>
          <OrderStatusBadge status={order.status} />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  slot: { paddingBottom: space.md },
  vacancy: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
