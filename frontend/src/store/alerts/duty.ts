import type { Availability } from '@food-delivery/domain';
import type { Duty, OrderWindow } from '@/services/alerts/types';
import { selectOffline } from '../connectionSlice';
import { selectStores } from '../storesSlice';
import type { RootState } from '../types';
import { BOARD_PATH, selectWording } from './notices';
import {
  selectCanNotify,
  selectIsVendor,
  selectOrdersToAnswer,
} from './selectors';

/** The stretch that is under way or comes next, and the one after it. */
function windowsOf({
  accepting,
  accepting_at,
  next_open,
  next_close,
}: Availability): OrderWindow[] {
  if (!accepting && !accepting_at) return [];
  const first = !accepting && accepting_at ? Date.parse(accepting_at) : null;
  const opening = next_open ? Date.parse(next_open) : null;
  const closing = next_close ? Date.parse(next_close) : null;
  const starts =
    opening !== null && opening > (first ?? 0) ? [first, opening] : [first];
  return starts.map((from) => ({
    from,
    until: closing !== null && closing > (from ?? 0) ? closing : null,
  }));
}

export function selectDuty(state: RootState): Duty {
  const { notices, standby } = selectWording(state);
  const waiting = selectOrdersToAnswer(state).length;
  const stores = selectIsVendor(state) ? selectStores(state) : [];
  const hours = stores
    .filter(({ status }) => status === 'approved')
    .map(({ availability }) => availability);
  const canNotify = selectCanNotify(state);
  const link = selectOffline(state) ? standby.reconnecting : standby.listening;
  return {
    appState: state.alerts.appState ?? 'unknown',
    waiting,
    // A paused store counts: it can be reopened from another device, and it gets reminders.
    expectsOrders:
      waiting > 0 || hours.some(({ open, next_open }) => open || next_open),
    openNow: waiting > 0 || hours.some(({ open }) => open),
    soundUnlocked: state.alerts.soundUnlocked,
    windows: canNotify ? hours.flatMap(windowsOf) : [],
    status: canNotify ? link : standby.muted,
    warning: { title: notices.away, body: notices.awayBody, path: BOARD_PATH },
  };
}
