// Runs the real store and routes against the stand-ins. Importing this resets them around each test.
import type { Order, Profile, Store } from '@food-delivery/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/testing-library';
import { resolve } from 'node:path';
import { createElement } from 'react';
import { http, tokens } from '@/services/http';
import { store } from '@/store';
import { clockMeasured } from '@/store/connectionSlice';
import { languageChosen } from '@/store/preferencesSlice';
import { signIn } from '@/store/session';
import { signedOut } from '@/store/sessionSlice';
import { startApp } from '@/store/start';
import { device } from './fakeDevice';
import { FakeServer } from './fakeServer';

export { NETWORK_ERROR, refusal, TIMEOUT } from './fakeAdapter';
export * from './records';
export { device, store };

export const server = new FakeServer();
/** Every test starts on a Friday at 1:00 PM, island time. */
export const START = new Date('2027-01-15T18:00:00Z');

export interface Setting {
  /** Null for nobody signed in. A vendor by default. */
  profile?: Profile | null;
  /** One open store by default. */
  stores?: Store[];
  orders?: Order[];
}

let stopApp = () => {};

/** Moves the clock, and lets replies and renders finish. */
export const advance = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Does something outside React, such as sending a frame, and lets the app follow. */
export async function happen(something: () => unknown) {
  await act(async () => void something());
  await advance();
}

/** Starts the app with no screen. */
export async function launchApp({ profile, stores, orders }: Setting = {}) {
  if (profile) server.profile = profile;
  if (stores) server.stores = stores;
  orders?.forEach((order) => server.orders.set(order.id, order));
  stopApp = startApp();
  await jest.advanceTimersByTimeAsync(0);
  if (profile === null) return;
  const { email } = server.profile;
  await store.dispatch(signIn({ email, password: 'a password' }));
  await jest.advanceTimersByTimeAsync(0);
}

export async function renderApp(path: string, setting?: Setting) {
  await launchApp(setting);
  // As renderRouter does, less its fresh fake timers, which would drop the connection's.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  const context = getMockContext(resolve(__dirname, '../../src/app'));
  const view = render(createElement(ExpoRoot, { context, location: path }));
  await advance();
  // An admin's screen mounts, and starts to load, only once the gate has been passed.
  await advance();
  return { ...view, getPathname: () => routerStore.getRouteInfo().pathname };
}

beforeEach(() => {
  jest.setSystemTime(START);
  server.reset();
  http.defaults.adapter = server.adapter;
  Object.assign(globalThis, {
    WebSocket: function (url: string) {
      return server.socket.open(url);
    },
  });
});

afterEach(async () => {
  cleanup();
  store.dispatch(signedOut({ forced: false }));
  store.dispatch(languageChosen('en'));
  store.dispatch(clockMeasured(0));
  await tokens.save(null);
  stopApp();
  await jest.advanceTimersByTimeAsync(0);
  await AsyncStorage.clear();
  device.reset();
});
