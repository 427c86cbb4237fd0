import { LIMITS, type Page, type Uuid } from '@food-delivery/domain';
import { invalid } from '../errors/api-error';
import { IntField, TextField } from './fields';
import { isInstant, isUuid } from './formats';

export class PageQueryDto {
  @IntField(1, LIMITS.pageRows, { optional: true })
  limit: number = 50;

  @TextField(1000, {
    optional: true,
    description: 'The `next_cursor` of the page before',
  })
  cursor?: string;
}

const KEY_CHECKS = {
  instant: isInstant,
  uuid: isUuid,
  integer: (key: string) => /^-?\d{1,10}$/.test(key),
  text: (key: string) => !key.includes('\0'),
};
type KeyKind = keyof typeof KEY_CHECKS;
type Key = string | number | Date;

function decode(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

/** The sort keys of the row that the page comes after. */
export function readCursor<const Kinds extends readonly KeyKind[]>(
  cursor: string | undefined,
  kinds: Kinds,
): { [Index in keyof Kinds]: string } | undefined {
  if (cursor === undefined) return undefined;
  const keys = decode(cursor);
  const sound =
    Array.isArray(keys) &&
    keys.length === kinds.length &&
    kinds.every(
      (kind, index) =>
        typeof keys[index] === 'string' && KEY_CHECKS[kind](keys[index]),
    );
  if (!sound)
    throw invalid({ cursor: 'Send the next_cursor of the page before.' });
  return keys as { [Index in keyof Kinds]: string };
}

/** Takes up to `limit + 1` rows: the extra one shows that another page follows. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keysOf: (row: Row) => Key[],
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const keys =
    last &&
    keysOf(last).map((key) =>
      typeof key === 'object' ? key.toISOString() : String(key),
    );
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    next_cursor: keys
      ? Buffer.from(JSON.stringify(keys)).toString('base64url')
      : null,
  };
}

export interface Keyset<Column extends string> {
  where: object;
  orderBy: object[];
  take: number;
  of<Row extends Record<Column, Key> & { id: Uuid }, Item>(
    rows: Row[],
    toItem: (row: Row) => Item,
  ): Page<Item>;
}

/**
 * Paging for Prisma, by one column and then by id. A `Date` holds milliseconds only, so a column
 * of instants must be `timestamptz(3)`.
 */
export function keyset<Column extends string>(
  { limit, cursor }: PageQueryDto,
  column: Column,
  kind: KeyKind,
  order: 'asc' | 'desc',
): Keyset<Column> {
  const after = readCursor(cursor, [kind, 'uuid']);
  const past = order === 'asc' ? 'gt' : 'lt';
  let where = {};
  if (after) {
    const [key, id] = after;
    const value =
      kind === 'integer'
        ? Number(key)
        : kind === 'instant'
          ? new Date(key)
          : key;
    // The first term lets an index start at the cursor, which the alternatives alone would not.
    where = {
      [column]: { [`${past}e`]: value },
      OR: [{ [column]: { [past]: value } }, { id: { [past]: id } }],
    };
  }
  return {
    where,
    orderBy: [{ [column]: order }, { id: order }],
    take: limit + 1,
    of: (rows, toItem) =>
      toPage(rows, limit, (row) => [row[column], row.id], toItem),
  };
}
