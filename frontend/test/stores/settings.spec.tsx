import type { SpecialHours, Store, WeeklyRange } from '@food-delivery/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { storeChosen } from '@/store/preferencesSlice';
import {
  advance,
  anId,
  aStore,
  happen,
  NETWORK_ERROR,
  renderApp,
  server,
  store,
  STORE_ID,
} from '../support';
import { press, type, utc } from './storeRecords';

const monday = { weekday: 1, opens: '11:00', closes: '14:00' };
const sent = (route: string) => server.calls(route).map(({ body }) => body);
const valueOf = (label: string) => screen.getByLabelText(label).props.value;
let ranges: WeeklyRange[];
let special: SpecialHours[];

async function openSettings(stores?: Store[]) {
  const app = await renderApp('/vendor/orders', { stores });
  await happen(() => router.push('/vendor/settings'));
  await advance(100);
  return app;
}

beforeEach(() => {
  ranges = [monday];
  special = [];
  server.on('GET /stores/:id/hours', () => ({ ranges }));
  server.on('PUT /stores/:id/hours', ({ body }) => ({ ranges } = body));
  server.on('GET /stores/:id/calendar', () => ({
    special,
    days: [
      {
        date: '2027-01-16',
        special: true,
        label: 'Fish fry',
        ranges: [{ opens: '18:00', closes: '01:00' }],
      },
    ],
  }));
  server.on('PUT /stores/:id/special-hours/:date', {});
  server.on('DELETE /stores/:id/special-hours/:date', null);
  server.on('PATCH /stores/:id', ({ body }) => aStore({ ...body, version: 9 }));
});

describe('the week', () => {
  it('takes a typed night range, copies it and saves the whole week', async () => {
    await openSettings();
    await press('Friday, Closed');
    await press('Open', 'radio');
    await type('Friday: Opens', '6pm');
    await type('Friday: Closes', '2 am');
    expect(screen.getByText('until 2:00 AM next day')).toBeTruthy();
    await press('Copy to other days');
    await press('Sat', 'checkbox');
    await press('Copy');
    await press('Sunday, Closed');
    await press('24 hours', 'radio');
    await press('Save changes');

    const night = { opens: '18:00', closes: '02:00' };
    expect(ranges).toEqual([
      { weekday: 0, opens: '00:00', closes: '00:00' },
      monday,
      { weekday: 5, ...night },
      { weekday: 6, ...night },
    ]);
    expect(screen.queryByText('Save changes')).toBeNull();
    expect(server.calls('PATCH /stores/:id')).toEqual([]);
  });

  it.each([
    ['1pm', 'This overlaps the day’s other range.'],
    ['6', 'Add AM or PM, or use the 24-hour form, like 09:00.'],
    ['', 'Fill this in.'],
  ])(
    'does not save a second range from "%s", and unfolds the day to say why',
    async (opens, message) => {
      await openSettings();
      await press(/^Monday/);
      await press('Add a second range');
      await type('Monday: Opens, second range', opens);
      await press(/^Tuesday/);
      await press('Save changes');
      expect(screen.getByText(message)).toBeTruthy();
      expect(valueOf('Monday: Opens, second range')).toBe(opens);
      expect(sent('PUT /stores/:id/hours')).toEqual([]);
    },
  );

  it('keeps the changes when saving fails, and retries', async () => {
    server.once('PUT /stores/:id/hours', NETWORK_ERROR);
    await openSettings();
    await press(/^Monday/);
    await press('Closed', 'radio');
    await press('Save changes');
    expect(ranges).toEqual([monday]);
    await press('Retry');
    expect(ranges).toEqual([]);
  });

  it('follows another device on the days that are not being edited', async () => {
    await openSettings();
    await press('Sunday, Closed');
    await press('24 hours', 'radio');
    ranges = [{ ...monday, closes: '15:00' }];
    await happen(() =>
      server.socket.emit('store.status', aStore({ version: 2 })),
    );
    await advance(100);
    expect(
      screen.getByRole('button', { name: 'Monday, 11:00 AM – 3:00 PM' }),
    ).toBeTruthy();
    expect(
      screen.getByRole('button', { name: 'Sunday, 24 hours' }),
    ).toBeTruthy();
  });
});

