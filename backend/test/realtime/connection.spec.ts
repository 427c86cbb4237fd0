import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SILENCE_LIMIT_MS } from '@food-delivery/domain';
import { WebSocket, WebSocketServer } from 'ws';
import { Connection, UNSENT_LIMIT_BYTES } from '../../src/realtime/connection';

let server: WebSocketServer;
let device: WebSocket;
let socket: WebSocket;
const connect = () =>
  new Connection({ id: 'vendor', role: 'vendor', signInId: 'device' }, socket);
const nothing = () => Promise.resolve();

beforeEach(async () => {
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  device = new WebSocket(
    `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
  );
  [[socket]] = await Promise.all([
    once(server, 'connection'),
    once(device, 'open'),
  ]);
});
afterEach(() => {
  jest.useRealTimers();
  device.terminate();
  server.close();
});

test('a link is dropped 25 seconds after its last frame', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const connection = connect();
  jest.advanceTimersByTime(SILENCE_LIMIT_MS - 1);
  device.send('{"event":"heartbeat","data":{"can_alert":true}}');
  await once(socket, 'message');

  jest.advanceTimersByTime(SILENCE_LIMIT_MS - 1);
  expect(connection.isOpen).toBe(true);
  jest.advanceTimersByTime(1);
  expect(connection.isOpen).toBe(false);
});

test('a device that stops reading is dropped before its backlog passes the limit', async () => {
  const connection = connect();
  device.pause();
  const frame = 'x'.repeat(64 * 1024);
  let backlog = 0;
  for (let sent = 0; sent < 1000 && connection.isOpen; sent++) {
    backlog = Math.max(backlog, socket.bufferedAmount);
    connection.sendText(frame);
  }
  expect(connection.isOpen).toBe(false);
  expect(backlog).toBeLessThanOrEqual(UNSENT_LIMIT_BYTES);
  await connection.finished;
});

test('frames are handled in turn, and the socket is not read while they pile up', async () => {
  let release = () => {};
  const stalled = new Promise<void>((resolve) => (release = resolve));
  const handled: unknown[] = [];
  const allHandled = new Promise((resolve) => {
    connect().listen(nothing, async ({ data }) => {
      await stalled;
      if (handled.push(data) === 100) resolve(handled);
    });
  });

  const numbers = Array.from({ length: 100 }, (_, n) => n);
  for (const data of numbers)
    device.send(JSON.stringify({ event: 'ack', data }));
  while (!socket.isPaused) await once(socket, 'message');
  release();
  expect(await allHandled).toEqual(numbers);
});
