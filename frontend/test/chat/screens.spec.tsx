import { fireEvent, screen } from '@testing-library/react-native';
import { pushGateway } from '@/services/pushGateway';
import { selectUnsent } from '@/store/chatQueueSlice';
import { sendMessage } from '@/store/conversation';
import { forceSignOut, signIn, signOut } from '@/store/session';
import {
  advance,
  anAdmin,
  anId,
  aPage,
  aProfile,
  device,
  happen,
  launchApp,
  minutesAgo,
  refusal,
  renderApp,
  server,
  store,
  STORE_ID,
  VENDOR_ID,
} from '../support';
import { aMessage, aThread, THREAD_ID } from './records';

const THREAD = `/vendor/chats/${THREAD_ID}`;
const press = (name: string | RegExp) =>
  happen(() => fireEvent.press(screen.getByRole('button', { name })));
const sent = () => server.socket.sent('message.send');

async function write(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await press('Send');
}

beforeEach(() => {
  server.on('GET /threads/:id', aThread());
  server.on('GET /threads/:id/messages', aPage([aMessage()]));
  server.on('POST /threads/:id/read', aThread());
});

describe('the lists', () => {
  it('shows a vendor’s threads with their unread counts, and reaches support', async () => {
    const support = aThread({
      id: anId(),
      kind: 'support',
      order_id: null,
      order_number: null,
      customer_id: null,
    });
    server.on(
      'GET /threads',
      aPage([aThread({ vendor_unread: 2, last_message: aMessage() })]),
    );
    server.on('POST /threads', support);
    const app = await renderApp('/vendor/chats');
    expect(screen.getByText('Order #1042 · Conch Shack')).toBeTruthy();
    expect(screen.getByLabelText('2 unread messages')).toBeTruthy();

    await press('Contact support');
    expect(server.calls('POST /threads')[0]?.body).toEqual({
      kind: 'support',
      store_id: STORE_ID,
    });
    expect(app.getPathname()).toBe(`/vendor/chats/${support.id}`);
  });

  it('fills an empty Support Inbox as a ticket arrives', async () => {
    server.on('GET /threads', aPage([]));
    await renderApp('/admin/support', { profile: anAdmin() });
    await advance(100);
    expect(screen.getByText('No support messages')).toBeTruthy();

    const message = aMessage({
      thread_kind: 'support',
      body: 'Where is my refund?',
    });
    server.on(
      'GET /threads',
      aPage([
        aThread({
          kind: 'support',
          order_number: null,
          admin_unread: 1,
          last_message: message,
        }),
      ]),
    );
    await happen(() => server.socket.emit('message.created', message));
    expect(screen.getByText('Where is my refund?')).toBeTruthy();
    expect(server.calls('GET /threads').at(-1)?.query.kind).toBe('support');
  });
});

