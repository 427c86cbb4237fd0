import { ISLANDS, type Uuid } from '@food-delivery/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnheardStores } from '@/components/alerts/UnheardStores';
import { IslandPauses } from '@/components/stores/AdminPause';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Tabs } from '@/components/ui/Tabs';
import {
  useFromOrders,
  useLiveIds,
  useOrdersLoad,
} from '@/hooks/useOrderLists';
import { useText } from '@/hooks/useText';
import { matchingActive, type LiveFilter } from '@/store/orderLists';
import { ACTIVE_STATUSES } from '@/store/ordersSlice';
import { layout } from '@/styles/tokens';
import { ListArea } from './ListArea';
import { LiveOrderCard } from './LiveOrderCard';
import { SteadyList } from './SteadyList';

const STATUSES = [null, ...ACTIVE_STATUSES];

const renderCard = (id: Uuid) => <LiveOrderCard id={id} />;

export function LiveOrdersScreen() {
  const { orders: text, common } = useText();
  const [filter, setFilter] = useState<LiveFilter>({
    status: null,
    island: null,
  });
  const { loaded } = useOrdersLoad();
  const counts = useFromOrders(
    (orders) =>
      STATUSES.map(
        (status) => matchingActive(orders, { ...filter, status }).length,
      ),
    [filter],
  );

  return (
    <Screen title={common.navigation.liveOrders} scroll={false}>
      <ListArea
        banners={
          <>
            <IslandPauses />
            <UnheardStores island={filter.island ?? undefined} />
          </>
        }
        filters={
          <Column gap="sm">
            <View style={styles.stages}>
              <Tabs
                label={text.live.status}
                options={STATUSES.map((value, index) => ({
                  value,
                  label: value ? text.status[value] : common.all,
                  count: loaded ? counts[index] : undefined,
                }))}
                value={filter.status}
                onChange={(status) => setFilter({ ...filter, status })}
              />
            </View>
            <ChoiceChips
              scroll
              label={text.live.island}
              options={[null, ...ISLANDS].map((value) => ({
                value,
                label: value ? common.islands[value] : text.live.allIslands,
              }))}
              value={filter.island}
              onChange={(island) => setFilter({ ...filter, island })}
            />
          </Column>
        }
      >
        <LiveList key={`${filter.status} ${filter.island}`} filter={filter} />
      </ListArea>
    </Screen>
  );
}

type LiveListProps = { filter: LiveFilter };

function LiveList({ filter }: LiveListProps) {
  const { live } = useText().orders;
  const empty = filter.status || filter.island ? live.noMatch : live.empty;
  return (
    <SteadyList
      ids={useLiveIds(filter)}
      renderCard={renderCard}
      empty={{ icon: 'activity', ...empty }}
    />
  );
}

const styles = StyleSheet.create({ stages: { maxWidth: layout.form } });
