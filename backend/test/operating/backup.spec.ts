import {
  existsSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { create, extract } from 'tar';
import { Sweeper } from '../../src/database/sweeper';
import { operate } from '../../src/operator/operate';
import {
  embeddedStorage,
  eventually,
  removeFolder,
  scratchFolder,
  TestApi,
  useApi,
  type SignedIn,
} from '../support';

const folder = scratchFolder();
const file = join(folder, 'backup.tar.gz');
const source = new TestApi();
// With TEST_DATABASE_URL this is PostgreSQL, so the same tests move an embedded install there.
const target = useApi();
let vendor: SignedIn;
let store: { id: string };
let photo: string;
let original: Record<string, string[]>;

async function everyTable(api: TestApi) {
  const tables = await api.sql(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'`,
  );
  const contents: Record<string, string[]> = {};
  for (const { tablename } of tables) {
    const rows = await api.sql(`select whole::text from ${tablename} whole`);
    contents[tablename] = rows.map(({ whole }) => whole).sort();
  }
  return contents;
}

async function altered(name: string, change: (unpacked: string) => void) {
  const unpacked = scratchFolder();
  await extract({ file, cwd: unpacked });
  change(unpacked);
  await create({ file: join(folder, name), cwd: unpacked, gzip: true }, [
    'manifest.json',
    'tables',
    'photos',
  ]);
  removeFolder(unpacked);
  return join(folder, name);
}

function withManifest(name: string, changes: object) {
  return altered(name, (unpacked) => {
    const manifest = join(unpacked, 'manifest.json');
    writeFileSync(
      manifest,
      JSON.stringify({
        ...JSON.parse(readFileSync(manifest, 'utf8')),
        ...changes,
      }),
    );
  });
}

beforeAll(async () => {
  await source.open({}, embeddedStorage);
  // No periodic job may change a row between the two sides of a comparison.
  for (const api of [source, target])
    await api.app.get(Sweeper).onModuleDestroy();
  vendor = await source.vendor({ full_name: 'Zoë "Q" O\'Neil\\\r\n\u2028🐚' });
  const admin = await source.admin();
  photo = await source.photo(vendor, 'document');
  store = await source.store(vendor, { document_urls: [photo] });
  const item = await source.item(store, { price: '9999.90' });
  const order = await source.order(store, { note: 'tab\there' });
  await source.insert('order_lines', {
    order_id: order.id,
    item_id: item.id,
    name_snapshot: 'Conch',
    unit_price: '25.00',
    qty: 1,
  });
  await source.sql(`update orders set status = 'accepted', prep_minutes = 20`);
  const thread = await source.insert('chat_threads', {
    kind: 'order',
    order_id: order.id,
  });
  await source.insert('messages', {
    thread_id: thread.id,
    sender_id: vendor.id,
    body: 'On its way',
  });
  await source.insert('disputes', {
    order_id: order.id,
    opened_by: vendor.id,
    reason: 'Late',
  });
  await source.insert('announcements', {
    author_id: admin.id,
    title: 'Storm',
    body: 'Stay safe',
    audience: 'all',
  });
  await source.insert('special_hours', {
    store_id: store.id,
    day: '2027-12-25',
    opens: ['09:00'],
    closes: ['12:00'],
  });
  await admin.patch('/profile', { full_name: 'Renamed' }).expect(200);
  await source.sql(
    `insert into profiles (email) select n || '@example.com' from generate_series(1, 2500) n`,
  );
  original = await everyTable(source);
  await operate(source.env, 'backUp', file);
});

afterAll(async () => {
  await source.close();
  removeFolder(folder);
});

it('writes a file that only its owner can read, and never overwrites one', async () => {
  expect(statSync(file).mode & 0o777).toBe(0o600);
  await expect(operate(source.env, 'backUp', file)).rejects.toThrow(
    /exists already/,
  );
});

it('refuses what is not a whole backup that this version can read, and changes nothing', async () => {
  const before = await everyTable(target);
  writeFileSync(join(folder, 'text'), 'not a backup');
  writeFileSync(
    join(folder, 'cut'),
    readFileSync(file).subarray(0, statSync(file).size / 2),
  );
  const refusals: [string, RegExp][] = [
    [join(folder, 'absent'), /cannot be read as a backup/],
    [join(folder, 'text'), /cannot be read as a backup/],
    [join(folder, 'cut'), /cannot be read as a backup|damaged/],
    [await withManifest('future', { format: 2 }), /has format 2/],
    [
      await withManifest('newer', { migrations: ['9999_future'] }),
      /newer version/,
    ],
    [
      await withManifest('outside', { photos: ['../manifest.json'] }),
      /damaged/,
    ],
    [
      await altered('short', (unpacked) =>
        writeFileSync(join(unpacked, 'tables/stores.jsonl'), ''),
      ),
      /rows of stores are missing/,
    ],
  ];
  for (const [path, sentence] of refusals) {
    await expect(operate(target.env, 'restore', path)).rejects.toThrow(
      sentence,
    );
  }
  expect(await everyTable(target)).toEqual(before);
  expect(existsSync(join(target.env.DATA_DIR!, 'photos'))).toBe(false);
});

it('restores every table and photo into a running server, with sign-ins and rules intact', async () => {
  await operate(target.env, 'restore', file);
  expect(await everyTable(target)).toEqual(original);

  await eventually(() => expect(target.partnerKey).toBe(source.partnerKey));
  const restoredPhoto = await target
    .as(vendor)
    .get(photo.replace('/api', ''))
    .expect(200);
  expect(restoredPhoto.body).toEqual(
    (await vendor.get(photo.replace('/api', ''))).body,
  );
  expect((await target.order(store)).number).toBe(1002);
  await expect(
    target.sql(`update orders set status = 'delivered'`),
  ).rejects.toMatchObject({ code: 'FD409' });
  await expect(target.sql('delete from profiles')).rejects.toMatchObject({
    code: '23503',
  });
});

it('replaces data in use only when asked to, and then signs devices out', async () => {
  await expect(operate(target.env, 'restore', file)).rejects.toThrow(/in use/);
  expect(await target.sql('select from orders')).toHaveLength(2);

  await operate(target.env, 'restoreOver', file);
  expect(await everyTable(target)).toEqual({ ...original, sign_ins: [] });
  await eventually(() => target.as(vendor).get('/profile').expect(401));
  expect((await target.order(store)).number).toBe(1003);
});

it('restores a backup from before the later migrations, through them', async () => {
  const later = ['chat_threads', 'messages', 'disputes', 'announcements'];
  const older = await altered('older', (unpacked) => {
    const path = join(unpacked, 'manifest.json');
    const manifest = JSON.parse(readFileSync(path, 'utf8'));
    manifest.migrations = manifest.migrations.filter((name) => name < '0050');
    for (const table of later) {
      delete manifest.tables[table];
      rmSync(join(unpacked, `tables/${table}.jsonl`));
    }
    writeFileSync(path, JSON.stringify(manifest));
  });

  await operate(target.env, 'restoreOver', older);
  expect(await everyTable(target)).toEqual({
    ...original,
    ...Object.fromEntries(['sign_ins', ...later].map((table) => [table, []])),
  });
});
