import type { Store, Uuid } from '@food-delivery/domain';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Column, Row } from '@/components/ui/Stack';
import { Tabs } from '@/components/ui/Tabs';
import {
  useFromOrders,
  useLaneCounts,
  useOrdersLoad,
} from '@/hooks/useOrderLists';
import { useText } from '@/hooks/useText';
import { useWide } from '@/hooks/useWide';
import { LANES, type Lane } from '@/store/orderLists';

type BoardFiltersProps = {
  lane: Lane;
  onLane: (lane: Lane) => void;
  stores: Store[];
  storeId: Uuid | null;
  onStore: (id: Uuid | null) => void;
};

export function BoardFilters({
  lane,
  onLane,
  stores,
  storeId,
  onStore,
}: BoardFiltersProps) {
  const { board } = useText().orders;
  const wide = useWide();
  const { loaded } = useOrdersLoad();
  const counts = useLaneCounts(storeId);
  // Shown on each store's chip, so that the filter never hides a waiting order.
  const waiting = useFromOrders(
    (orders) =>
      stores.map(
        ({ id }) =>
          orders.filter(
            (order) => order.store_id === id && order.status === 'placed',
          ).length,
      ),
    [stores],
  );

  const tab = (
    value: Lane,
    label = board.lanes[value],
    count = counts[value],
  ) => ({
    value,
    label,
    count: loaded ? count : undefined,
  });
  const tabs = (
    <Tabs
      label={board.tabs}
      options={
        wide
          ? [
              tab(
                'new',
                board.active,
                counts.new + counts.preparing + counts.ready,
              ),
              tab('done'),
            ]
          : LANES.map((value) => tab(value))
      }
      value={wide && lane !== 'done' ? 'new' : lane}
      onChange={onLane}
    />
  );
  const storeChips = stores.length > 1 && (
    <ChoiceChips
      scroll
      label={board.stores}
      options={[
        { value: null, label: board.allStores },
        ...stores.map(({ id, name }, index) => ({
          value: id,
          label: name,
          count: waiting[index] || undefined,
        })),
      ]}
      value={storeId}
      onChange={onStore}
    />
  );

  return wide ? (
    <Row gap="xl">
      <View style={styles.tabs}>{tabs}</View>
      <Column grow>{storeChips}</Column>
    </Row>
  ) : (
    <Column gap="sm">
      {storeChips}
      {tabs}
    </Column>
  );
}

const styles = StyleSheet.create({ tabs: { minWidth: 260 } });
