import type { MenuItem } from '@food-delivery/domain';
import type { Transaction } from '../database/prisma.service';
import { notFound } from '../errors/api-error';
import { Prisma } from '../generated/prisma/client';

interface ItemRow extends Omit<MenuItem, 'sold_out_until' | 'updated_at'> {
  sold_out_until: Date | null;
  updated_at: Date;
}

/** Reads items as the API shows them, by name. A null limit is no limit. */
export async function readItems(
  db: Transaction,
  where: Prisma.Sql,
  limit: number | null = null,
): Promise<MenuItem[]> {
  const rows = await db.$queryRaw<ItemRow[]>`
    select * from menu_item_documents where ${where} order by lower(name), id limit ${limit}`;
  return rows.map((row) => ({
    ...row,
    sold_out_until: row.sold_out_until?.toISOString() ?? null,
    updated_at: row.updated_at.toISOString(),
  }));
}

export async function readItem(db: Transaction, id: string): Promise<MenuItem> {
  const [item] = await readItems(db, Prisma.sql`id = ${id}::uuid`);
  if (!item) throw notFound('item');
  return item;
}
