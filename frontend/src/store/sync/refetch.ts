import type { Order, OrderQuery, Store } from '@food-delivery/domain';
import type { Dispatch, MiddlewareAPI } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { islandMoment } from '../../locales/islandTime';
import { fetchAllPages } from '../../services/allPages';
import { toFailure } from '../../services/failure';
import { serverNow } from '../../services/serverClock';
import type { ConnectionState } from '../connectionSlice';
import {
  ACTIVE_STATUSES,
  doneAt,
  isActive,
  ordersForgotten,
  ordersLoaded,
  ordersReceived,
  selectNoticeIds,
  selectOrder,
  selectOrders,
  type OrdersState,
} from '../ordersSlice';
import { selectProfile, type SessionState } from '../sessionSlice';
import { storesLoaded, type StoresState } from '../storesSlice';

export interface SyncedState {
  session: SessionState;
  connection: ConnectionState;
  stores: StoresState;
  orders: OrdersState;
}

export type SyncedStore = MiddlewareAPI<Dispatch, SyncedState>;

/** A done order is kept at least this long, so that a late copy of it can't bring it back. */
const DONE_MEMORY_MS = 10 * 60_000;

const isVendor = (state: SyncedState): boolean =>
  selectProfile(state)?.role === 'vendor';

const startOfToday = (): number =>
  islandMoment(serverNow()).startOf('day').valueOf();

export async function refetchStores(
  store: SyncedStore,
  http: AxiosInstance,
  signal: AbortSignal,
): Promise<void> {
  if (!isVendor(store.getState())) return;
  store.dispatch(
    storesLoaded(await fetchAllPages<Store>(http, '/stores', {}, signal)),
  );
}

/** Frames keep arriving meanwhile; versions decide between them and these replies. */
export async function refetchOrders(
  store: SyncedStore,
  http: AxiosInstance,
  signal: AbortSignal,
): Promise<void> {
  const held = selectOrders(store.getState()).filter(isActive);
  const listed = new Set<string>();
  const load = async (query: OrderQuery): Promise<void> => {
    const orders = await fetchAllPages<Order>(http, '/orders', query, signal);
    orders.forEach(({ id }) => listed.add(id));
    store.dispatch(ordersReceived(orders));
  };
  const unaccounted = (): Order[] =>
    held.filter(
      (order) =>
        !listed.has(order.id) &&
        selectOrder(store.getState(), order.id) === order,
    );

  // Active before done: an order that moves on between the two calls is then in the second.
  await load({ status: ACTIVE_STATUSES.join(',') });
  if (isVendor(store.getState())) {
    await load({ done_since: new Date(startOfToday()).toISOString() });
    // These ended before midnight. One that was cancelled still needs its notice.
    for (const { id, status } of unaccounted()) {
      if (status === 'ready') continue;
      try {
        const { data } = await http.get<Order>(`/orders/${id}`, { signal });
        store.dispatch(ordersReceived([data]));
      } catch (thrown) {
        if (toFailure(thrown).status !== 404) throw thrown;
      }
    }
  }
  store.dispatch(ordersForgotten(unaccounted()));
  store.dispatch(ordersLoaded());
}

/** Keeps a device that is never closed from growing. A vendor's Done tab needs the whole day. */
export function forgetOldOrders(store: SyncedStore): void {
  const state = store.getState();
  const vendor = isVendor(state);
  const before = (vendor ? startOfToday() : serverNow()) - DONE_MEMORY_MS;
  const noticed = vendor ? selectNoticeIds(state) : [];
  const old = selectOrders(state).filter(
    (order) =>
      !isActive(order) && doneAt(order) < before && !noticed.includes(order.id),
  );
  if (old.length > 0) store.dispatch(ordersForgotten(old));
}
