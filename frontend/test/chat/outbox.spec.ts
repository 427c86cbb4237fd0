import { configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { Outbox } from '@/services/chat/Outbox';
import { deviceClock } from '@/services/clock';
import {
  chatQueueSlice,
  messageQueued,
  messageRetried,
  photoUploaded,
  selectUnsent,
} from '@/store/chatQueueSlice';
import { frame } from '@/store/frames';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function device(uploadPhoto = jest.fn(async (_message): Promise<void> => {})) {
  const store = configureStore({
    reducer: { chatQueue: chatQueueSlice.reducer },
    middleware: () => [] as never,
  });
  const sent: {
    client_id: string;
    thread_id: string;
    photo_url?: string | null;
  }[] = [];
  const outbox = new Outbox({
    clock: deviceClock,
    send: (message) => sent.push(message),
    uploadPhoto,
  });
  let online = true;
  const unsent = () => selectUnsent(store.getState());
  const follow = () => outbox.follow(online ? unsent() : []);
  store.subscribe(follow);
  return {
    store,
    sent,
    unsent,
    sentIds: () => sent.map(({ client_id }) => client_id),
    write: (client_id: string, rest = {}) =>
      store.dispatch(
        messageQueued({
          thread_id: 'kitchen',
          client_id,
          body: 'Hi',
          queued_at: '2027-01-15T12:00:00.000Z',
          ...rest,
        }),
      ),
    ack: (client_id: string) => store.dispatch(frame('ack')({ client_id })),
    setOnline(now: boolean) {
      online = now;
      follow();
    },
  };
}

it('sends again after 1 s, doubling to 30 s, until the ack', () => {
  const phone = device();
  phone.write('a');
  for (const seconds of [1, 2, 4, 8, 16, 30, 30]) {
    const before = phone.sent.length;
    jest.advanceTimersByTime(seconds * 1000 - 1);
    expect(phone.sent).toHaveLength(before);
    jest.advanceTimersByTime(1);
    expect(phone.sent).toHaveLength(before + 1);
  }
  phone.ack('a');
  expect(jest.getTimerCount()).toBe(0);
});

it('waits while offline, and sends the oldest at once on reconnecting', () => {
  const phone = device();
  phone.setOnline(false);
  phone.write('a');
  phone.write('b');
  jest.advanceTimersByTime(120_000);
  expect(phone.sent).toEqual([]);
  phone.setOnline(true);
  expect(phone.sentIds()).toEqual(['a']);
  phone.ack('a');
  expect(phone.sentIds()).toEqual(['a', 'b']);
});

it('stops retrying a refused message, goes on to the next, and sends it again only when asked', () => {
  const phone = device();
  phone.write('a');
  phone.write('b');
  phone.store.dispatch(
    frame('message.refused')({ client_id: 'a', message: 'No.' }),
  );
  phone.ack('b');
  jest.advanceTimersByTime(120_000);
  expect(phone.sentIds()).toEqual(['a', 'b']);
  expect(phone.unsent()).toMatchObject([{ client_id: 'a', refusal: 'No.' }]);
  phone.store.dispatch(messageRetried('a'));
  expect(phone.sentIds()).toEqual(['a', 'b', 'a']);
});

it('uploads a photo first, holding up its own thread and no other', async () => {
  const upload = jest.fn().mockRejectedValueOnce(new Error('Network Error'));
  const phone = device(upload);
  upload.mockImplementation(
    async ({ client_id }) =>
      void phone.store.dispatch(photoUploaded({ client_id, url: '/photo' })),
  );
  phone.write('photo', { has_photo: true });
  phone.write('after');
  phone.write('elsewhere', { thread_id: 'support' });
  phone.ack('elsewhere');
  expect(phone.sentIds()).toEqual(['elsewhere']);

  await jest.advanceTimersByTimeAsync(1000);
  expect(phone.sent.at(-1)).toMatchObject({
    client_id: 'photo',
    photo_url: '/photo',
  });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(upload).toHaveBeenCalledTimes(2);
  expect(phone.sentIds()).not.toContain('after');
});

it('delivers every message in the order written, whatever the link loses or reorders', () => {
  const step = fc.record({
    kind: fc.constantFrom(
      'write',
      'write',
      'deliver',
      'deliver',
      'lose ack',
      'lose',
      'wait',
      'flap',
    ),
    pick: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: 'max' }), (steps) => {
      jest.clearAllTimers();
      const phone = device();
      const written: string[] = [];
      const stored = new Set<string>();
      const arrive = (pick: number) =>
        phone.sent.splice(pick % phone.sent.length, 1)[0]?.client_id;

      for (const { kind, pick } of steps) {
        if (kind === 'write') {
          written.push(`${pick % 2}:${written.length}`);
          phone.write(written.at(-1)!, { thread_id: `${pick % 2}` });
        } else if (kind === 'wait') jest.advanceTimersByTime(pick % 40_000);
        else if (kind === 'flap') phone.setOnline(pick % 2 === 0);
        else {
          const id = arrive(pick);
          if (id && kind !== 'lose') stored.add(id);
          if (id && kind === 'deliver') phone.ack(id);
        }
      }
      phone.setOnline(true);
      jest.advanceTimersByTime(30_000);
      for (let id = arrive(0); id; id = arrive(0)) {
        stored.add(id);
        phone.ack(id);
      }

      expect(phone.unsent()).toEqual([]);
      for (const thread of ['0:', '1:']) {
        const inThread = (id: string) => id.startsWith(thread);
        expect([...stored].filter(inThread)).toEqual(written.filter(inThread));
      }
    }),
    { seed: 9, numRuns: 200 },
  );
});
