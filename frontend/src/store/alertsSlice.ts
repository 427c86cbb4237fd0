import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppStateStatus } from 'react-native';
import { alertAbilities } from '@/services/alerts/abilities';
import type { NotificationPermission } from '@/services/alerts/types';
import { frame } from './frames';
import { signedOut } from './sessionSlice';

/** What this device can do right now. None of it outlives the process. */
export interface AlertsState {
  /** Null until the app has read its cache. */
  appState: AppStateStatus | null;
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** Null where the system has no such setting. */
  batteryExempt: boolean | null;
  soundUnlocked: boolean;
  /** `until` is on the device's clock. */
  silence: { calls: string[]; until: number } | null;
  testsHeard: number;
}

const initialState: AlertsState = {
  appState: null,
  permission: null,
  batteryExempt: null,
  soundUnlocked: !alertAbilities.needsClick,
  silence: null,
  testsHeard: 0,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    appStateChanged(state, { payload }: PayloadAction<AppStateStatus>) {
      state.appState = payload;
    },
    deviceChecked(
      state,
      {
        payload,
      }: PayloadAction<Pick<AlertsState, 'permission' | 'batteryExempt'>>,
    ) {
      Object.assign(state, payload);
    },
    soundUnlocked(state) {
      state.soundUnlocked = true;
    },
    silenceChanged(state, { payload }: PayloadAction<AlertsState['silence']>) {
      state.silence = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(frame('alert.test'), (state) => {
        state.testsHeard += 1;
      })
      .addCase(signedOut, (state) => {
        state.silence = null;
      }),
});

export const { appStateChanged, deviceChecked, soundUnlocked, silenceChanged } =
  alertsSlice.actions;
