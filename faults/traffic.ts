import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type {
  Announcement,
  ChatThread,
  Order,
  Uuid,
} from '@food-delivery/domain';
import axios, { type AxiosInstance } from 'axios';
import { LINES_PER_ORDER } from '../bench/support/history';
import type { Platform, SampleStore } from '../bench/support/platform';
import { REQUEST_TIMEOUT_MS } from '../frontend/src/services/client';
import type { Chance } from './chance';
import { Device } from './device';
import { insist } from './patience';

const CUSTOMERS_AT_ONCE = 32;

const newKey = (): object => ({ 'Idempotency-Key': randomUUID() });

export interface Kitchen {
  store: SampleStore;
  device: Device;
  supportThreadId: Uuid;
  /** The bodies of its messages, in the order written. */
  written: string[];
}

export function caller(
  url: string,
  headers: Record<string, string>,
): AxiosInstance {
  return axios.create({
    baseURL: `${url}/api`,
    headers,
    timeout: REQUEST_TIMEOUT_MS,
    proxy: false,
  });
}

export async function openKitchen(
  url: string,
  store: SampleStore,
): Promise<Kitchen> {
  const device = new Device(url, store);
  await device.signIn();
  const { data } = await device.http.post<ChatThread>('/threads', {
    kind: 'support',
    store_id: store.id,
  });
  return { store, device, supportThreadId: data.id, written: [] };
}

/** Customers, cooks, couriers and an admin at work, with a record of all that the server acknowledged. */
export class Traffic {
  /** The last reply about each order, by its note, which is unique. */
  readonly orders = new Map<string, Order>();
  readonly customerMessages: string[] = [];
  readonly announcements: Uuid[] = [];
  readonly failures: string[] = [];
  /** Calls that were sent again because their effect was unknown. */
  repeats = 0;
  /** Orders whose people have more to do. */
  unfinished = 0;
  private begun = 0;
  private waiter?: { placed: number; act: () => void };

  constructor(
    private readonly platform: Platform,
    readonly kitchens: Kitchen[],
    private readonly partner: AxiosInstance,
    private readonly admin: AxiosInstance,
    private readonly chance: Chance,
  ) {}

  /** Resolves once that many more orders are placed. What follows each goes on by itself. */
  async place(count: number, perSecond: number): Promise<void> {
    const first = this.begun;
    const startedAt = Date.now();
    const customer = async (): Promise<void> => {
      while (this.begun < first + count) {
        const n = this.begun++;
        await sleep(
          Math.max(
            0,
            startedAt + ((n - first) * 1000) / perSecond - Date.now(),
          ),
        );
        await this.placeOne(n);
      }
    };
    await Promise.all(Array.from({ length: CUSTOMERS_AT_ONCE }, customer));
  }

  /** Resolves after that many more orders, at a moment when a write is under way. */
  midWrite(orders: number): Promise<void> {
    return new Promise(
      (act) => (this.waiter = { placed: this.orders.size + orders, act }),
    );
  }

  async announce(): Promise<void> {
    const { id } = await this.post<Announcement>(
      this.admin,
      '/announcements',
      {
        title: 'Sample notice',
        body: 'Sent during a fault.',
        audience: 'vendors',
      },
      newKey(),
    );
    this.announcements.push(id);
  }

  private pick<Item>(items: Item[], question: string): Item {
    return items[Math.floor(this.chance(question) * items.length)]!;
  }

  private async placeOne(n: number): Promise<void> {
    const note = `Sample order ${n}`;
    const kitchen = this.pick(this.kitchens, `store of ${n}`);
    const order = await this.command(this.partner, '/partner/orders', {
      store_id: kitchen.store.id,
      customer_id: this.pick(this.platform.customerIds, `customer of ${n}`),
      delivery_fee: '5.00',
      note,
      lines: kitchen.store.itemIds
        .slice(0, LINES_PER_ORDER)
        .map((item_id) => ({ item_id, qty: 1 })),
    });
    this.unfinished++;
    void Promise.all([this.serve(kitchen, order), this.chat(kitchen, order)])
      .catch((error: Error) => this.failures.push(`${note}: ${error.message}`))
      .finally(() => this.unfinished--);
  }

  /** Orders come to rest at every stage, so that a later change can't cover for a missed one. */
  private async serve({ device }: Kitchen, { id, note }: Order): Promise<void> {
    const fate = this.chance(`fate of ${note}`);
    const cook = (body: object, route = 'transition') =>
      this.command(device.http, `/orders/${id}/${route}`, body);
    const outside = (to: string) =>
      this.command(this.partner, `/partner/orders/${id}/transition`, { to });

    if (fate < 0.15) return;
    if (fate < 0.2) return void (await outside('cancelled'));
    await device.sees(id);
    if (fate < 0.25)
      return void (await cook({ to: 'rejected', reason: 'Too busy' }));
    await cook({ to: 'accepted', prep_minutes: 20 });
    if (fate < 0.4) await cook({ minutes: 5 }, 'prep-time');
    if (fate < 0.7) return;
    await cook({ to: 'ready' });
    if (fate > 0.85) await outside('picked_up');
  }

  private async chat(
    kitchen: Kitchen,
    { id, note, customer_id }: Order,
  ): Promise<void> {
    const talk = this.chance(`talk about ${note}`);
    if (talk < 0.1) {
      for (const body of [`${note}: first`, `${note}: second`]) {
        kitchen.written.push(body);
        kitchen.device.write(kitchen.supportThreadId, body);
      }
    } else if (talk < 0.15) {
      const body = `${note}: customer`;
      const thread = await this.post<ChatThread>(
        this.partner,
        '/partner/threads',
        { customer_id, order_id: id },
      );
      await this.post(this.partner, `/partner/threads/${thread.id}/messages`, {
        customer_id,
        body,
        client_id: randomUUID(),
      });
      this.customerMessages.push(body);
    }
  }

  private async command(
    http: AxiosInstance,
    path: string,
    body: object,
  ): Promise<Order> {
    const order = await this.post<Order>(http, path, body, newKey());
    this.orders.set(order.note!, order);
    return order;
  }

  private post<Reply>(
    http: AxiosInstance,
    path: string,
    body: object,
    headers = {},
  ): Promise<Reply> {
    let tries = 0;
    return insist(async () => {
      if (++tries === 2) this.repeats++;
      const reply = http.post<Reply>(path, body, { headers });
      // A few milliseconds on, the call has reached the server and has seldom been answered.
      if (this.waiter && this.orders.size >= this.waiter.placed) {
        setTimeout(this.waiter.act, 2);
        this.waiter = undefined;
      }
      return reply;
    });
  }
}
