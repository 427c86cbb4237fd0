import type { Uuid } from '@food-delivery/domain';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AlertBanners } from '@/components/alerts/AlertBanners';
import { AvailabilityBar } from '@/components/stores/AvailabilityBar';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { useCurrentStore, useOwnStores } from '@/hooks/useAccount';
import { useAppDispatch } from '@/hooks/useAppState';
import { useText } from '@/hooks/useText';
import { useWide } from '@/hooks/useWide';
import type { Lane } from '@/store/orderLists';
import { storeChosen } from '@/store/preferencesSlice';
import { BoardFilters } from './BoardFilters';
import { BoardLane } from './BoardLane';
import { CancellationNotices } from './CancellationNotices';
import { ListArea } from './ListArea';
import { OrderSheets, useOrderSheets } from './sheets/OrderSheets';

const COLUMNS: Lane[] = ['new', 'preparing', 'ready'];

export function OrdersBoardScreen() {
  const { common } = useText();
  const dispatch = useAppDispatch();
  const current = useCurrentStore();
  const owned = useOwnStores();
  const stores = useMemo(
    () =>
      owned.filter(
        ({ status }) => status === 'approved' || status === 'suspended',
      ),
    [owned],
  );
  const [lane, setLane] = useState<Lane>('new');
  // The filter is the current store, so the header, Pause and the cards all speak of the same one.
  const [filtered, setFiltered] = useState(false);
  const storeId = filtered ? (current?.id ?? null) : null;
  const sheets = useOrderSheets();
  const columns = useWide() && lane !== 'done';
  const namesStore = stores.length > 1;

  const chooseStore = (id: Uuid | null): void => {
    setFiltered(id !== null);
    if (id) dispatch(storeChosen(id));
  };

  return (
    <Screen title={common.navigation.orders} scroll={false} width="full">
      <ListArea
        covered={sheets.request !== null}
        banners={
          <>
            <CancellationNotices namesStore={namesStore} />
            <AlertBanners />
            {current && <AvailabilityBar store={current} />}
          </>
        }
        filters={
          <BoardFilters
            lane={lane}
            onLane={setLane}
            stores={stores}
            storeId={storeId}
            onStore={chooseStore}
          />
        }
      >
        <Row grow gap="md" style={styles.lanes}>
          {(columns ? COLUMNS : [lane]).map((shown) => (
            <BoardLane
              key={`${shown} ${storeId}`}
              lane={shown}
              storeId={storeId}
              namesStore={namesStore}
              titled={columns}
              openSheet={sheets.open}
            />
          ))}
        </Row>
      </ListArea>
      <OrderSheets request={sheets.request} onClose={sheets.close} />
    </Screen>
  );
}

const styles = StyleSheet.create({ lanes: { alignItems: 'stretch' } });
