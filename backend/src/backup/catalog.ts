import type { ClientBase } from 'pg';
import { MIGRATIONS_TABLE } from '../database/migrate';

export interface Table {
  name: string;
  /** Those that can be written, quoted and joined by commas. */
  columns: string;
}

/** Read from the database itself, so that a new table is backed up with no change here. */
export async function listTables(client: ClientBase): Promise<Table[]> {
  const { rows } = await client.query<Table>(
    `select relname as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
     from pg_class join pg_attribute on attrelid = pg_class.oid
     where relnamespace = 'public'::regnamespace and relkind = 'r' and relname <> $1
       and attnum > 0 and not attisdropped and attgenerated = ''
     group by relname order by relname`,
    [MIGRATIONS_TABLE],
  );
  return rows;
}

export async function appliedMigrations(client: ClientBase): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(
    `select name from ${MIGRATIONS_TABLE} order by id`,
  );
  return rows.map(({ name }) => name);
}

export async function sequenceValues(
  client: ClientBase,
): Promise<Record<string, string | null>> {
  const { rows } = await client.query<{
    name: string;
    last_value: string | null;
  }>(
    `select sequencename as name, last_value::text from pg_sequences
     where schemaname = 'public' and sequencename <> $1`,
    [`${MIGRATIONS_TABLE}_id_seq`],
  );
  return Object.fromEntries(
    rows.map(({ name, last_value }) => [name, last_value]),
  );
}

export interface ForeignKey {
  drop: string;
  add: string;
}

export async function foreignKeys(client: ClientBase): Promise<ForeignKey[]> {
  const { rows } = await client.query<ForeignKey>(
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
       format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
     from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  return rows;
}
