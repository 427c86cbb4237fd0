import { isAnyOf } from '@reduxjs/toolkit';
import { AppState, type NativeEventSubscription } from 'react-native';
import { alertAbilities } from '@/services/alerts/abilities';
import { standby } from '@/services/alerts/standby';
import { systemNotifications } from '@/services/alerts/systemNotifications';
import {
  reportCrash,
  setCrashUser,
  startCrashReports,
} from '@/services/crashReports';
import { live } from '@/services/live';
import { pushGateway } from '@/services/pushGateway';
import { serverNow } from '@/services/serverClock';
import { appStateChanged } from '../alertsSlice';
import { appStarted, frame } from '../frames';
import { languageChosen } from '../preferencesSlice';
import { selectProfile } from '../sessionSlice';
import type { Listen, RootState } from '../types';
import { checkDevice, registerDevice } from './actions';
import { selectDuty } from './duty';
import { selectWording } from './notices';
import { selectCanAlert, selectIsVendor } from './selectors';

export const serverHeard = isAnyOf(frame('ready'), frame('heartbeat'));

/** For the `predicate` of a listener that follows one value. */
export const changed =
  (select: (state: RootState) => unknown) =>
  (_action: unknown, state: RootState, before: RootState): boolean =>
    select(state) !== select(before);

let appStateWatch: NativeEventSubscription | undefined;

/** Keeps the store told of what the device can do, and the server too. */
export function listenToDevice(listen: Listen): void {
  listen({
    matcher: isAnyOf(appStarted, languageChosen),
    effect: (_, app) =>
      systemNotifications
        .prepare(selectWording(app.getState()).channels)
        .catch(reportCrash),
  });

  listen({
    actionCreator: appStarted,
    effect(_, app) {
      pushGateway.start();
      live.canAlert = () => selectCanAlert(app.getState());
      appStateWatch?.remove();
      appStateWatch = AppState.addEventListener('change', (next) =>
        app.dispatch(appStateChanged(next)),
      );
      app.dispatch(appStateChanged(AppState.currentState));
    },
  });

  listen({
    predicate: (action) => appStateChanged.match(action) || serverHeard(action),
    effect: (_, app) => app.dispatch(checkDevice()),
  });

  listen({
    predicate: changed(selectCanAlert),
    effect: () => live.sendHeartbeat(),
  });

  // Once for each sign-in and launch. A browser that has yet to be asked waits for the click.
  let registeredId: string | undefined;
  listen({
    predicate: () => true,
    async effect(_, app) {
      const state = app.getState();
      const id = selectIsVendor(state) ? selectProfile(state)?.id : undefined;
      const { appState, permission } = state.alerts;
      const mayAsk =
        permission === 'granted' ||
        (permission !== null && !alertAbilities.needsClick);
      if (id === registeredId || (id && !(appState === 'active' && mayAsk)))
        return;
      registeredId = id;
      if (id) await app.dispatch(registerDevice());
    },
  });
}

/** Hands the platform its duty whenever that changes, one step at a time so that the last one wins. */
export function listenForDuty(listen: Listen): void {
  let applied = '';
  let steps: Promise<void> = Promise.resolve();
  const inTurn = (step: () => Promise<void> | undefined): void => {
    steps = steps.then(step).catch((error: Error) => {
      applied = '';
      reportCrash(error);
    });
  };

  listen({
    // Until the permission is known, the duty would cancel the warnings of the last launch.
    predicate: (_, state) => state.alerts.permission !== null,
    effect(action, app) {
      const duty = selectDuty(app.getState());
      const signature = JSON.stringify(duty);
      if (signature !== applied) inTurn(() => standby.apply(duty, serverNow()));
      applied = signature;
      if (serverHeard(action)) inTurn(() => standby.heard?.(duty, serverNow()));
    },
  });
}

export function listenForCrashReports(listen: Listen): void {
  startCrashReports();
  listen({
    predicate: changed((state) => selectProfile(state)?.id),
    effect: (_, app) => setCrashUser(selectProfile(app.getState())?.id ?? null),
  });
}
