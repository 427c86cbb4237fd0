import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { deviceClock } from '@/services/clock';
import { http } from '@/services/http';
import { live } from '@/services/live';
import { listenForAlerts } from './listeners/alerts';
import { listenForAnnouncements } from './listeners/announcements';
import { listenForChat } from './listeners/chat';
import { listenForDisputes } from './listeners/disputes';
import { listenForMenu } from './listeners/menu';
import { listenForQueries } from './listeners/queries';
import { listenForReports } from './listeners/reports';
import { listenForStores } from './listeners/stores';
import { api } from './queries/base';
import { createReducer } from './reducer';
import { signedIn, signedOut } from './sessionSlice';
import { syncMiddleware } from './sync/syncMiddleware';
import type { AppDispatch, RootState } from './types';

const LISTENERS = [
  listenForQueries,
  listenForAlerts,
  listenForAnnouncements,
  listenForChat,
  listenForDisputes,
  listenForMenu,
  listenForReports,
  listenForStores,
];

export function createAppStore() {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  LISTENERS.forEach((add) => add(listeners.startListening));

  const store = configureStore({
    reducer: createReducer(),
    // These two development checks walk every order at every action.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(
          api.middleware,
          syncMiddleware({ http, live, clock: deviceClock }),
        ),
    // The default batching waits on a frame or a timer, and Android stops both in the background.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });

  let onRestored: () => void;
  const restored = new Promise<void>((resolve) => (onRestored = resolve));
  const persistor = persistStore(store, null, () => onRestored());
  // Saving also waits on a timer, and an account's data must not outlast it.
  listeners.startListening({
    matcher: isAnyOf(signedIn, signedOut),
    effect: () => void persistor.flush(),
  });

  return { store, persistor, restored };
}
