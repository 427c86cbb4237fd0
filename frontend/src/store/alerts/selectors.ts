import type { Order } from '@food-delivery/domain';
import { alertAbilities } from '@/services/alerts/abilities';
import { selectWaitingOrders } from '../ordersSlice';
import { selectProfile } from '../sessionSlice';
import { selectStores } from '../storesSlice';
import type { RootState } from '../types';

const NONE: Order[] = [];

/** An order calls twice: when it arrives, and at the second alert. Each call is announced and silenced on its own. */
export const callOf = (order: Order): string =>
  `${order.id}:${order.reminded_at ? 2 : 1}`;

export const selectIsVendor = (state: RootState): boolean =>
  selectProfile(state)?.role === 'vendor';

export const selectOnScreen = (state: RootState): boolean =>
  state.alerts.appState !== 'background';

/** Admins hear of every order, and none is theirs to answer. */
export const selectOrdersToAnswer = (state: RootState): Order[] =>
  selectIsVendor(state) ? selectWaitingOrders(state) : NONE;

export const selectMayGetOrders = (state: RootState): boolean =>
  selectOrdersToAnswer(state).length > 0 ||
  selectStores(state).some(({ status }) => status === 'approved');

export const selectIsSilenced = (state: RootState, order: Order): boolean =>
  state.alerts.silence?.calls.includes(callOf(order)) ?? false;

export const selectCanSound = (state: RootState): boolean =>
  state.alerts.soundUnlocked &&
  (selectOnScreen(state) || alertAbilities.soundsInBackground);

export const selectCanNotify = (state: RootState): boolean =>
  state.alerts.permission === 'granted' &&
  selectProfile(state)?.notif_orders === true;

/** The heartbeat's `can_alert`. */
export const selectCanAlert = (state: RootState): boolean =>
  selectIsVendor(state) &&
  (selectCanSound(state) ||
    (selectCanNotify(state) && alertAbilities.hearsInBackground));
