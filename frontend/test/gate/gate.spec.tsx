import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { createAppStore } from '@/store/createStore';
import {
  advance,
  anAdmin,
  device,
  happen,
  NETWORK_ERROR,
  refusal,
  renderApp,
  server,
  STORE_ID,
} from '../support';
import { fill, press } from '../support/forms';

const prompt = jest.mocked(authenticateAsync);
const answerPrompts = (error?: LocalAuthenticationError) =>
  prompt.mockResolvedValue(
    error ? { success: false, error } : { success: true },
  );
const gate = () => screen.queryByText('Confirm it’s you');
const storeName = () =>
  screen.queryByText('Conch Shack', { includeHiddenElements: true });
const open = (path = '/admin/vendors') =>
  renderApp(path, { profile: anAdmin() });

async function stayAway(
  minutes: number,
  state: 'background' | 'inactive' = 'background',
) {
  await happen(() => device.setAppState(state));
  await advance(minutes * 60_000);
  await happen(() => device.setAppState('active'));
}

beforeEach(() => {
  prompt.mockClear();
  answerPrompts();
  jest
    .mocked(getEnrolledLevelAsync)
    .mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
});

test('check 10: the gate returns after 6 minutes away, and 3 failures sign the admin out', async () => {
  const app = await open();
  expect(storeName()).not.toBeNull();

  answerPrompts('user_cancel');
  await stayAway(6);
  expect(gate()).toBeOnTheScreen();
  expect(storeName()).toBeNull();
  expect(screen.getByText(/2 more failures/)).toBeOnTheScreen();

  await press('Unlock');
  expect(server.calls('POST /auth/sign-out')).toHaveLength(0);
  await press('Unlock');
  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.getByText(/after 3 failed checks/)).toBeOnTheScreen();
  expect(server.calls('POST /auth/sign-out')).toHaveLength(1);
  expect(device.keychain.size).toBe(0);
});

test('it stays open for under 5 minutes away, and for any time merely inactive', async () => {
  await open();
  answerPrompts('user_cancel');
  await stayAway(4.9);
  await stayAway(6, 'inactive');
  expect(gate()).toBeNull();
  await stayAway(5);
  expect(gate()).toBeOnTheScreen();
});

test('setting the clock back while away does not get past it', async () => {
  await open();
  answerPrompts('user_cancel');
  await happen(() => device.setAppState('background'));
  jest.setSystemTime(Date.now() - 60_000);
  await happen(() => device.setAppState('active'));
  expect(gate()).toBeOnTheScreen();
});

test('a link loads nothing until the gate is passed, then reaches its page', async () => {
  answerPrompts('user_cancel');
  const app = await open(`/admin/vendors/${STORE_ID}`);
  expect(server.calls('GET /stores/:id')).toHaveLength(0);
  expect(prompt.mock.calls[0]![0]).toMatchObject({
    disableDeviceFallback: false,
  });

  answerPrompts();
  await press('Unlock');
  expect(app.getPathname()).toBe(`/admin/vendors/${STORE_ID}`);
  expect(screen.getByText('Vendor Review')).toBeOnTheScreen();
});

test('a prompt ended by leaving the app is no failure', async () => {
  answerPrompts('system_cancel');
  await open();
  prompt.mockImplementation(async () => {
    device.setAppState('background');
    return { success: false, error: 'user_cancel' };
  });
  await press('Unlock');
  expect(prompt).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/didn’t work/)).toBeNull();
});

test('a relaunch starts locked and keeps the count; a success clears it', async () => {
  const relaunched = async () => {
    await advance(1000);
    const { store, persistor, restored } = createAppStore();
    await restored;
    persistor.pause();
    return store.getState().gate;
  };
  answerPrompts('authentication_failed');
  await open();
  await press('Unlock');
  expect(await relaunched()).toMatchObject({ unlocked: false, failures: 2 });

  answerPrompts();
  await press('Unlock');
  expect(await relaunched()).toMatchObject({ unlocked: false, failures: 0 });
  expect(await AsyncStorage.getItem('persist:gate')).not.toContain('unlocked');
});

test('a phone with no lock asks for the password, and only a wrong one counts', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  await open();
  fill('Password', 'some password');

  server.once('POST /profile/password-check', NETWORK_ERROR);
  await press('Unlock');
  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();

  server.once('POST /profile/password-check', refusal(422));
  await press('Unlock');
  expect(screen.getByText(/2 more failures/)).toBeOnTheScreen();

  server.once('POST /profile/password-check', null);
  await press('Unlock');
  expect(gate()).toBeNull();
  expect(prompt).not.toHaveBeenCalled();
});
