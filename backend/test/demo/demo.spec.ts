import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  eventually,
  httpClient,
  removeFolder,
  scratchFolder,
} from '../support';

const BACKEND = join(__dirname, '../..');
const SLOW = 180_000;
const home = scratchFolder();
const children: ChildProcess[] = [];

async function startDemo() {
  const child = spawn(
    process.execPath,
    [join(BACKEND, 'dist/main.js'), 'demo'],
    {
      cwd: home,
      env: { PORT: '0', DATA_DIR: 'real-data' },
    },
  );
  children.push(child);
  let printed = '';
  child.stdout.on('data', (text) => (printed += text));
  child.stderr.on('data', (text) => (printed += text));
  const ended = once(child, 'close');
  const [, url, password] = await eventually(() => {
    const welcome = /running at (\S+).*Password: +(\S+)/s.exec(printed);
    if (!welcome) throw new Error(printed);
    return welcome;
  }, SLOW);
  return {
    password,
    async signIn(email: string) {
      expect(printed).toContain(email);
      const { body } = await httpClient(() => url!, {})
        .post('/auth/sign-in', { email, password, existing_only: true })
        .expect(200);
      const client = httpClient(() => url!, {
        Authorization: `Bearer ${body.token}`,
      });
      return async (path: string): Promise<any[]> =>
        (await client.get(path).expect(200)).body.items;
    },
    async stop() {
      child.kill('SIGTERM');
      expect((await ended)[0]).toBe(0);
      expect(printed).not.toMatch(/failed|error/i);
    },
  };
}

let demo: Awaited<ReturnType<typeof startDemo>>;
const waitingOrders = async (atLeast: number) => {
  const vendor = await demo.signIn('vendor@example.com');
  return eventually(async () => {
    const orders = (await vendor('/orders?status=placed')).filter(
      (order) => order.store_name === 'Sample Conch Kitchen',
    );
    expect(orders.length).toBeGreaterThanOrEqual(atLeast);
    return orders;
  }, 20_000);
};

beforeAll(async () => {
  execFileSync(
    process.execPath,
    [require.resolve('typescript/bin/tsc'), '--build', BACKEND],
    { stdio: 'inherit' },
  );
  writeFileSync(
    join(home, '.env'),
    'DATABASE_URL=not-for-the-demo\nADMIN_PASSWORD=the-real-password\n',
  );
  demo = await startDemo();
}, 2 * SLOW);

afterAll(() => {
  for (const child of children) child.kill('SIGKILL');
  return removeFolder(home);
});

it(
  'sends the printed vendor an order',
  async () => {
    const [order] = await waitingOrders(1);
    expect(order.lines.length).toBeGreaterThan(1);
  },
  SLOW,
);

it('keeps away from the real data and settings', () => {
  expect(readdirSync(home).sort()).toEqual(['.env', 'data-demo']);
  expect(demo.password).not.toBe('the-real-password');
});

it(
  'has something for every list',
  async () => {
    const vendor = await demo.signIn('vendor@example.com');
    const applicant = await demo.signIn('pending@example.com');
    const admin = await demo.signIn('admin@example.com');
    const longAgo = new Date(Date.now() - 58 * 86_400_000)
      .toISOString()
      .slice(0, 10);
    expect(await vendor('/stores')).toHaveLength(2);
    expect(await applicant('/stores')).toMatchObject([{ status: 'pending' }]);
    for (const path of [
      `/orders?to=${longAgo}`,
      '/orders?q=snapper&status=delivered',
      '/threads',
      '/announcements',
    ]) {
      expect(await vendor(path)).not.toEqual([]);
    }
    expect(await admin('/disputes')).toHaveLength(2);
  },
  SLOW,
);

it(
  'runs again with the same sign-ins and data, and sends a new order',
  async () => {
    const { password } = demo;
    const before = await waitingOrders(1);
    await demo.stop();
    demo = await startDemo();
    expect(demo.password).toBe(password);
    await waitingOrders(before.length + 1);
    const admin = await demo.signIn('admin@example.com');
    expect(await admin('/stores')).toHaveLength(6);
    await demo.stop();
  },
  SLOW,
);
