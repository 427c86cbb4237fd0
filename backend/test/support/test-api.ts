import type { UploadPurpose } from '@food-delivery/domain';
import { hashSync } from 'bcrypt';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { TokenService } from '#server/access/token.service';
import { SignInsService } from '#server/auth/sign-ins.service';
import type { Environment } from '#server/settings/settings';
import { freshStorage, type TestStorage } from './databases';
import type { HttpClient } from './http-client';
import { TestServer, type Row } from './test-server';

const PASSWORD = 'a password for tests';
const CHEAP_HASH = hashSync(PASSWORD, 4);

export interface Account {
  id: string;
  role: 'vendor' | 'admin';
  email: string;
  password: string;
}

export interface SignedIn extends Account, HttpClient {
  token: string;
  refreshToken: string;
  signInId: string;
}

export function uniqueEmail() {
  return `${randomUUID()}@example.com`;
}

export function samplePhoto(width = 8, height = 8) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** A server on a database of its own, with a movable clock and fixtures that are written straight to the tables. */
export class TestApi extends TestServer {
  private storage?: TestStorage;
  private readonly others: TestServer[] = [];
  private frozenAt?: number;
  private aheadSeconds = 0;

  async open(env: Environment = {}, storage = freshStorage) {
    this.storage = await storage();
    return this.start({ ...this.storage.env, ...env });
  }

  override async close() {
    for (const other of this.others) await other.close();
    await super.close();
    await this.storage?.remove();
  }

  /** A second server on the same PostgreSQL database. It closes with this one. */
  async secondApp(env: Environment = {}) {
    const other = await new TestServer().start({ ...this.env, ...env });
    this.others.push(other);
    return other;
  }

  /** Freezes the database's clock. */
  setClock(instant: string | Date) {
    this.frozenAt = new Date(instant).getTime();
    this.aheadSeconds = 0;
    return this.installClock();
  }

  /** Moves the clock on. A frozen one stays frozen, and a running one keeps running. */
  advanceClock(seconds: number) {
    this.aheadSeconds += seconds;
    return this.installClock();
  }

  resetClock() {
    this.frozenAt = undefined;
    this.aheadSeconds = 0;
    return this.installClock();
  }

  vendor(columns: Row = {}) {
    return this.account('vendor', { full_name: 'Sample Vendor', ...columns });
  }

  admin(columns: Row = {}) {
    return this.account('admin', { full_name: 'Sample Admin', ...columns });
  }

  /** Signs an account in on one more device. */
  async device({ id, role, email, password }: Account): Promise<SignedIn> {
    const tokens = await this.app.get(SignInsService).begin({ id, role });
    const { signInId } = await this.app.get(TokenService).verify(tokens.token);
    return {
      id,
      role,
      email,
      password,
      signInId,
      ...tokens,
      ...this.as(tokens),
    };
  }

  customer(columns: Row = {}) {
    return this.insert('profiles', {
      role: 'customer',
      full_name: 'Sample Customer',
      email: uniqueEmail(),
      phone: '+16492311234',
      ...columns,
    });
  }

  /** Approved and open around the clock, unless told otherwise. */
  async store(owner: { id: string }, { hours = true, ...columns }: Row = {}) {
    const store = await this.insert('stores', {
      owner_id: owner.id,
      name: 'Sample Store',
      island: 'providenciales',
      address: '1 Sample Road',
      category: 'Seafood',
      phone: '+16492311234',
      status: 'approved',
      ...(columns.status === 'rejected' && {
        rejection_reason: 'Sample reason',
      }),
      ...columns,
    });
    if (hours) {
      await this.sql(
        `insert into opening_hours (store_id, weekday, opens, closes)
         select $1, generate_series(0, 6), '00:00', '00:00'`,
        [store.id],
      );
    }
    const [current] = await this.sql('select * from stores where id = $1', [
      store.id,
    ]);
    return current as typeof store;
  }

  async item(store: { id: string }, columns: Row = {}) {
    const [existing] = await this.sql(
      'select id from menu_categories where store_id = $1 limit 1',
      [store.id],
    );
    const category_id =
      columns.category_id ??
      (
        existing ??
        (await this.insert('menu_categories', {
          store_id: store.id,
          name: 'Mains',
        }))
      ).id;
    return this.insert('menu_items', {
      store_id: store.id,
      name: 'Conch Fritters',
      price: '12.50',
      ...columns,
      category_id,
    });
  }

  /** A placed order with no lines, as a direct writer would insert it. */
  async order(
    store: { id: string },
    { subtotal = '25.00', delivery_fee = '5.00', ...columns }: Row = {},
  ) {
    return this.insert('orders', {
      store_id: store.id,
      subtotal,
      delivery_fee,
      total: (Number(subtotal) + Number(delivery_fee)).toFixed(2),
      ...columns,
      customer_id: columns.customer_id ?? (await this.customer()).id,
    });
  }

  async photo(uploader: HttpClient, purpose: UploadPurpose): Promise<string> {
    const file = await samplePhoto().jpeg().toBuffer();
    const reply = await uploader
      .post('/uploads')
      .field('purpose', purpose)
      .attach('file', file, 'photo.jpg')
      .expect(201);
    return reply.body.url;
  }

  private async account(role: Account['role'], columns: Row) {
    const { id, email } = await this.insert('profiles', {
      role,
      email: uniqueEmail(),
      ...columns,
    });
    await this.insert('credentials', {
      profile_id: id,
      password_hash: CHEAP_HASH,
    });
    return this.device({ id, role, email, password: PASSWORD });
  }

  private async installClock() {
    const base =
      this.frozenAt === undefined
        ? 'statement_timestamp()'
        : `timestamptz '${new Date(this.frozenAt).toISOString()}'`;
    await this.sql(
      `create or replace function platform_now() returns timestamptz language sql stable parallel safe
       return ${base} + make_interval(secs => ${this.aheadSeconds})`,
    );
  }
}

export function startApi(env?: Environment) {
  return new TestApi().open(env);
}

/** One server for all the tests of a file or a `describe`. */
export function useApi(env?: Environment) {
  const api = new TestApi();
  beforeAll(() => api.open(env));
  afterAll(() => api.close());
  return api;
}
