import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { WebSocket, WebSocketServer } from 'ws';
import { WaitingRoom } from '../../src/http/waiting-room';
import { eventually } from '../support';

const HOST = '127.0.0.1';
let port: number;
let room: WaitingRoom;
const seated = (count: number) =>
  eventually(() => expect(room['waiting']).toHaveLength(count));

beforeEach(async () => {
  room = new WaitingRoom();
  await room.open(0, HOST);
  ({ port } = room['door'].address() as AddressInfo);
});
afterEach(() => room.turnAway());

it('serves the calls and sockets that came while the server was starting', async () => {
  const reply = fetch(`http://${HOST}:${port}/`, {
    method: 'POST',
    body: 'an order',
  });
  const socket = new WebSocket(`ws://${HOST}:${port}/`);
  const greeting = once(socket, 'message');
  const impatient = connect(port, HOST);
  await seated(3);
  impatient.resetAndDestroy();

  const server = createServer((request, response) => request.pipe(response));
  new WebSocketServer({ server }).on('connection', (device) =>
    device.send('ready'),
  );
  room.freePort();
  await once(server.listen(port, HOST), 'listening');
  room.admitTo(server);

  expect(await (await reply).text()).toBe('an order');
  expect(String((await greeting)[0])).toBe('ready');
  socket.terminate();
  server.closeAllConnections();
  server.close();
});

it('hangs up when the start fails', async () => {
  const reply = fetch(`http://${HOST}:${port}/`);
  await seated(1);
  room.turnAway();
  await expect(reply).rejects.toThrow('fetch failed');
});

it('leaves a busy port for the server to report', async () => {
  const second = new WaitingRoom();
  await expect(second.open(port, HOST)).resolves.toBeUndefined();
  second.turnAway();
});
