import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { escapeIdentifier, type ClientBase } from 'pg';
import { photoName } from '../uploads/photo-files';
import { BACKUP_FORMAT, tableEntry, type Manifest } from './archive';
import { appliedMigrations, listTables, sequenceValues } from './catalog';

const ROWS_AT_ONCE = 2_000;

/** PostgreSQL writes and later reads each row's JSON, so no value passes through a JavaScript type. */
async function dumpTable(
  client: ClientBase,
  table: string,
  file: string,
): Promise<number> {
  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    for (;;) {
      const { rows } = await client.query<{ line: string }>(
        `fetch ${ROWS_AT_ONCE} from dump`,
      );
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
  }
  await client.query(
    `declare dump cursor for select to_jsonb(whole)::text as line from ${escapeIdentifier(table)} whole`,
  );
  await writeFile(file, lines());
  await client.query('close dump');
  return count;
}

/** Every table as of one instant. */
export async function dumpDatabase(
  client: ClientBase,
  staging: string,
): Promise<Manifest> {
  // Without row security off, a login that row rules bind would silently leave rows out.
  await client.query(
    'set transaction isolation level repeatable read read only; set local row_security = off',
  );
  const tables: Manifest['tables'] = {};
  for (const { name } of await listTables(client)) {
    tables[name] = await dumpTable(
      client,
      name,
      join(staging, tableEntry(name)),
    );
  }
  const uploads = await client.query<{ id: string }>('select id from uploads');
  return {
    format: BACKUP_FORMAT,
    created_at: new Date().toISOString(),
    migrations: await appliedMigrations(client),
    tables,
    sequences: await sequenceValues(client),
    photos: uploads.rows.map(({ id }) => photoName(id)),
  };
}
