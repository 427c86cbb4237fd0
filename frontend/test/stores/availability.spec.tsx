import { screen, within } from '@testing-library/react-native';
import {
  advance,
  anAdmin,
  anId,
  aPage,
  aStore,
  happen,
  renderApp,
  server,
  STORE_ID,
  TIMEOUT,
} from '../support';
import {
  notAccepting,
  openUntil,
  pausedUntil,
  press,
  type,
  utc,
} from './storeRecords';

const bar = () => within(screen.getByLabelText('Availability'));
const open = () => openUntil('01-16 03:00');
const sent = (route: string) => server.calls(route).map(({ body }) => body);

describe('on the board', () => {
  it('pauses in two taps, counts down and reopens', async () => {
    server.on(
      'POST /stores/:id/pause',
      pausedUntil('01-15 18:30', { version: 2 }),
    );
    server.on('DELETE /stores/:id/pause', { ...open(), version: 3 });
    await renderApp('/vendor/orders', { stores: [open()] });

    await press('Pause');
    await press('30 min');
    expect(sent('POST /stores/:id/pause')).toEqual([{ minutes: 30 }]);
    expect(bar().getByText('Paused, back at 1:30 PM')).toBeTruthy();
    await advance(5000);
    expect(bar().getByText('29:55 left')).toBeTruthy();

    await press('Reopen');
    expect(bar().getByText('Open until 10:00 PM')).toBeTruthy();
  });

  it('stays open, with Retry, when the pause did not get through', async () => {
    server.on(
      'POST /stores/:id/pause',
      notAccepting('paused', null, { version: 2, paused_indefinitely: true }),
    );
    server.once('POST /stores/:id/pause', TIMEOUT);
    await renderApp('/vendor/orders', { stores: [open()] });

    await press('Pause');
    await press('Until I reopen');
    await advance(10_000);
    expect(screen.queryByText('Paused until you reopen')).toBeNull();
    await press('Retry');
    expect(bar().getByText('Paused until you reopen')).toBeTruthy();
  });

  it('says when orders really resume after a pause that outlasts the hours', async () => {
    await renderApp('/vendor/orders', {
      stores: [
        notAccepting('paused', '01-15 23:00', {
          pause_until: utc('01-15 19:00'),
        }),
      ],
    });
    expect(bar().getByText('Paused, back at 6:00 PM')).toBeTruthy();
    expect(
      bar().getByText('The pause ends 2:00 PM, outside your hours'),
    ).toBeTruthy();
  });

  it('pauses all of an owner’s stores, and shows the others', async () => {
    const second = {
      id: anId(),
      name: 'Jerk Hut',
      created_at: utc('01-15 00:00'),
    };
    server.on(
      'POST /stores/pause',
      aPage([
        pausedUntil('01-15 18:15', { version: 2 }),
        pausedUntil('01-15 18:15', { ...second, version: 2 }),
      ]),
    );
    await renderApp('/vendor/orders', { stores: [open(), aStore(second)] });

    await press('Pause');
    await press('All my stores', 'radio');
    expect(screen.queryByText(/next opening/)).toBeNull();
    await press('15 min');
    expect(bar().getByText('Jerk Hut: Paused, back at 1:15 PM')).toBeTruthy();
  });

  it('shows an admin’s reason, with no way to lift it', async () => {
    await renderApp('/vendor/orders', { stores: [open()] });
    await happen(() =>
      server.socket.emit(
        'store.status',
        notAccepting('paused', null, {
          version: 2,
          admin_pause_reason: 'Storm warning',
        }),
      ),
    );
    expect(bar().getByText('Storm warning')).toBeTruthy();
    expect(bar().queryByRole('button')).toBeNull();
  });

  it('turns busy mode on', async () => {
    server.on('POST /stores/:id/busy', {
      ...open(),
      version: 2,
      busy_minutes: 20,
      busy_until: utc('01-15 19:00'),
    });
    await renderApp('/vendor/orders', { stores: [open()] });
    await press('Busy');
    await press('+20 min');
    expect(bar().getByText('Busy: +20 min until 2:00 PM')).toBeTruthy();
  });

  it('stops saying "Open" when closing time passes offline', async () => {
    await renderApp('/vendor/orders', { stores: [openUntil('01-15 18:01')] });
    await happen(() => server.setReachable(false));
    await advance(70_000);
    expect(bar().getByText('Status not confirmed')).toBeTruthy();
    expect(bar().getByRole('button', { name: 'Pause' })).toBeDisabled();
  });

  it('leads a store with no hours to its settings', async () => {
    const app = await renderApp('/vendor/orders', {
      stores: [notAccepting('closed', null, { has_hours: false })],
    });
    await press('Set hours');
    expect(app.getPathname()).toBe('/vendor/settings');
  });
});

describe('for an admin', () => {
  const storm = {
    id: anId(),
    island: 'providenciales',
    reason: 'Storm',
    created_at: utc('01-15 18:00'),
  };

  it('pauses an island once it has an island and a reason', async () => {
    server.on('GET /island-pauses', () =>
      aPage(sent('PUT /island-pauses/:island').map(() => storm)),
    );
    server.on('PUT /island-pauses/:island', storm);
    await renderApp('/admin/vendors', { profile: anAdmin() });
    await advance(100);

    await press('Pause an island');
    await press('Pause orders');
    expect(screen.getByText('Choose an island.')).toBeTruthy();
    await press('Providenciales', 'radio');
    await type('Reason', ' Storm ');
    await press('Pause orders');
    expect(sent('PUT /island-pauses/:island')).toEqual([{ reason: 'Storm' }]);
    expect(
      screen.getByText('Orders are paused on Providenciales'),
    ).toBeTruthy();
  });

  it('follows an island pause set by another admin', async () => {
    server.on('GET /island-pauses', aPage([]));
    await renderApp('/admin/vendors', { profile: anAdmin() });
    await advance(100);
    server.on('GET /island-pauses', aPage([storm]));
    await happen(() =>
      server.socket.emit(
        'store.status',
        aStore({
          version: 2,
          admin_pause_reason: 'Storm',
          admin_pause_scope: 'island',
        }),
      ),
    );
    await advance(100);
    expect(
      screen.getByText('Orders are paused on Providenciales'),
    ).toBeTruthy();
  });

  it('pauses one store and lifts the pause', async () => {
    server.on(
      'POST /stores/:id/admin-pause',
      notAccepting('paused', null, {
        version: 2,
        admin_pause_reason: 'Inspection',
        admin_pause_scope: 'store',
      }),
    );
    server.on('DELETE /stores/:id/admin-pause', aStore({ version: 3 }));
    await renderApp(`/admin/vendors/${STORE_ID}`, { profile: anAdmin() });
    await advance(100);

    await press('Pause this store');
    await type('Reason', 'Inspection');
    await press('Pause orders');
    expect(screen.getByText('Inspection')).toBeTruthy();
    await press('Lift pause');
    expect(screen.getByText('Open 24 hours')).toBeTruthy();
  });
});
