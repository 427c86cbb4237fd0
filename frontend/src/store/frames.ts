import type { ServerEvents, ServerFrame } from '@food-delivery/domain';
import {
  createAction,
  type ActionCreatorWithPayload,
  type PayloadAction,
} from '@reduxjs/toolkit';

/** The action for one kind of socket frame, such as `frame('order.created')`. */
export function frame<Name extends keyof ServerEvents>(
  event: Name,
): NoInfer<ActionCreatorWithPayload<ServerEvents[Name], `socket/${Name}`>> {
  return createAction(
    `socket/${event}` as const,
    (payload: ServerEvents[Name]) => ({ payload }),
  );
}

export function toAction({ event, data }: ServerFrame): PayloadAction<unknown> {
  return { type: `socket/${event}`, payload: data };
}

/** Refetches the orders, the stores and every open list. It follows `ready`, `resync` and a return to the foreground. */
export const refetchRequested = createAction('sync/refetchRequested');

/** The cache has been read, whether or not anyone is signed in. */
export const appStarted = createAction('app/started');
