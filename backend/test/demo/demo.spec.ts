import type { Order } from '@food-delivery/domain';
import { execFileSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  eventually,
  httpClient,
  removeFolder,
  scratchFolder,
} from '../support';
import { startDemo } from './demo-process';

const BACKEND = join(__dirname, '../..');
const SLOW = 180_000;
const home = scratchFolder();

async function signIn(email: string) {
  expect(demo.printed()).toContain(email);
  const { body } = await httpClient(() => demo.url, {})
    .post('/auth/sign-in', {
      email,
      password: demo.password,
      existing_only: true,
    })
    .expect(200);
  const client = httpClient(() => demo.url, {
    Authorization: `Bearer ${body.token}`,
  });
  return async (path: string) =>
    (await client.get(path).expect(200)).body.items as Order[];
}

async function expectCleanStop() {
  expect(await demo.stop()).toBe(0);
  expect(demo.printed()).not.toMatch(/failed|error/i);
}

let demo: Awaited<ReturnType<typeof startDemo>>;
const waitingOrders = async (atLeast: number) => {
  const vendor = await signIn('vendor@example.com');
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
  demo = await startDemo(home);
}, 2 * SLOW);

afterAll(async () => {
  await demo.stop();
  return removeFolder(home);
});

it(
  'sends the printed vendor an order',
  async () => {
    const [order] = await waitingOrders(1);
    expect(order!.lines.length).toBeGreaterThan(1);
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
    const vendor = await signIn('vendor@example.com');
    const applicant = await signIn('pending@example.com');
    const admin = await signIn('admin@example.com');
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
    await expectCleanStop();
    demo = await startDemo(home);
    expect(demo.password).toBe(password);
    await waitingOrders(before.length + 1);
    const admin = await signIn('admin@example.com');
    expect(await admin('/stores')).toHaveLength(6);
    await expectCleanStop();
  },
  SLOW,
);
