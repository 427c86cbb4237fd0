import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { fetchProfile } from '@/services/authService';
import { refetchRequested } from '../frames';
import { api } from '../queries/base';
import {
  profileReceived,
  selectProfile,
  signedIn,
  signedOut,
} from '../sessionSlice';
import type { AppThunk, Listen } from '../types';

interface Endpoint {
  initiate(arg: unknown, options: object): UnknownAction;
}

/** RTK Query's own refetch on reconnect also discards the lists that are not on screen, which are the offline cache. */
export function refetchOpenQueries(
  which: (endpointName: string, args: unknown) => boolean = () => true,
): AppThunk {
  return (dispatch, getState) => {
    const subscriptions = dispatch(api.util.getMiddlewareState());
    const endpoints = api.endpoints as Record<string, Endpoint>;
    const running = dispatch(api.util.getRunningQueriesThunk());

    for (const [key, entry] of Object.entries(getState().api.queries)) {
      const name = entry?.endpointName ?? '';
      if (!which(name, entry?.originalArgs)) continue;
      const endpoint = endpoints[name];
      // A call already under way may have been answered before the change that was missed.
      const earlier = running.find((call) => call.queryCacheKey === key);
      void Promise.resolve(earlier).then(() => {
        if (!endpoint || !subscriptions?.getSubscriptionCount(key)) return;
        dispatch(
          endpoint.initiate(entry?.originalArgs, {
            subscribe: false,
            forceRefetch: true,
          }),
        );
      });
    }
  };
}

export function listenForQueries(listen: Listen): void {
  listen({
    actionCreator: refetchRequested,
    effect: async (_action, store) => {
      if (!selectProfile(store.getState())) return;
      store.dispatch(refetchOpenQueries());
      const profile = await fetchProfile().catch(() => null);
      if (profile) store.dispatch(profileReceived(profile));
    },
  });
  listen({
    matcher: isAnyOf(signedIn, signedOut),
    effect: (_action, store) => void store.dispatch(api.util.resetApiState()),
  });
}
