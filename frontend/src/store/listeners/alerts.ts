import { Speaker } from '@/services/alerts/speaker';
import { SILENCE_MS } from '../alerts/actions';
import {
  changed,
  listenForCrashReports,
  listenForDuty,
  listenToDevice,
  serverHeard,
} from '../alerts/deviceListeners';
import { listenForNotices } from '../alerts/noticeListeners';
import { OrderAlarm } from '../alerts/orderAlarm';
import { selectIsVendor } from '../alerts/selectors';
import { silenceChanged, soundUnlocked } from '../alertsSlice';
import { ordersLoaded } from '../ordersSlice';
import type { Listen } from '../types';

function listenForOrders(listen: Listen, speaker: Speaker): void {
  const alarm = new OrderAlarm(speaker);

  listen({ actionCreator: soundUnlocked, effect: () => speaker.unlock() });
  listen({
    predicate: changed(selectIsVendor),
    effect(_, app) {
      if (selectIsVendor(app.getState())) speaker.load();
    },
  });

  listen({
    predicate: (_, state) => state.alerts.appState !== null,
    effect(action, app) {
      if (serverHeard(action)) alarm.retry();
      alarm.follow(app.getState());
    },
  });

  listen({
    actionCreator: ordersLoaded,
    effect: () => alarm.withdrawLeftovers(),
  });
}

function listenForSilence(listen: Listen): void {
  listen({
    actionCreator: silenceChanged,
    async effect({ payload }, app) {
      app.cancelActiveListeners();
      if (!payload) return;
      await app.delay(SILENCE_MS);
      app.dispatch(silenceChanged(null));
    },
  });

  // In the background the timer above may never fire, but heartbeats still arrive.
  listen({
    predicate: (action, { alerts }) =>
      serverHeard(action) && Date.now() >= (alerts.silence?.until ?? Infinity),
    effect: (_, app) => void app.dispatch(silenceChanged(null)),
  });
}

export function listenForAlerts(listen: Listen): void {
  const speaker = new Speaker();
  listenForCrashReports(listen);
  listenToDevice(listen);
  listenForOrders(listen, speaker);
  listenForSilence(listen);
  listenForNotices(listen, speaker);
  listenForDuty(listen);
}
