import { standby } from '@/services/alerts/standby';
import { systemNotifications } from '@/services/alerts/systemNotifications';
import { pushGateway } from '@/services/pushGateway';
import { saveProfile } from '../accountActions';
import { deviceChecked, silenceChanged, soundUnlocked } from '../alertsSlice';
import { selectProfile } from '../sessionSlice';
import type { AppThunk } from '../types';
import { callOf, selectOrdersToAnswer } from './selectors';

export const SILENCE_MS = 60_000;

/** The user can change these in the system's settings at any time. */
export function checkDevice(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const [permission, batteryExempt] = await Promise.all([
      systemNotifications.permission(),
      standby.battery?.isExempt() ?? null,
    ]);
    dispatch(deviceChecked({ permission, batteryExempt }));
  };
}

/** Asks for permission, and saves the device's token in the profile. */
export function registerDevice(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = await pushGateway.register();
    await dispatch(checkDevice());
    const profile = selectProfile(getState());
    if (!token || !profile || profile.push_token === token) return;
    // Orders come over the socket and do not need the token, so a failure waits for the next launch.
    await dispatch(saveProfile({ push_token: token })).catch(() => undefined);
  };
}

/** Dispatch it inside a click, which is when a browser allows both. */
export function startTakingOrders(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(soundUnlocked());
    return dispatch(registerDevice());
  };
}

export function silenceRinging(): AppThunk {
  return (dispatch, getState) => {
    const calls = selectOrdersToAnswer(getState()).map(callOf);
    dispatch(silenceChanged({ calls, until: Date.now() + SILENCE_MS }));
  };
}
