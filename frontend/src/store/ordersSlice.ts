import type { Order, OrderStatus, Uuid } from '@food-delivery/domain';
import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { frame } from './frames';

export interface OrdersState {
  /** Every active order, and those done lately. */
  byId: Record<Uuid, Order>;
  /** Orders cancelled by someone else, until their notice is dismissed. */
  noticeIds: Uuid[];
  loaded: boolean;
}

export const ACTIVE_STATUSES = ['placed', 'accepted', 'ready'] as const;
export type ActiveStatus = (typeof ACTIVE_STATUSES)[number];

export function isActive({ status }: { status: OrderStatus }): boolean {
  return ACTIVE_STATUSES.some((active) => active === status);
}

/** When the order left the kitchen's hands for the last time. */
export function doneAt(order: Order): number {
  return Date.parse(order.closed_at ?? order.picked_up_at ?? order.placed_at);
}

const initialState: OrdersState = { byId: {}, noticeIds: [], loaded: false };

function keepNewest(state: OrdersState, order: Order): void {
  const known = state.byId[order.id];
  if (known && known.version >= order.version) return;
  // The day's earlier cancellations are no news to a device that has just signed in.
  const isNews = known ? known.status !== 'cancelled' : state.loaded;
  if (isNews && order.status === 'cancelled' && order.cancelled_by !== 'vendor')
    state.noticeIds.push(order.id);
  state.byId[order.id] = order;
}

const selectAll = createSelector([(state: OrdersState) => state.byId], (byId) =>
  Object.values(byId),
);

export const ordersSlice = createSlice({
  name: 'orders',
  initialState,
  reducers: {
    ordersReceived(state, { payload }: PayloadAction<Order[]>) {
      payload.forEach((order) => keepNewest(state, order));
    },
    ordersLoaded(state) {
      state.loaded = true;
    },
    /** An order that has changed since it was given up on stays. */
    ordersForgotten(
      state,
      { payload }: PayloadAction<Pick<Order, 'id' | 'version'>[]>,
    ) {
      for (const { id, version } of payload) {
        if (state.byId[id]?.version === version) delete state.byId[id];
      }
      state.noticeIds = state.noticeIds.filter((id) => id in state.byId);
    },
    noticesDismissed(state, { payload }: PayloadAction<Uuid[]>) {
      state.noticeIds = state.noticeIds.filter((id) => !payload.includes(id));
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(
        frame('order.created'),
        frame('order.updated'),
        frame('order.reminder'),
      ),
      (state, { payload }) => keepNewest(state, payload),
    ),
  selectors: {
    selectOrders: selectAll,
    selectOrder: (state, id: Uuid): Order | undefined => state.byId[id],
    selectOrdersLoaded: (state) => state.loaded,
    /** The orders still `placed`, oldest first. */
    selectWaitingOrders: createSelector([selectAll], (orders) =>
      orders
        .filter(({ status }) => status === 'placed')
        .sort((a, b) => a.number - b.number),
    ),
    selectNoticeIds: (state) => state.noticeIds,
  },
});

export const {
  ordersReceived,
  ordersLoaded,
  ordersForgotten,
  noticesDismissed,
} = ordersSlice.actions;
export const {
  selectOrders,
  selectOrder,
  selectOrdersLoaded,
  selectWaitingOrders,
  selectNoticeIds,
} = ordersSlice.selectors;
