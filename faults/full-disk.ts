import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import {
  mkdtempSync,
  rmdirSync,
  rmSync,
  statfsSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Order } from '@food-delivery/domain';
import sharp from 'sharp';
import { withDatabase } from '../bench/support/database';
import { loadPlatform } from '../bench/support/platform';
import { newServerEnv, startServer } from '../bench/support/server';
import { toFailure } from '../frontend/src/services/failure';
import { check, type Finding } from './audit';
import { caller } from './traffic';

const ROOM_LEFT_BYTES = 256 * 1024;
const MOST_ORDERS = 20_000;

/** A small tmpfs that goes when this process ends, or undefined where the process may not mount one. */
function mountSmallDisk(): string | undefined {
  const disk = mkdtempSync(join(tmpdir(), 'food-delivery-disk-'));
  process.once('exit', () => rmdirSync(disk));
  if (
    spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=200m', 'tmpfs', disk])
      .status !== 0
  )
    return undefined;
  process.prependOnceListener('exit', () =>
    execFileSync('umount', ['--lazy', disk]),
  );
  return disk;
}

/** Places orders on the embedded database until a real disk runs out, then makes room and looks for them. */
export async function onFullDisk(): Promise<Finding[]> {
  const disk = mountSmallDisk();
  if (!disk) {
    console.log('Not run: this process may not mount a tmpfs.\n');
    return [];
  }
  const env = { ...newServerEnv(), DATA_DIR: disk, LOG_LEVEL: 'silent' };
  const { stores, customerIds } = await loadPlatform(env, {
    stores: 1,
    orders: 0,
  });
  const store = stores[0]!;
  const server = await startServer(env);
  const partner = caller(server.url, { 'X-Api-Key': env.PARTNER_API_KEY });
  const vendor = caller(server.url, { Authorization: `Bearer ${store.token}` });

  const ballast = join(disk, 'ballast');
  const { bavail, bsize } = statfsSync(disk);
  writeFileSync(ballast, Buffer.alloc(bavail * bsize - ROOM_LEFT_BYTES));

  const raw = { width: 1000, height: 1000, channels: 3 } as const;
  const noise = await sharp(
    randomBytes(raw.width * raw.height * raw.channels),
    { raw },
  )
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.set('purpose', 'chat');
  form.set(
    'file',
    new Blob([new Uint8Array(noise)], { type: 'image/jpeg' }),
    'noise.jpg',
  );
  const upload = await vendor.post('/uploads', form).catch(toFailure);

  const acknowledged: string[] = [];
  const placeUntilFull = async (): Promise<void> => {
    while (acknowledged.length < MOST_ORDERS) {
      const { data } = await partner.post<Order>('/partner/orders', {
        store_id: store.id,
        customer_id: customerIds[0],
        delivery_fee: '5.00',
        note: randomUUID(),
        lines: [{ item_id: store.itemIds[0], qty: 1 }],
      });
      acknowledged.push(data.id);
    }
  };
  const failure = await placeUntilFull().catch(toFailure);

  await server.stop('SIGKILL');
  rmSync(ballast);
  const rows = await withDatabase(env, (sql) =>
    sql(
      'select order_id as id from order_lines join orders on orders.id = order_id',
    ),
  );
  const kept = new Set(rows.map(({ id }) => id));
  return [
    check(
      'A photo that does not fit is answered as a server failure',
      [upload.status],
      (status) => (status ?? 0) < 500 && `Status ${status}`,
    ),
    check(
      'An order that does not fit fails, and is not blamed on its sender',
      [failure],
      (end) =>
        (!end || end.kind === 'refused') &&
        (end?.message ?? 'The disk never filled'),
    ),
    check(
      'Each acknowledged order is there once room is made',
      acknowledged,
      (id) => !kept.has(id) && `${id} is lost`,
    ),
  ];
}
