import type { Order, Store } from '@food-delivery/domain';
import {
  combineReducers,
  isAnyOf,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { alertsSlice } from './alertsSlice';
import { chatQueueSlice } from './chatQueueSlice';
import { connectionSlice } from './connectionSlice';
import { gateSlice } from './gateSlice';
import { doneAt, isActive, ordersSlice } from './ordersSlice';
import {
  CACHE_WRITE_DELAY_MS,
  latestQueries,
  persisted,
  withinBudget,
} from './persistence';
import { preferencesSlice } from './preferencesSlice';
import { api } from './queries/base';
import { sessionSlice, signedIn, signedOut } from './sessionSlice';
import { storesSlice } from './storesSlice';

/** Also at sign-in, in case the app was killed before the last sign-out had been saved. */
const accountChanges = isAnyOf(signedIn, signedOut);

/** Unsent messages outlive a forced sign-out, for the same account. */
const authorChanges = (action: UnknownAction): boolean =>
  (signedOut.match(action) && !action.payload.forced) ||
  (signedIn.match(action) && !action.payload.returning);

function wiped<State>(
  reducer: Reducer<State>,
  when: (action: UnknownAction) => boolean = accountChanges,
): Reducer<State> {
  return (state, action) => reducer(when(action) ? undefined : state, action);
}

export function createReducer() {
  return combineReducers({
    session: persisted('session', sessionSlice.reducer),
    preferences: persisted('preferences', preferencesSlice.reducer),
    connection: persisted('connection', connectionSlice.reducer, {
      whitelist: ['clockOffsetMs', 'deadlines'],
    }),
    stores: persisted('stores', wiped(storesSlice.reducer), {
      transforms: [withinBudget<Store>('byId', (store) => store.version)],
    }),
    orders: persisted('orders', wiped(ordersSlice.reducer), {
      throttle: CACHE_WRITE_DELAY_MS,
      transforms: [
        withinBudget<Order>('byId', (order) =>
          isActive(order) ? Number.MAX_SAFE_INTEGER : doneAt(order),
        ),
      ],
    }),
    api: persisted('api', api.reducer, {
      throttle: CACHE_WRITE_DELAY_MS,
      whitelist: ['queries'],
      transforms: [latestQueries],
    }),
    chatQueue: persisted(
      'chatQueue',
      wiped(chatQueueSlice.reducer, authorChanges),
    ),
    gate: persisted('gate', gateSlice.reducer, {
      whitelist: ['failures', 'credential'],
    }),
    alerts: alertsSlice.reducer,
  });
}
