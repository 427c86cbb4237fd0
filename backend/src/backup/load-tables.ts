import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { escapeIdentifier, type ClientBase } from 'pg';
import { OperatorError } from '../errors/operator-error';
import { tableEntry, type Manifest } from './archive';
import { foreignKeys, type Table } from './catalog';

const ROWS_AT_ONCE = 1_000;

async function loadTable(
  client: ClientBase,
  { name, columns }: Table,
  file: string,
): Promise<number> {
  const table = escapeIdentifier(name);
  let count = 0;
  const insert = async (lines: string[]): Promise<void> => {
    await client.query(
      `insert into ${table} (${columns}) overriding system value
       select ${columns} from jsonb_populate_recordset(null::${table}, $1::jsonb)`,
      [`[${lines.join()}]`],
    );
    count += lines.length;
  };
  const waiting: string[] = [];
  for await (const line of createInterface(createReadStream(file))) {
    if (waiting.push(line) === ROWS_AT_ONCE) await insert(waiting.splice(0));
  }
  await insert(waiting);
  return count;
}

/**
 * Replaces every table's rows, inside the caller's transaction. The rules would refuse history, so
 * triggers are off meanwhile. Foreign keys are added again at the end, which checks them all.
 */
export async function loadTables(
  client: ClientBase,
  tables: Table[],
  manifest: Manifest,
  staging: string,
): Promise<void> {
  const names = tables.map(({ name }) => escapeIdentifier(name));
  const keys = await foreignKeys(client);
  await client.query(`truncate ${names.join()}`);
  await client.query(
    [
      ...keys.map(({ drop }) => drop),
      ...names.map((name) => `alter table ${name} disable trigger user`),
    ].join(';'),
  );
  for (const table of tables) {
    const count = await loadTable(
      client,
      table,
      join(staging, tableEntry(table.name)),
    );
    if (count !== manifest.tables[table.name]) {
      throw new OperatorError(
        `The backup is damaged: rows of ${table.name} are missing. Nothing was changed.`,
      );
    }
  }
  await client.query(
    [
      ...keys.map(({ add }) => add),
      ...names.map((name) => `alter table ${name} enable trigger user`),
    ].join(';'),
  );
  // Never backwards: an order number that was given out after the backup is not given out again.
  await client.query(
    `select setval(quote_ident(sequencename), greatest(saved.value::bigint, last_value))
     from jsonb_each_text($1::jsonb) saved join pg_sequences on schemaname = 'public' and sequencename = saved.key
     where saved.value is not null`,
    [JSON.stringify(manifest.sequences)],
  );
}