describe('the details', () => {
  it('sends only what was edited, cleaned, and keeps it through a live change', async () => {
    await openSettings();
    await type('Minimum order ($)', '$12,5');
    await type('Contact phone', '946 0000');
    await happen(() =>
      server.socket.emit(
        'store.status',
        aStore({ version: 2, name: 'Renamed elsewhere' }),
      ),
    );
    expect([valueOf('Store name'), valueOf('Minimum order ($)')]).toEqual([
      'Renamed elsewhere',
      '$12,5',
    ]);

    await press('Save changes');
    expect(sent('PATCH /stores/:id')).toEqual([
      { min_order: '12.50', phone: '+16499460000' },
    ]);
    expect([valueOf('Contact phone'), valueOf('Minimum order ($)')]).toEqual([
      '(649) 946-0000',
      '12.50',
    ]);
    expect(screen.queryByText('Save changes')).toBeNull();
  });

  it('refuses a prep time at its field, and can discard it', async () => {
    await openSettings();
    await type('Usual prep time (minutes)', '120');
    await press('Save changes');
    expect(screen.getByText('Enter 90 or less.')).toBeTruthy();
    await press('Discard');
    expect(valueOf('Usual prep time (minutes)')).toBe('20');
    expect(screen.queryByText('Save changes')).toBeNull();
  });
});

describe('unsaved changes', () => {
  it('are asked about before leaving', async () => {
    const app = await openSettings();
    await type('Store name', 'Half typed');
    await happen(() => router.back());
    await press('Keep editing');
    expect([app.getPathname(), valueOf('Store name')]).toEqual([
      '/vendor/settings',
      'Half typed',
    ]);
  });

  it('are asked about before another store is shown', async () => {
    const second = aStore({
      id: anId(),
      name: 'Jerk Hut',
      created_at: utc('01-15 00:00'),
    });
    await openSettings([aStore(), second]);
    await type('Store name', 'Half typed');

    await happen(() => store.dispatch(storeChosen(second.id)));
    await press('Keep editing');
    expect([
      store.getState().preferences.currentStoreId,
      valueOf('Store name'),
    ]).toEqual([STORE_ID, 'Half typed']);

    await press('Discard');
    await happen(() => store.dispatch(storeChosen(second.id)));
    expect(valueOf('Store name')).toBe('Jerk Hut');
  });
});

describe('special hours', () => {
  it('are previewed as the server gives them', async () => {
    await openSettings();
    for (const words of [
      'Sat, Jan 16',
      'Fish fry',
      '6:00 PM – 1:00 AM next day',
    ])
      expect(screen.getByText(words)).toBeTruthy();
  });

  it('close a single date, and ask before a half-filled form is dropped', async () => {
    await openSettings();
    await press('Add special hours');
    await type('Label', 'Staff party ');
    await happen(() =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Close' })[0]!),
    );
    await press('Keep editing');
    await press(/^First day/);
    await press(/Jan 20, 2027/);
    await press('Save special hours');
    expect(server.calls('PUT /stores/:id/special-hours/:date')).toMatchObject([
      {
        params: { date: '2027-01-20' },
        body: { until: '2027-01-20', label: 'Staff party', ranges: [] },
      },
    ]);
  });

  it('give the dates cut from a run back to the week', async () => {
    special = [
      { date: '2027-01-20', until: '2027-01-25', label: 'Refit', ranges: [] },
    ];
    await openSettings();
    await press(/^Refit/);
    await press(/^Last day/);
    await press(/Jan 22, 2027/);
    await press('Save special hours');
    expect(sent('PUT /stores/:id/special-hours/:date')).toMatchObject([
      { until: '2027-01-22' },
    ]);
    expect(
      server.calls('DELETE /stores/:id/special-hours/:date'),
    ).toMatchObject([
      { params: { date: '2027-01-23' }, query: { until: '2027-01-25' } },
    ]);
  });
});
