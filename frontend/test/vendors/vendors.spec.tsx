import { screen } from '@testing-library/react-native';
import {
  percentFromRate,
  rateFromPercent,
} from '@/components/vendors/commissionRate';
import {
  advance,
  anAdmin,
  anId,
  aPage,
  aStore,
  happen,
  refusal,
  renderApp,
  server,
  STORE_ID,
  VENDOR_ID,
} from '../support';
import { fill, press } from '../support/forms';

const open = (path: string, ...stores) =>
  renderApp(path, { profile: anAdmin(), stores });
const REVIEW = `/admin/vendors/${STORE_ID}`;
const moves = () =>
  server.calls('POST /stores/:id/status').map(({ body }) => body);
const row = (name: string) => screen.queryByRole('button', { name });

beforeEach(() => {
  const change = (changes) => {
    const [store] = server.stores;
    server.stores[0] = { ...store!, ...changes, version: store!.version + 1 };
    return server.stores[0];
  };
  server.on('POST /stores/:id/status', ({ body }) =>
    change({ status: body.to }),
  );
  server.on('PATCH /stores/:id', ({ body }) => change(body));
  server.on('GET /stores', ({ query }) =>
    aPage(
      server.stores.filter(({ status }) => status === (query.status ?? status)),
    ),
  );
});

describe('Vendors', () => {
  test('filters and searches on the server; an approved store leaves Pending', async () => {
    await open(
      '/admin/vendors',
      aStore({ status: 'pending' }),
      aStore({ id: anId(), name: 'Bakery' }),
    );
    expect(row('Bakery, Approved')).toBeOnTheScreen();

    await press('Pending', 'radio');
    fill('Search by store, owner or e-mail', ' conch ');
    await advance(400);
    await advance();
    expect(server.calls('GET /stores').at(-1)!.query).toEqual({
      status: 'pending',
      q: 'conch',
    });
    expect(row('Bakery, Approved')).toBeNull();

    await press('Approve');
    expect(moves()).toEqual([{ to: 'approved' }]);
    expect(screen.getByText('No vendors match')).toBeOnTheScreen();
  });

  test('a new application appears with no refresh', async () => {
    await open('/admin/vendors');
    expect(screen.getByText('No vendors yet')).toBeOnTheScreen();
    server.stores = [aStore({ status: 'pending' })];
    await happen(() => server.socket.emit('store.status', server.stores[0]!));
    await advance(1000);
    expect(row('Conch Shack, Pending')).toBeOnTheScreen();
  });

  test('rejecting needs a reason', async () => {
    await open('/admin/vendors', aStore({ status: 'pending' }));
    await press('Reject');
    await press('Reject');
    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
    fill('Reason', ' No licence. ');
    await press('Reject');
    expect(moves()).toEqual([{ to: 'rejected', reason: 'No licence.' }]);
  });

  test('a failed list is not shown as empty', async () => {
    server.on('GET /stores', refusal(503));
    await open('/admin/vendors');
    expect(screen.queryByText('No vendors yet')).toBeNull();
    server.on('GET /stores', aPage([aStore()]));
    await press('Retry');
    expect(row('Conch Shack, Approved')).toBeOnTheScreen();
  });

  test('offline, it keeps its rows and disables their buttons', async () => {
    await open('/admin/vendors', aStore({ status: 'pending' }));
    await happen(() => server.setReachable(false));
    await advance(30_000);
    expect(screen.getByText(/^Offline\. Showing saved data/)).toBeOnTheScreen();
    expect(row('Approve')).toBeDisabled();
  });
});

describe('Vendor Review', () => {
  test('suspends after asking, and reinstates', async () => {
    await open(REVIEW, aStore());
    expect(screen.getByText('No ratings yet')).toBeOnTheScreen();
    await press('Suspend');
    expect(moves()).toEqual([]);
    await press('Suspend');
    await press('Reinstate');
    expect(moves()).toEqual([{ to: 'suspended' }, { to: 'approved' }]);
  });

  test('takes the commission as a percentage', async () => {
    await open(REVIEW, aStore());
    fill('Commission rate (%)', '0.125');
    await press('Save rate');
    expect(screen.getByText(/like 15 or 12.5/)).toBeOnTheScreen();
    fill('Commission rate (%)', '12,5');
    await press('Save rate');
    expect(server.calls('PATCH /stores/:id').map(({ body }) => body)).toEqual([
      { commission_rate: '0.125' },
    ]);
  });

  test('issues the owner a temporary password after asking', async () => {
    server.on(`POST /vendors/${VENDOR_ID}/temporary-password`, {
      password: 'abcd-efgh',
    });
    await open(REVIEW, aStore());
    await press('Issue temporary password');
    await press('Replace password');
    expect(screen.getByText('abcd-efgh')).toBeOnTheScreen();
  });
});

describe('a commission rate', () => {
  test('survives being shown and typed back, for every rate', () => {
    for (let thousandths = 0; thousandths <= 1000; thousandths += 1) {
      const rate = (thousandths / 1000).toFixed(3);
      expect(rateFromPercent(percentFromRate(rate))).toBe(rate);
    }
  });

  test.each(['', '-1', '100.1', '12.55', '0.15', '1e1'])(
    'refuses "%s"',
    (typed) => {
      expect(rateFromPercent(typed)).toBeNull();
    },
  );
});
