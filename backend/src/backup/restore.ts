import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { escapeIdentifier, type ClientBase } from 'pg';
import { extract, list } from 'tar';
import { EVERYTHING } from '../database/change-feed';
import { inTransaction } from '../database/sql-pool';
import { errorMessage, OperatorError } from '../errors/operator-error';
import type { Installation } from '../operator/operation';
import { photosFolder } from '../uploads/photo-files';
import {
  ARCHIVE_ENTRY,
  BACKUP_FORMAT,
  describeBackup,
  inStagingFolder,
  MANIFEST,
  tableEntry,
  type Manifest,
} from './archive';
import { appliedMigrations, listTables } from './catalog';
import { loadTables } from './load-tables';
import { upgradeBackup } from './upgrade';

async function unpack(file: string, staging: string): Promise<Manifest> {
  let manifest: Manifest;
  try {
    // Read through once first: an extraction that fails midway goes on writing files for a while.
    await list({ file, strict: true });
    await extract({
      file,
      cwd: staging,
      strict: true,
      filter: (path, entry) =>
        ARCHIVE_ENTRY.test(path) && 'type' in entry && entry.type === 'File',
    });
    manifest = JSON.parse(
      await readFile(join(staging, MANIFEST), 'utf8'),
    ) as Manifest;
  } catch (error) {
    throw new OperatorError(
      `${file} cannot be read as a backup (${errorMessage(error)}).`,
    );
  }
  if (manifest.format !== BACKUP_FORMAT) {
    throw new OperatorError(
      `That backup has format ${manifest.format}, and this version reads format ${BACKUP_FORMAT}.`,
    );
  }
  const entries = [
    ...Object.keys(manifest.tables).map(tableEntry),
    ...manifest.photos.map((name) => `photos/${name}`),
  ];
  const missing = entries.find(
    (entry) => !ARCHIVE_ENTRY.test(entry) || !existsSync(join(staging, entry)),
  );
  if (missing)
    throw new OperatorError(
      `The backup is damaged: ${missing} is missing. Nothing was changed.`,
    );
  return manifest;
}

/** A first start leaves one admin behind, which is nothing to lose. */
async function assertUnused(client: ClientBase): Promise<void> {
  const { rowCount } = await client.query(
    'select from profiles offset 1 limit 1',
  );
  if (rowCount === 0) return;
  throw new OperatorError(
    'This installation is in use: back it up, then replace its data with restore-over.',
  );
}

async function placePhotos(
  { photos }: Manifest,
  staging: string,
  folder: string,
): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const name of photos) {
    await writeFile(
      join(folder, name),
      await readFile(join(staging, 'photos', name)),
      { flush: true },
    );
  }
}

/** All or nothing. Servers that are running carry on with the restored data. */
export function restore(
  { database, settings }: Installation,
  file: string,
  { replace }: { replace: boolean },
): Promise<string> {
  return inStagingFolder(settings.dataDir, async (staging) => {
    const manifest = await upgradeBackup(
      await unpack(file, staging),
      staging,
      await database.withConnection(appliedMigrations),
    );
    await database.withConnection(async (client) => {
      const tables = await listTables(client);
      await inTransaction(client, async () => {
        await lockAll(
          client,
          tables.map(({ name }) => escapeIdentifier(name)),
        );
        if (!replace) await assertUnused(client);
        await loadTables(client, tables, manifest, staging);
        // Devices keep the highest version of each order that they have seen. Signing out empties them.
        if (replace) await client.query('truncate sign_ins cascade');
        await placePhotos(manifest, staging, photosFolder(settings.dataDir));
        await client.query('select notify_change($1, gen_random_uuid())', [
          EVERYTHING,
        ]);
      });
      await client.query('analyze');
    });
    return `Restored the backup of ${manifest.created_at} (${describeBackup(manifest)}).`;
  });
}

/**
 * Waiting for one table while holding another could deadlock with a running server. So this takes
 * them all at once or lets them all go, and tries again.
 */
async function lockAll(client: ClientBase, tables: string[]): Promise<void> {
  await client.query(
    "set local lock_timeout = '200ms'; savepoint before_locking",
  );
  for (let triesLeft = 100; ; triesLeft--) {
    try {
      await client.query(
        `lock table ${tables.join()}; set local lock_timeout = 0`,
      );
      return;
    } catch (error) {
      if (triesLeft === 0)
        throw new OperatorError(
          `The database is too busy to restore into (${errorMessage(error)}).`,
        );
      await client.query('rollback to before_locking');
    }
  }
}
