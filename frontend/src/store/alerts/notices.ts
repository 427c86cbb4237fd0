import { formatMoney, type Order, type Store } from '@food-delivery/domain';
import { dictionaries, type Dictionary } from '@/locales';
import type { Notice } from '@/services/alerts/types';
import type { RootState } from '../types';

type Wording = Dictionary['alerts'];

export const BOARD_PATH = '/vendor/orders';
export const orderPath = (orderId: string): string =>
  `${BOARD_PATH}/${orderId}`;
export const SIGNED_OUT_ID = 'signed-out';

export const selectWording = (state: RootState): Wording =>
  dictionaries[state.preferences.language].alerts;

export const orderNoticeId = (orderId: string): string => `order:${orderId}`;
export const isOrderNoticeId = (id: string): boolean =>
  id.startsWith(orderNoticeId(''));
export const cancellationNoticeId = (orderId: string): string =>
  `cancelled:${orderId}`;

function summary(order: Order, { notices }: Wording): string {
  const count = order.lines.reduce((sum, { qty }) => sum + qty, 0);
  // A direct writer may add the lines later.
  const items = count > 0 ? [notices.items(count)] : [];
  return [order.store_name, ...items, formatMoney(order.total)].join(' · ');
}

export function orderNotice(order: Order, wording: Wording): Notice {
  const { newOrder, stillWaiting } = wording.notices;
  return {
    id: orderNoticeId(order.id),
    title: (order.reminded_at ? stillWaiting : newOrder)(order.number),
    body: summary(order, wording),
    path: orderPath(order.id),
    sound: 'new_order',
    insistent: true,
  };
}

export function cancellationNotice(order: Order, wording: Wording): Notice {
  return {
    id: cancellationNoticeId(order.id),
    title: wording.notices.cancelled(order.number),
    body: summary(order, wording),
    path: BOARD_PATH,
    sound: 'cancelled',
  };
}

export const pauseNoticeId = (storeId: string): string => `paused:${storeId}`;

function pauseNotice(store: Store, title: string, body: string): Notice {
  return {
    id: pauseNoticeId(store.id),
    title,
    body,
    path: BOARD_PATH,
    sound: 'warning',
  };
}

export function stillPausedNotice(store: Store, { notices }: Wording): Notice {
  return pauseNotice(
    store,
    notices.stillPaused(store.name),
    notices.stillPausedBody,
  );
}

export function pausedItselfNotice(
  store: Store,
  reason: NonNullable<Store['auto_pause_reason']>,
  { notices }: Wording,
): Notice {
  return pauseNotice(
    store,
    notices.pausedItself(store.name),
    notices.pausedBecause[reason],
  );
}

export function signedOutNotice({ notices }: Wording): Notice {
  return {
    id: SIGNED_OUT_ID,
    title: notices.signedOut,
    body: notices.signedOutBody,
    path: '/',
    sound: 'warning',
  };
}

export function testNotice({ notices }: Wording): Notice {
  return {
    id: 'test',
    title: notices.test,
    body: notices.testBody,
    path: '/vendor/settings',
    sound: 'new_order',
  };
}