describe('a thread', () => {
  it('shows a clock, then a tick, and one bubble throughout', async () => {
    await renderApp(THREAD);
    await write('  Of course ');
    expect(screen.getByLabelText('Sending')).toBeTruthy();
    expect(screen.getByLabelText('Message').props.value).toBe('');

    const [{ client_id, body }] = sent();
    await happen(() => server.socket.emit('ack', { client_id }));
    expect(screen.queryByLabelText('Sending')).toBeNull();
    expect(screen.getByLabelText('Sent')).toBeTruthy();

    const stored = aMessage({
      client_id,
      body,
      sender_id: VENDOR_ID,
      sender_role: 'vendor',
      created_at: minutesAgo(0),
    });
    server.on('GET /threads/:id/messages', aPage([stored]));
    await happen(() => server.socket.emit('message.created', stored));
    expect(screen.getAllByText('Of course')).toHaveLength(1);
  });

  it('says why a message was refused, and lets it be deleted', async () => {
    await renderApp(THREAD);
    await write('Hello');
    await happen(() =>
      server.socket.emit('message.refused', {
        client_id: sent()[0].client_id,
        message: 'Try later.',
      }),
    );
    expect(screen.getByText('Not sent. Try later.')).toBeTruthy();
    await press('Delete');
    expect(screen.queryByText('Hello')).toBeNull();
  });

  it('keeps an overlong message in the field, with the limit beside it', async () => {
    await renderApp(THREAD);
    await write('x'.repeat(2001));
    expect(screen.getByText('Use at most 2000 characters.')).toBeTruthy();
    expect(screen.getByLabelText('Message').props.value).toHaveLength(2001);
    expect(sent()).toEqual([]);
  });

  it('shows a new message from its frame alone, and acknowledges it', async () => {
    await renderApp(THREAD);
    server.delayMs = 9000;
    const message = aMessage({ body: 'And extra sauce' });
    await happen(() => server.socket.emit('message.created', message));
    expect(screen.getByText('And extra sauce')).toBeTruthy();
    expect(server.socket.sent('ack')).toEqual([
      { client_id: message.client_id },
    ]);
    await advance(20_000);
  });

  it('is marked read only once the app is back on screen', async () => {
    await renderApp(THREAD);
    await happen(() => device.setAppState('background'));
    server.on('GET /threads/:id', aThread({ vendor_unread: 1 }));
    await happen(() =>
      server.socket.emit('thread.unread', { thread_id: THREAD_ID, unread: 1 }),
    );
    expect(server.calls('POST /threads/:id/read')).toEqual([]);
    await happen(() => device.setAppState('active'));
    expect(server.calls('POST /threads/:id/read')).not.toEqual([]);
  });

  it('takes no message when it does not exist', async () => {
    for (const route of ['GET /threads/:id', 'GET /threads/:id/messages'])
      server.on(
        route,
        refusal(404, { message: 'That conversation was not found.' }),
      );
    await renderApp(THREAD);
    expect(screen.getByText('That conversation was not found.')).toBeTruthy();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('notifications', () => {
  const OWN = { sender_id: VENDOR_ID, sender_role: 'vendor' } as const;
  it.each([
    [
      'a vendor of a customer’s message',
      aProfile(),
      {},
      [{ title: 'Maya', body: 'No onions, please', path: THREAD }],
    ],
    ['nobody with notif_chat off', aProfile({ notif_chat: false }), {}, []],
    ['no vendor of their own message', aProfile(), OWN, []],
    ['no admin of an order’s chat', anAdmin(), {}, []],
    [
      'an admin of a ticket',
      anAdmin(),
      { thread_kind: 'support' } as const,
      [{ path: `/admin/support/${THREAD_ID}` }],
    ],
  ])('tell %s', async (_who, profile, changes, expected) => {
    await launchApp({ profile });
    const notices: unknown[] = [];
    const stop = pushGateway.onReceive((notice) => notices.push(notice));
    server.socket.emit('message.created', aMessage(changes));
    stop();
    expect(notices).toMatchObject(expected);
  });
});

describe('unsent messages at sign-out', () => {
  const signInAs = async (profile: ReturnType<typeof aProfile>) => {
    server.profile = profile;
    await store.dispatch(
      signIn({ email: profile.email, password: 'a password' }),
    );
    await advance();
  };

  it.each([
    [
      'go out when the same account returns after a forced one',
      forceSignOut,
      VENDOR_ID,
      1,
    ],
    ['never go out under another account', forceSignOut, anId(), 0],
    ['are cleared by a chosen one', signOut, VENDOR_ID, 0],
  ])('%s', async (_result, leave, nextId, kept) => {
    await launchApp();
    server.setReachable(false);
    await store.dispatch(sendMessage(THREAD_ID, 'Ten more minutes', null));
    await store.dispatch(leave() as ReturnType<typeof signOut>);
    server.setReachable(true);
    await signInAs(aProfile({ id: nextId }));
    expect(selectUnsent(store.getState())).toHaveLength(kept);
    expect(sent()).toHaveLength(kept);
  });
});
