import { screen } from '@testing-library/react-native';
import {
  anAdmin,
  anId,
  aPage,
  minutesAgo,
  NETWORK_ERROR,
  refusal,
  renderApp,
  server,
} from '../support';
import { fill, press } from '../support/forms';

const lastChange = () => server.calls('PATCH /profile').at(-1)!.body;

test('saving sends only what changed, in its clean form', async () => {
  await renderApp('/vendor/profile');
  fill('Phone', '649 946 0000');
  await press('Save');
  expect(lastChange()).toEqual({ phone: '+16499460000' });
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('(649) 946-0000');
});

test('a toggle moves only once it is stored, and keeps an unsaved name', async () => {
  await renderApp('/vendor/profile');
  const toggle = () => screen.getByRole('switch', { name: 'Chat messages' });
  fill('Name', 'Half typ');
  server.once('PATCH /profile', NETWORK_ERROR);
  await press('Chat messages', 'switch');
  expect(toggle()).toBeChecked();

  await press('Retry');
  expect(lastChange()).toEqual({ notif_chat: false });
  expect(toggle()).not.toBeChecked();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half typ');
});

test('a wrong current password shows at its field', async () => {
  server.on('POST /profile/password', null);
  server.once(
    'POST /profile/password',
    refusal(422, { fields: { current_password: 'Not yours.' } }),
  );
  await renderApp('/vendor/profile');
  await press('Change password');
  fill('Current password', 'old password');
  fill('New password', 'new password');
  await press('Save');
  expect(screen.getByText('Not yours.')).toBeOnTheScreen();
  await press('Save');
  expect(screen.getByText('Password changed')).toBeOnTheScreen();
});

test('signing out asks first, and an unsaved edit does not hold it up', async () => {
  const app = await renderApp('/vendor/profile');
  fill('Name', 'Half typ');
  await press('Sign out');
  expect(server.calls('POST /auth/sign-out')).toHaveLength(0);
  await press('Sign out');
  expect(server.calls('POST /auth/sign-out')).toHaveLength(1);
  expect(app.getPathname()).toBe('/sign-in');
});

test('an admin adds an admin, and the audit log shows it in island time', async () => {
  server.on('GET /audit-log', aPage([]));
  server.on('POST /admins', ({ body }) => {
    const entry = {
      id: anId(),
      action: 'admin.create',
      admin_name: 'Sample Admin',
      detail: body.email,
      created_at: minutesAgo(0),
    };
    server.on('GET /audit-log', aPage([entry]));
    return anAdmin(body);
  });
  await renderApp('/admin/profile', { profile: anAdmin() });
  expect(screen.getByText('Nothing recorded yet')).toBeOnTheScreen();

  await press('Add an admin');
  fill('Name', 'Second Admin');
  fill('E-mail', 'Second@example.com');
  fill('Password', 'their password');
  await press('Save');
  expect(server.calls('POST /admins')[0]!.body.email).toBe(
    'second@example.com',
  );
  expect(screen.getByText('Added an admin')).toBeOnTheScreen();
  expect(
    screen.getByText('Sample Admin · Jan 15, 2027, 1:00 PM'),
  ).toBeOnTheScreen();
});

test('keeping an unsaved edit also holds back the drawer’s link', async () => {
  const app = await renderApp('/vendor/profile');
  fill('Name', 'Half typ');
  await press('Open navigation');
  await press('Earnings', 'link');
  await press('Keep editing');
  expect(app.getPathname()).toBe('/vendor/profile');
});
