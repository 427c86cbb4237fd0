import type { Uuid } from '@food-delivery/domain';
import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useLaneIds, useOrdersLoad } from '@/hooks/useOrderLists';
import { useText } from '@/hooks/useText';
import type { Lane } from '@/store/orderLists';
import { colors, layout, radius, space } from '@/styles/tokens';
import { OrderCard } from './OrderCard';
import type { OpenSheet } from './sheets/OrderSheets';
import { SteadyList } from './SteadyList';

const ICONS: Record<Lane, IconName> = {
  new: 'bell',
  preparing: 'chef-hat',
  ready: 'shopping-bag',
  done: 'package-check',
};

type BoardLaneProps = {
  lane: Lane;
  storeId: Uuid | null;
  namesStore: boolean;
  /** One of several columns, with no tab to name it. */
  titled: boolean;
  openSheet: OpenSheet;
};

export const BoardLane = memo(function BoardLane({
  lane,
  storeId,
  namesStore,
  titled,
  openSheet,
}: BoardLaneProps) {
  const { board } = useText().orders;
  const { loaded } = useOrdersLoad();
  const ids = useLaneIds(lane, storeId);
  const renderCard = useCallback(
    (id: Uuid) => (
      <OrderCard id={id} namesStore={namesStore} openSheet={openSheet} />
    ),
    [namesStore, openSheet],
  );

  return (
    <Column
      grow
      gap="sm"
      role="region"
      aria-label={
        loaded ? `${board.lanes[lane]} ${ids.length}` : board.lanes[lane]
      }
      style={styles.lane}
    >
      {titled && (
        <Row style={styles.title}>
          <Text variant="section" role="heading" aria-level={2}>
            {board.lanes[lane]}
          </Text>
          {loaded && (
            <Text
              variant="strong"
              color={colors.white}
              align="center"
              testID={`board-count-${lane}`}
              style={styles.count}
            >
              {ids.length}
            </Text>
          )}
        </Row>
      )}
      <SteadyList
        ids={ids}
        renderCard={renderCard}
        empty={{ icon: ICONS[lane], ...board.empty[lane] }}
      />
    </Column>
  );
});

const styles = StyleSheet.create({
  lane: { maxWidth: layout.page },
  title: { paddingHorizontal: space.xs },
  count: {
    minWidth: 28,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.block,
    overflow: 'hidden',
    backgroundColor: colors.heading,
  },
});
