import type { MenuItem } from '@food-delivery/domain';
import { screen } from '@testing-library/react-native';
import {
  advance,
  anAdmin,
  anId,
  aPage,
  aStore,
  happen,
  minutesAgo,
  NETWORK_ERROR,
  renderApp,
  server,
  STORE_ID,
} from '../support';
import { fill, press } from '../support/forms';

function serveMenu(count = 1) {
  const category = {
    id: anId(),
    store_id: STORE_ID,
    name: 'Starters',
    sort: 0,
  };
  const items = Array.from({ length: count }, (_, index): MenuItem => ({
    id: anId(),
    store_id: STORE_ID,
    category_id: category.id,
    name: index ? `Jalapeño ${index}` : 'Conch',
    description: '',
    price: '12.50',
    photo_url: null,
    available: true,
    sold_out_until: null,
    sold_out_with_category: false,
    hidden_by_admin: false,
    deleted: false,
    updated_at: minutesAgo(5),
  }));
  const change = (changes: object) => (items[0] = { ...items[0]!, ...changes });
  server.on('GET /stores/:id/menu', () => ({
    categories: [category],
    items: [...items],
  }));
  server.on('PATCH /menu-items/:id', ({ body }) => change(body as object));
  return { id: items[0]!.id, category, change };
}

async function open(path: string, setting = {}) {
  await renderApp(path, setting);
  await advance(100);
}

async function announceChange() {
  await happen(() =>
    server.socket.emit('menu.updated', { store_id: STORE_ID }),
  );
  await advance(100);
}

const conchSwitch = () =>
  screen.getByRole('switch', { name: 'Conch available' });

it('shows an item as sold out only once the server has taken it, and back when it returns', async () => {
  const { change } = serveMenu();
  server.on('POST /menu-items/:id/sold-out', () =>
    change({ available: false, sold_out_until: '2027-01-15T19:00:00.000Z' }),
  );
  server.once('POST /menu-items/:id/sold-out', NETWORK_ERROR);
  await open('/vendor/menu');

  await press('Conch available', 'switch');
  await press(/For an hour/);
  expect(screen.queryByText(/Sold out until/)).toBeNull();
  await press('Retry');
  await advance(100);
  expect(screen.getByText('Sold out until 2:00 PM')).toBeTruthy();

  change({ available: true, sold_out_until: null });
  await announceChange();
  expect(conchSwitch()).toBeChecked();
});

it('saves only the price when the item was sold out elsewhere meanwhile', async () => {
  const { id, change } = serveMenu();
  await open(`/vendor/menu/${id}`);
  fill('Price (USD)', '$13,5');
  change({ available: false });
  await announceChange();
  expect(screen.getByRole('switch', { name: 'Available' })).not.toBeChecked();

  await press('Save');
  await advance(100);
  expect(server.calls('PATCH /menu-items/:id').map(({ body }) => body)).toEqual(
    [{ price: '13.50' }],
  );
});

it('renders a window of 1,000 items, and finds one without its accent', async () => {
  serveMenu(1000);
  await open('/vendor/menu');
  expect(screen.getAllByRole('switch').length).toBeLessThan(50);
  fill('Search the menu', 'JALAPENO 999');
  await advance(400);
  expect(screen.getAllByRole('switch')).toHaveLength(1);
});

it('disables changes for a suspended store', async () => {
  serveMenu();
  await open('/vendor/menu', { stores: [aStore({ status: 'suspended' })] });
  expect(conchSwitch()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add item' })).toBeDisabled();
});

it('keeps the menu offline, with changes disabled', async () => {
  serveMenu();
  await open('/vendor/menu');
  await happen(() => server.setReachable(false));
  await advance(30_000);
  expect(conchSwitch()).toBeDisabled();
});

it('lets an admin hide an item from Vendor Review', async () => {
  serveMenu();
  server.on('GET /stores/:id', aStore());
  server.on('GET /island-pauses', aPage([]));
  server.on('GET /reports/performance', {
    acceptance_rate: 0.9667,
    average_prep_minutes: null,
  });
  await open(`/admin/vendors/${STORE_ID}`, { profile: anAdmin() });
  await advance(100);
  expect(screen.getByLabelText('Acceptance rate, 96.7%')).toBeTruthy();
  expect(screen.getByLabelText('Average prep time, —')).toBeTruthy();

  await press('Hide item: Conch');
  await advance(100);
  expect(screen.getByText('Hidden by an admin')).toBeTruthy();
});
