import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { statSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import {
  eventually,
  httpClient,
  removeFolder,
  scratchFolder,
  TestSocket,
} from '../support';

const BACKEND = join(__dirname, '../..');
const home = scratchFolder();
// Longer than a socket's address can be.
const DATA_DIR = join(home, `.a folder with spaces ${'x'.repeat(100)}`);
const children: ChildProcess[] = [];

function launch(words: string[], settings: Record<string, string> = {}) {
  const child = spawn(
    process.execPath,
    [join(BACKEND, 'dist/main.js'), ...words],
    { cwd: home, env: { PORT: '0', DATA_DIR, ...settings } },
  );
  children.push(child);
  const printed = { out: '', errors: '' };
  child.stdout.on('data', (text) => (printed.out += text));
  child.stderr.on('data', (text) => (printed.errors += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
  return { child, printed, ended };
}

async function serve(settings = {}) {
  const server = launch([], { LOG_LEVEL: 'debug', ...settings });
  const url = await eventually(
    () => /running at (\S+)/.exec(server.printed.out)![1]!,
    100_000,
  );
  return {
    ...server,
    url,
    as: (headers = {}) => httpClient(() => url, headers),
  };
}

async function expectOneSentence(
  words: string[],
  settings: Record<string, string>,
  sentence: RegExp,
) {
  const { code, errors } = await launch(words, settings).ended;
  expect(errors).toMatch(sentence);
  expect(errors).toMatch(/^[^\n]+\n$/);
  expect(code).toBe(1);
  return errors;
}

let server: Awaited<ReturnType<typeof serve>>;
const signIn = (password: string) =>
  server.as().post('/auth/sign-in', { email: 'admin@example.com', password });
const passwordIn = (text: string) => /assword: +(\S+)/.exec(text)![1]!;
let password: string;

beforeAll(async () => {
  execFileSync(
    process.execPath,
    [require.resolve('typescript/bin/tsc'), '--build', BACKEND],
    { stdio: 'inherit' },
  );
  server = await serve();
  password = passwordIn(server.printed.out);
}, 300_000);

afterAll(async () => {
  const running = children.filter((child) => child.kill('SIGKILL'));
  await Promise.all(running.map((child) => once(child, 'close')));
  removeFolder(home);
});

describe('a start that cannot succeed stops with one sentence', () => {
  it.each([
    ['PORT', 'eighty'],
    ['ORDER_LATE_SECONDS', '0'],
    ['DATABASE_URL', 'mysql://localhost/food'],
    ['ADMIN_PASSWORD', 'short'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '10.0.0.0/99'],
    ['CORS_ORIGINS', '*'],
    ['LOG_LEVEL', 'loud'],
  ])('%s=%s', (name, value) =>
    expectOneSentence(
      [],
      { [name]: value },
      new RegExp(`^The setting ${name} is not valid`),
    ),
  );

  it('a busy port', () =>
    expectOneSentence(
      [],
      { PORT: new URL(server.url).port, DATA_DIR: join(home, 'other') },
      /^Port \d+ is already in use/,
    ));

  it('an unreachable database, without its password', async () => {
    const hangsUp = createServer((socket) => socket.destroy()).listen(
      0,
      '127.0.0.1',
    );
    await once(hangsUp, 'listening');
    const DATABASE_URL = `postgres://food:hunter2@127.0.0.1:${(hangsUp.address() as AddressInfo).port}/food`;
    expect(
      await expectOneSentence([], { DATABASE_URL }, /cannot be reached/),
    ).not.toContain('hunter2');
    hangsUp.close();
  });

  it('a data folder that is a file', () => {
    writeFileSync(join(home, 'file'), '');
    return expectOneSentence(
      [],
      { DATA_DIR: join(home, 'file') },
      /cannot be written/,
    );
  });

  it('a second process on the same data folder', async () => {
    await expectOneSentence(
      [],
      {},
      /^Another process is using the data folder/,
    );
    await server.as().get('/health').expect(200);
  });
});

describe('while the server runs', () => {
  it('prints the partner key, through a socket that only its owner can open', async () => {
    const { out } = await launch(['partner-key']).ended;
    await server
      .as({ 'X-Api-Key': out.trim() })
      .get('/partner/stores')
      .expect(200);
    expect(statSync(join(DATA_DIR, 'operator/server.sock')).mode & 0o077).toBe(
      0,
    );
  });

  it("resets an admin's password and signs them out", async () => {
    const { body } = await signIn(password).expect(200);
    const { out } = await launch(['reset-admin-password', 'Admin@Example.com'])
      .ended;
    await eventually(() =>
      server
        .as({ Authorization: `Bearer ${body.token}` })
        .get('/profile')
        .expect(401),
    );
    await signIn(password).expect(401);
    password = passwordIn(out);
    await signIn(password).expect(200);
  });

  it('explains a command that it cannot carry out', async () => {
    await expectOneSentence(
      ['reset-admin-password', 'nobody@example.com'],
      {},
      /No admin .*admin@example\.com/,
    );
    await expectOneSentence(
      ['add-direct-writer', 'customers'],
      {},
      /need DATABASE_URL/,
    );
    await expectOneSentence(['backup'], {}, /^Usage: .* backup <file>/);
  });

  it('logs JSON lines, with no token or password in them', async () => {
    const { body } = await signIn(password).expect(200);
    const socket = new TestSocket(server.url, body.token);
    await socket.next('ready');
    await socket.close();
    await server
      .as({ Authorization: `Bearer ${body.token}` })
      .get(`/last-call?token=${body.token}`)
      .expect(404);
    const line = await eventually(
      () => /^.*last-call.*$/m.exec(server.printed.out)![0],
    );
    expect(JSON.parse(line)).toMatchObject({
      level: 'info',
      method: 'GET',
      path: '/api/last-call',
      status: 404,
    });
    for (const secret of [body.token, body.refreshToken, password])
      expect(JSON.stringify(server.printed)).not.toContain(secret);
  });
});

it('recovers from a kill with its sign-ins, and stops cleanly on SIGTERM', async () => {
  const { body } = await signIn(password).expect(200);
  server.child.kill('SIGKILL');
  await server.ended;
  server = await serve();
  expect(server.printed.out).not.toMatch(/first admin/);
  await server
    .as({ Authorization: `Bearer ${body.token}` })
    .get('/profile')
    .expect(200);

  const socket = new TestSocket(server.url, body.token);
  await socket.next('ready');
  server.child.kill('SIGTERM');
  expect(await server.ended).toMatchObject({ code: 0, errors: '' });
  await socket.closed;
});

it('never reports success on a full disk, stops, and keeps what it had acknowledged', async () => {
  const FULL_DISK_FLAG = join(home, 'disk is full');
  server = await serve({
    NODE_OPTIONS: `--require ${JSON.stringify(require.resolve('./full-disk.js'))}`,
    FULL_DISK_FLAG,
  });
  const { body } = await signIn(password).expect(200);
  const admin = () => server.as({ Authorization: `Bearer ${body.token}` });
  await admin().patch('/profile', { full_name: 'Kept' }).expect(200);

  writeFileSync(FULL_DISK_FLAG, '');
  await expect(
    admin().patch('/profile', { full_name: 'Refused' }).expect(200),
  ).rejects.toThrow();
  expect(await server.ended).toMatchObject({
    code: 1,
    errors: expect.stringMatching(/^The embedded database has stopped .*\n$/),
  });

  server = await serve();
  expect((await admin().get('/profile')).body.full_name).toBe('Kept');
  server.child.kill('SIGINT');
  expect((await server.ended).code).toBe(0);
});

it('backs up with no server running, to a path from the current folder', async () => {
  expect(await launch(['backup', 'backups/today.tar.gz']).ended).toMatchObject({
    code: 0,
    errors: '',
  });
  expect(statSync(join(home, 'backups/today.tar.gz')).size).toBeGreaterThan(0);
});
