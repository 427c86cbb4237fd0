import { screen } from '@testing-library/react-native';
import {
  advance,
  happen,
  refusal,
  renderApp,
  server,
  TIMEOUT,
} from '../support';
import { fill, press } from '../support/forms';

async function signIn(email = 'vendor@example.com', password = 'a password') {
  const app = await renderApp('/vendor/orders', { profile: null });
  fill('E-mail', email);
  fill('Password', password);
  await press('Sign in');
  return app;
}

const sent = () => server.calls('POST /auth/sign-in').map(({ body }) => body);

test('a vendor signs in with an untidy e-mail, and lands on the board', async () => {
  const app = await signIn('  Vendor@Example.com ');
  expect(sent()).toEqual([
    {
      email: 'vendor@example.com',
      password: 'a password',
      existing_only: true,
    },
  ]);
  expect(app.getPathname()).toBe('/vendor/orders');
});

test('bad input is named at its field, and nothing is sent', async () => {
  await signIn('vendor', 'short');
  expect(screen.getByText(/like name@example.com/)).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(sent()).toEqual([]);
});

test('an unknown e-mail makes an account only once that is confirmed', async () => {
  server.stores = [];
  server.once('POST /auth/sign-in', refusal(404));
  const app = await signIn('new@example.com');
  expect(screen.getByText(/No account for new@example.com/)).toBeOnTheScreen();
  expect(sent()).toHaveLength(1);

  await press('Create account');
  expect(sent()[1]).toEqual({
    email: 'new@example.com',
    password: 'a password',
  });
  expect(app.getPathname()).toBe('/vendor/onboarding');
});

test('a wrong password says so', async () => {
  server.once('POST /auth/sign-in', refusal(401));
  await signIn();
  expect(screen.getByText('Wrong e-mail or password.')).toBeOnTheScreen();
});

test('a timeout keeps what was typed, and Retry sends it again', async () => {
  server.once('POST /auth/sign-in', TIMEOUT);
  const app = await signIn();
  await advance(10_000);
  await press('Retry');
  expect(app.getPathname()).toBe('/vendor/orders');
});

test('a sign-out that the device did not ask for is explained', async () => {
  const app = await renderApp('/vendor/profile');
  server.on('POST /auth/refresh', refusal(401));
  await happen(() => server.socket.drop(4401));
  await advance(2000);
  expect(app.getPathname()).toBe('/sign-in');
  expect(
    screen.getByText('Signed out: orders will not ring here'),
  ).toBeOnTheScreen();
});

test('the chips change the language, refusals included', async () => {
  await renderApp('/sign-in', { profile: null });
  await press('Español', 'radio');
  await press('Iniciar sesión');
  expect(screen.getByText('Completa este campo.')).toBeOnTheScreen();
});
