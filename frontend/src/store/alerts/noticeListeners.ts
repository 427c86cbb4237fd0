import type { Speaker } from '@/services/alerts/speaker';
import type { Notice } from '@/services/alerts/types';
import { pushGateway } from '@/services/pushGateway';
import { frame } from '../frames';
import { selectNoticeIds, selectOrder } from '../ordersSlice';
import { signedIn, signedOut } from '../sessionSlice';
import { selectStore, selectStores } from '../storesSlice';
import type { Listen, RootState } from '../types';
import { changed } from './deviceListeners';
import {
  cancellationNotice,
  cancellationNoticeId,
  pausedItselfNotice,
  pauseNoticeId,
  selectWording,
  SIGNED_OUT_ID,
  signedOutNotice,
  stillPausedNotice,
  testNotice,
} from './notices';
import {
  selectCanNotify,
  selectCanSound,
  selectIsVendor,
  selectOnScreen,
} from './selectors';

const storeReminded = frame('store.reminder');

/** What the cache held at launch is not news. */
const isFollowing = (state: RootState): boolean =>
  state.alerts.appState !== null && selectIsVendor(state);

/** The alerts that sound once. */
export function listenForNotices(listen: Listen, speaker: Speaker): void {
  function announce(notice: Notice, state: RootState, notify: boolean): void {
    if (notice.sound && selectCanSound(state)) speaker.playOnce(notice.sound);
    pushGateway.deliver(notice, { notify });
  }

  function alertVendor(notice: Notice, state: RootState): void {
    const noticed = selectOnScreen(state) && selectCanSound(state);
    announce(notice, state, selectCanNotify(state) && !noticed);
  }

  listen({
    predicate: changed(selectNoticeIds),
    effect(_, app) {
      const state = app.getState();
      if (!isFollowing(state)) return;
      const [before, now] = [
        selectNoticeIds(app.getOriginalState()),
        selectNoticeIds(state),
      ];
      for (const id of now.filter((id) => !before.includes(id))) {
        const order = selectOrder(state, id);
        if (order)
          alertVendor(cancellationNotice(order, selectWording(state)), state);
      }
      for (const id of before.filter((id) => !now.includes(id)))
        pushGateway.withdraw(cancellationNoticeId(id));
    },
  });

  listen({
    predicate: changed((state) => state.stores.byId),
    effect(_, app) {
      const state = app.getState();
      if (!isFollowing(state)) return;
      for (const store of selectStores(state)) {
        const before = selectStore(app.getOriginalState(), store.id);
        const reason = store.auto_pause_reason;
        if (reason && before?.auto_pause_reason === null) {
          alertVendor(
            pausedItselfNotice(store, reason, selectWording(state)),
            state,
          );
        }
        if (
          store.availability.accepting &&
          before?.availability.accepting === false
        ) {
          pushGateway.withdraw(pauseNoticeId(store.id));
        }
      }
    },
  });

  listen({
    actionCreator: storeReminded,
    effect({ payload }, app) {
      const state = app.getState();
      const store = selectStore(state, payload.store_id);
      if (store && isFollowing(state))
        alertVendor(stillPausedNotice(store, selectWording(state)), state);
    },
  });

  listen({
    actionCreator: frame('alert.test'),
    effect(_, app) {
      const state = app.getState();
      announce(testNotice(selectWording(state)), state, selectCanNotify(state));
    },
  });

  listen({
    actionCreator: signedOut,
    effect({ payload }, app) {
      const state = app.getState();
      // Whatever `notif_orders` says: this is the last thing that the device will ever announce.
      if (payload.forced && selectIsVendor(app.getOriginalState())) {
        announce(signedOutNotice(selectWording(state)), state, true);
      }
      return pushGateway.withdrawWhere((id) => id !== SIGNED_OUT_ID);
    },
  });

  listen({
    actionCreator: signedIn,
    effect: () => pushGateway.withdraw(SIGNED_OUT_ID),
  });
}
