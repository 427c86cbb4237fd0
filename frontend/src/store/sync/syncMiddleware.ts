// Nothing here, or in what it imports, needs React Native: the fault run uses it in Node.
import type { ServerFrame } from '@food-delivery/domain';
import type { Middleware } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { backoffMs, type Clock } from '../../services/clock';
import { toFailure } from '../../services/failure';
import type { LiveConnection } from '../../services/liveConnection';
import { setClockOffset } from '../../services/serverClock';
import { clockMeasured, linkChanged, syncEnded } from '../connectionSlice';
import { refetchRequested, toAction } from '../frames';
import {
  selectProfile,
  sessionResumed,
  signedIn,
  signedOut,
} from '../sessionSlice';
import {
  forgetOldOrders,
  refetchOrders,
  refetchStores,
  type SyncedState,
} from './refetch';

export interface SyncOptions {
  http: AxiosInstance;
  live: LiveConnection;
  clock: Clock;
}

/** A smaller difference is the network's delay, and would make the timers stutter. */
const CLOCK_TOLERANCE_MS = 1000;

/** Keeps the orders and stores equal to the server's for as long as someone is signed in. */
export function syncMiddleware({
  http,
  live,
  clock,
}: SyncOptions): Middleware<object, SyncedState> {
  return (store) => {
    let cancelRefetch: () => void = () => undefined;

    /** A refetch that began before the link came back may have missed something, so a new one replaces it. */
    async function refetch(failures = 0): Promise<void> {
      cancelRefetch();
      const controller = new AbortController();
      cancelRefetch = () => controller.abort();
      const results = await Promise.allSettled([
        refetchStores(store, http, controller.signal),
        refetchOrders(store, http, controller.signal),
      ]);
      if (controller.signal.aborted) return;
      const failed = results.find((result) => result.status === 'rejected');
      if (failed) {
        cancelRefetch = clock.after(
          backoffMs(failures + 1),
          () => void refetch(failures + 1),
        );
      }
      store.dispatch(syncEnded(failed ? toFailure(failed.reason) : null));
    }

    function measureClock(serverTime: string): void {
      const offset = Date.parse(serverTime) - clock.now();
      const known = store.getState().connection.clockOffsetMs;
      if (Math.abs(offset - known) < CLOCK_TOLERANCE_MS) return;
      setClockOffset(offset);
      store.dispatch(clockMeasured(offset));
    }

    function onFrame(received: ServerFrame): void {
      if (received.event === 'ready' || received.event === 'heartbeat') {
        measureClock(received.data.server_time);
        forgetOldOrders(store);
      }
      store.dispatch(toAction(received));
      if (received.event === 'ready' || received.event === 'resync') {
        store.dispatch(refetchRequested());
      }
    }

    function begin(): void {
      const { connection, orders } = store.getState();
      setClockOffset(connection.clockOffsetMs);
      live.start({
        onFrame,
        onStatus: (status) => store.dispatch(linkChanged(status)),
      });
      // With nothing to show, don't wait for a socket that the network may be blocking.
      if (!orders.loaded) void refetch();
    }

    return (next) => (action) => {
      if (signedOut.match(action)) {
        live.stop();
        cancelRefetch();
      }
      const result = next(action);
      if (!selectProfile(store.getState())) return result;
      if (signedIn.match(action) || sessionResumed.match(action)) begin();
      if (refetchRequested.match(action)) void refetch();
      return result;
    };
  };
}
