import { screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { router } from 'expo-router';
import {
  anId,
  aStore,
  happen,
  NETWORK_ERROR,
  refusal,
  renderApp,
  server,
} from '../support';
import { fill, press } from '../support/forms';

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchImageLibraryAsync: jest.fn(),
}));

const library = (fileSize: number) =>
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///logo.jpg', width: 10, height: 10, fileSize }],
  });

async function fillStore() {
  fill('Store name', ' Café Ñandú 🐚 ');
  fill('Phone', '231-1234');
  await press('Salt Cay', 'radio');
  fill('Address', 'Victoria Street');
  fill('Category', 'Bakery');
}

beforeEach(() =>
  server.on('POST /stores', ({ body }) =>
    aStore({ ...body, id: anId(), status: 'pending' }),
  ),
);

test('a new vendor sends a clean application, and waits', async () => {
  const app = await renderApp('/vendor/orders', { stores: [] });
  await press('Send for review');
  expect(screen.getAllByText('Fill this in.')).toHaveLength(4);
  expect(screen.getByText('Choose an island.')).toBeOnTheScreen();

  await fillStore();
  await press('Send for review');
  expect(server.calls('POST /stores').map(({ body }) => body)).toEqual([
    {
      name: 'Café Ñandú 🐚',
      phone: '+16492311234',
      island: 'salt_cay',
      address: 'Victoria Street',
      category: 'Bakery',
      logo_url: null,
      document_urls: [],
    },
  ]);
  expect(app.getPathname()).toBe('/vendor/pending');
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a 422 shows at its field, and the form keeps what was typed', async () => {
  server.once(
    'POST /stores',
    refusal(422, { fields: { phone: 'Not this number.' } }),
  );
  await renderApp('/vendor/onboarding', { stores: [] });
  await fillStore();
  await press('Send for review');
  expect(screen.getByText('Not this number.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('231-1234');
});

test('a refused camera offers the library, and a failed upload is retried', async () => {
  library(1000);
  server.on('POST /uploads', { url: '/api/uploads/logo.jpg' });
  server.once('POST /uploads', NETWORK_ERROR);
  await renderApp('/vendor/onboarding', { stores: [] });
  await press('Logo: Add photo');
  await press('Take a photo');
  expect(screen.getByText(/camera is not allowed/)).toBeOnTheScreen();
  await press('Choose from library');
  await press('Retry');

  await fillStore();
  await press('Send for review');
  expect(server.calls('POST /stores')[0]!.body.logo_url).toBe(
    '/api/uploads/logo.jpg',
  );
});

test('a photo over the limit is refused without being sent', async () => {
  library(15 * 1024 * 1024 + 1);
  await renderApp('/vendor/onboarding', { stores: [] });
  await press('Logo: Add photo');
  await press('Choose from library');
  expect(screen.getByText(/at most 15 MB/)).toBeOnTheScreen();
  expect(server.calls('POST /uploads')).toEqual([]);
});

test('Pending Approval follows a rejection, a resubmission and the approval', async () => {
  const pending = aStore({ status: 'pending' });
  const app = await renderApp('/vendor/menu', { stores: [pending] });
  expect(app.getPathname()).toBe('/vendor/pending');

  const rejected = {
    ...pending,
    version: 2,
    status: 'rejected' as const,
    rejection_reason: 'No licence.',
  };
  await happen(() => server.socket.emit('store.status', rejected));
  expect(screen.getByText('No licence.')).toBeOnTheScreen();

  server.on('PATCH /stores/:id', { ...rejected, version: 3 });
  server.on('POST /stores/:id/status', { ...pending, version: 4 });
  await press('Edit and resubmit');
  fill('Category', 'Fish');
  await press('Resubmit');
  expect(server.calls('PATCH /stores/:id')[0]!.body).toMatchObject({
    name: 'Conch Shack',
    category: 'Fish',
  });
  expect(server.calls('POST /stores/:id/status')[0]!.body).toEqual({
    to: 'pending',
  });
  expect(screen.getByText('Your store is being reviewed')).toBeOnTheScreen();

  await happen(() =>
    server.socket.emit('store.status', aStore({ version: 5 })),
  );
  expect(app.getPathname()).toBe('/vendor/orders');
});

test('a pending second store leaves the first one’s board in place', async () => {
  const app = await renderApp('/vendor/orders');
  await happen(() => router.push('/vendor/onboarding'));
  await fillStore();
  await press('Send for review');
  expect(server.calls('POST /stores')).toHaveLength(1);
  expect(app.getPathname()).toBe('/vendor/orders');
});

test('leaving a half-filled form asks first', async () => {
  const app = await renderApp('/vendor/orders');
  await happen(() => router.push('/vendor/onboarding'));
  await fillStore();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Category')).toHaveDisplayValue('Bakery');
  await press('Back');
  await press('Discard');
  expect(app.getPathname()).toBe('/vendor/orders');
});

test('stores that fail to load are not taken for no stores', async () => {
  server.on('GET /stores', refusal(503));
  const app = await renderApp('/vendor/orders');
  expect(app.getPathname()).toBe('/vendor/orders');
  expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
});
