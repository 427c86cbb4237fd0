import { screen } from '@testing-library/react-native';
import { ProfileScreen } from '@/components/accounts/ProfileScreen';
import { reportCrash } from '@/services/crashReports';
import { anAdmin, renderApp, server } from '../support';
import { press } from '../support/forms';

jest.mock('@/components/accounts/ProfileScreen', () => ({
  ProfileScreen: jest.fn(() => null),
}));
jest.mock('@/services/crashReports');

test.each([
  ['nobody', '/admin/vendors', null, '/sign-in'],
  ['a vendor', '/admin/vendors', undefined, '/vendor/orders'],
  ['an admin', '/vendor/menu', anAdmin(), '/admin/orders'],
  ['a vendor', '/sign-in', undefined, '/vendor/orders'],
])('%s at %s is led home', async (_who, path, profile, home) => {
  const app = await renderApp(path, { profile });
  expect(app.getPathname()).toBe(home);
});

test('the drawer opens a section', async () => {
  const app = await renderApp('/vendor/orders');
  await press('Open navigation');
  await press('Earnings', 'link');
  expect(app.getPathname()).toBe('/vendor/earnings');
});

test('an unknown path offers the way home', async () => {
  const app = await renderApp('/no/such/page');
  await press('Go to the start');
  expect(app.getPathname()).toBe('/vendor/orders');
});

test('a crashed screen is reported, and leaves a way back', async () => {
  const fault = new Error('Broken on purpose');
  const logged = jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(ProfileScreen).mockImplementation(() => {
    throw fault;
  });
  const app = await renderApp('/vendor/profile');
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(reportCrash).toHaveBeenCalledWith(fault);

  await press('Go to the start');
  expect(app.getPathname()).toBe('/vendor/orders');
  logged.mockRestore();
});

test('a custom range is picked on the island calendar, never backwards or too long', async () => {
  const asked = () => server.calls('GET /reports/earnings').at(-1)!.query;
  await renderApp('/vendor/earnings');
  await press('Today', 'radio');
  await press('Custom', 'radio');
  await press(/^To:/);
  expect(screen.getByRole('button', { name: 'Jan 16, 2027' })).toBeDisabled();
  await press('Jan 4, 2027');
  expect(asked()).toMatchObject({ from: '2027-01-04', to: '2027-01-04' });

  await press(/^From:/);
  for (let year = 0; year < 3; year += 1) await press('Previous year');
  await press('Jan 3, 2024');
  expect(screen.getByText(/at most 3 years/)).toBeOnTheScreen();
  expect(asked()).toMatchObject({ from: '2027-01-04' });
});
