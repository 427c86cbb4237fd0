import type { Announcement } from '@food-delivery/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  advance,
  anAdmin,
  anId,
  aPage,
  device,
  happen,
  minutesAgo,
  NETWORK_ERROR,
  refusal,
  renderApp,
  server,
} from '../support';
import { phone } from '../support/fakePhone';

const press = (name: string | RegExp, role = 'button') =>
  happen(() => fireEvent.press(screen.getByRole(role, { name })));
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const posted = () =>
  server.calls('POST /announcements').map(({ body }) => body);

const anAnnouncement = (changes: Partial<Announcement> = {}): Announcement => ({
  id: anId(),
  author_id: anId(),
  title: 'Storm watch',
  body: 'The causeway closes at six.',
  audience: 'vendors',
  send_at: minutesAgo(0),
  status: 'sent',
  ...changes,
});

async function compose() {
  await renderApp('/admin/announcements', { profile: anAdmin() });
  await advance(100);
  type('Title', ' Storm watch ');
  type('Message', 'The causeway closes at six.');
}

beforeEach(() => {
  server.on('GET /announcements', aPage([]));
  server.on('POST /announcements', anAnnouncement());
});

it('adds a new one to the vendor’s list, with a notification', async () => {
  await renderApp('/vendor/announcements');
  expect(screen.getByText('No announcements yet')).toBeTruthy();
  const announcement = anAnnouncement();
  server.on('GET /announcements', aPage([announcement]));
  await happen(() => device.setAppState('background'));
  await happen(() => server.socket.emit('announcement.sent', announcement));
  expect(screen.getByText('The causeway closes at six.')).toBeTruthy();
  expect(phone.shown.get(`announcement:${announcement.id}`)).toMatchObject({
    title: 'Storm watch',
  });
});

it('schedules in island time, and shows a time that is too soon at its field', async () => {
  server.once(
    'POST /announcements',
    refusal(422, {
      code: 'send_at_too_soon',
      fields: { send_at: 'Too soon.' },
    }),
  );
  await compose();
  await press('Everyone', 'radio');
  await press('Later', 'radio');
  type('Time', '1:02pm');
  await press('Schedule');
  expect(
    screen.getByText('Choose a time at least 5 minutes from now.'),
  ).toBeTruthy();

  type('Time', '9:30 PM');
  await press('Schedule');
  expect(posted()[1]).toMatchObject({
    title: 'Storm watch',
    audience: 'all',
    send_at: '2027-01-16T02:30:00.000Z',
  });
  expect(screen.getByLabelText('Title').props.value).toBe('');
});

it('sends now whatever time was left behind, and repeats the same request on Retry', async () => {
  server.once('POST /announcements', NETWORK_ERROR);
  await compose();
  await press('Later', 'radio');
  type('Time', 'whenever');
  await press('Now', 'radio');
  await press('Send now');
  await press('Retry');
  const [first, second] = posted();
  expect(first).toEqual({
    title: 'Storm watch',
    body: 'The causeway closes at six.',
    audience: 'vendors',
  });
  expect(second).toEqual(first);
  const keys = server
    .calls('POST /announcements')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('withdraws a scheduled one after asking', async () => {
  server.on(
    'GET /announcements',
    aPage([anAnnouncement({ status: 'scheduled' })]),
  );
  server.on('DELETE /announcements/:id', () => {
    server.on('GET /announcements', aPage([]));
    return null;
  });
  await compose();
  await press('Withdraw: Storm watch');
  expect(server.calls('DELETE /announcements/:id')).toEqual([]);
  await happen(() =>
    fireEvent.press(
      screen.getAllByRole('button', { name: 'Withdraw' }).at(-1)!,
    ),
  );
  expect(screen.getByText('No announcements yet')).toBeTruthy();
});
