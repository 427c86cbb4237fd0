import type { Order, Uuid } from '@food-delivery/domain';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { createSelector } from '@reduxjs/toolkit';
import { islandInstant } from '@/locales/islandTime';
import { selectDeadlines, selectSyncFailure } from '@/store/connectionSlice';
import { refetchRequested } from '@/store/frames';
import {
  LANES,
  laneIds,
  matchingActive,
  worstFirstIds,
  type Lane,
  type LiveFilter,
} from '@/store/orderLists';
import { selectOrders, selectOrdersLoaded } from '@/store/ordersSlice';
import { useAppDispatch, useAppSelector } from './useAppState';
import { useIslandToday } from './useIslandTime';
import { useServerNow } from './useServerNow';

/** How often Live Orders is sorted again as flags go up. */
const RESORT_MS = 5000;

/** Renders again only when the result differs, so a change within one order leaves the lists alone. */
export function useFromOrders<Result>(
  derive: (orders: Order[]) => Result,
  inputs: unknown[],
): Result {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what `derive` reads
  const select = useMemo(() => createSelector([selectOrders], derive), inputs);
  return useAppSelector((state) => select(state), shallowEqual);
}

function useDayStart(): number {
  const today = useIslandToday();
  return useMemo(() => Date.parse(islandInstant(today, '00:00')), [today]);
}

export function useLaneIds(lane: Lane, storeId: Uuid | null): Uuid[] {
  const dayStart = useDayStart();
  return useFromOrders(
    (orders) => laneIds(orders, lane, storeId, dayStart),
    [lane, storeId, dayStart],
  );
}

export function useLaneCounts(storeId: Uuid | null): Record<Lane, number> {
  const dayStart = useDayStart();
  return useFromOrders(
    (orders) =>
      Object.fromEntries(
        LANES.map((lane) => [
          lane,
          laneIds(orders, lane, storeId, dayStart).length,
        ]),
      ) as Record<Lane, number>,
    [storeId, dayStart],
  );
}

export function useLiveIds(filter: LiveFilter): Uuid[] {
  const now = useServerNow(RESORT_MS);
  const deadlines = useAppSelector(selectDeadlines);
  return useFromOrders(
    (orders) => worstFirstIds(matchingActive(orders, filter), now, deadlines),
    [filter, now, deadlines],
  );
}

export function useOrdersLoad() {
  const dispatch = useAppDispatch();
  return {
    loaded: useAppSelector(selectOrdersLoaded),
    error: useAppSelector(selectSyncFailure),
    retry: () => dispatch(refetchRequested()),
  };
}
