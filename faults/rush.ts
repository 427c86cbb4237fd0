import { setTimeout as sleep } from 'node:timers/promises';
import type { Order } from '@food-delivery/domain';
import type { AxiosInstance } from 'axios';
import { sqlOn, withDatabase } from '../bench/support/database';
import { loadPlatform } from '../bench/support/platform';
import { newServerEnv } from '../bench/support/server';
import { fetchAllPages } from '../frontend/src/services/allPages';
import { audit, COUNT_RAISES, type Finding } from './audit';
import type { Chance } from './chance';
import { Cluster } from './cluster';
import type { Fault } from './faults';
import { insist, until } from './patience';
import { caller, openKitchen, Traffic, type Kitchen } from './traffic';

const REMINDER_SECONDS = 3;

export interface Plan {
  /** Two servers share it. Without one, a single server runs the embedded database. */
  databaseUrl?: string;
  stores: number;
  orders: number;
  perSecond: number;
  faults: Fault[];
}

export interface Recovery {
  fault: string;
  /** From recovery until every device was connected and held all that the database then held. */
  catchUpMs: number;
  repeats: number;
}

export interface Outcome {
  recoveries: Recovery[];
  findings: Finding[];
}

type Stamp = Pick<
  Order,
  'id' | 'store_id' | 'version' | 'status' | 'alerted_at' | 'reminded_at'
>;

/** Boards forget the day's done orders at midnight, so the database's clock is set running from noon. */
function clockFromNoon(): string {
  const seconds = Math.round(
    (new Date().setUTCHours(17, 0, 0, 0) - Date.now()) / 1000,
  );
  return `create or replace function platform_now() returns timestamptz language sql stable parallel safe as
    $$ select statement_timestamp() + interval '${seconds} seconds' $$;`;
}

/** Only its server can read the embedded database. */
function stampReader(
  databaseUrl: string | undefined,
  admin: AxiosInstance,
): () => Promise<Stamp[]> {
  return databaseUrl
    ? () =>
        sqlOn(databaseUrl)<Stamp>(
          'select id, store_id, version, status, alerted_at, reminded_at from orders',
        )
    : () =>
        insist(async () => ({
          data: await fetchAllPages<Order>(admin, '/orders'),
        }));
}

async function caughtUp(
  kitchens: Kitchen[],
  stamps: Stamp[],
): Promise<boolean> {
  const devices = new Map(
    kitchens.map(({ store, device }) => [store.id, device]),
  );
  let behind = stamps;
  return until(() => {
    behind = behind.filter(
      ({ id, store_id, version }) =>
        (devices.get(store_id)!.board[id]?.version ?? 0) < version,
    );
    return behind.length === 0 && kitchens.every(({ device }) => device.isLive);
  });
}

/** Waits for the last answers, messages and reminders. The audit names whatever never came. */
async function settle(
  traffic: Traffic,
  readStamps: () => Promise<Stamp[]>,
): Promise<void> {
  await until(async () => {
    await sleep(500);
    if (traffic.unfinished > 0) return false;
    if (
      traffic.kitchens.some(
        ({ device }) => device.state.chatQueue.unsent.length > 0,
      )
    )
      return false;
    const waiting = (await readStamps()).filter(
      ({ status }) => status === 'placed',
    );
    return waiting.every(
      ({ alerted_at, reminded_at }) => alerted_at && reminded_at,
    );
  });
  await caughtUp(traffic.kitchens, await readStamps());
}

/** Shares the orders out among the faults, and strikes each while its share is being placed. */
export async function runRush(plan: Plan, chance: Chance): Promise<Outcome> {
  const env = {
    ...newServerEnv(plan.databaseUrl),
    ORDER_REMINDER_SECONDS: String(REMINDER_SECONDS),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  };
  const platform = await loadPlatform(env, { stores: plan.stores, orders: 0 });
  await withDatabase(env, (sql) => sql(clockFromNoon() + COUNT_RAISES));

  const cluster = new Cluster(env);
  await cluster.addServer();
  if (plan.databaseUrl) await cluster.addServer();
  const url = await cluster.proxy.listen();
  const admin = caller(url, {
    Authorization: `Bearer ${platform.admin.token}`,
  });
  const partner = caller(url, { 'X-Api-Key': env.PARTNER_API_KEY });
  const readStamps = stampReader(plan.databaseUrl, admin);
  const kitchens: Kitchen[] = [];
  for (const store of platform.stores)
    kitchens.push(await openKitchen(url, store));
  await caughtUp(kitchens, []);
  const traffic = new Traffic(platform, kitchens, partner, admin, chance);

  async function strike(fault: Fault, afterOrders: number): Promise<number> {
    await traffic.midWrite(afterOrders);
    const announced = traffic.announce();
    await fault.strike(cluster);
    const recoveredAt = Date.now();
    const inTime = await caughtUp(kitchens, await readStamps());
    const catchUpMs = inTime ? Date.now() - recoveredAt : Infinity;
    await Promise.all([announced, fault.mend?.(cluster)]);
    return catchUpMs;
  }

  const recoveries: Recovery[] = [];
  for (const [n, fault] of plan.faults.entries()) {
    const share = Math.ceil(
      (plan.orders - traffic.orders.size) / (plan.faults.length - n),
    );
    const { repeats } = traffic;
    const [catchUpMs] = await Promise.all([
      strike(fault, share * (0.1 + 0.2 * chance(`moment of fault ${n}`))),
      traffic.place(share, plan.perSecond),
    ]);
    recoveries.push({
      fault: fault.name,
      catchUpMs,
      repeats: traffic.repeats - repeats,
    });
    console.error(
      `${traffic.orders.size} orders. ${fault.name}: caught up in ${catchUpMs} ms`,
    );
    if (catchUpMs === Infinity) break;
  }

  await settle(traffic, readStamps);
  kitchens.forEach(({ device }) => device.live.stop());
  await cluster.stop();
  const findings = await withDatabase(env, (sql) => audit(sql, traffic));
  kitchens.forEach(({ device }) => device.signOut());
  return { recoveries, findings };
}
