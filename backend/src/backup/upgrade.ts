import { EmbeddedDatabase } from '../database/embedded/embedded-database';
import { migrate } from '../database/migrate';
import { inTransaction } from '../database/sql-pool';
import { OperatorError } from '../errors/operator-error';
import type { Manifest } from './archive';
import { listTables } from './catalog';
import { dumpDatabase } from './dump-tables';
import { loadTables } from './load-tables';

/**
 * Rewrites an unpacked backup as this version would have written it. An older one is loaded into a
 * scratch database of its own age and migrated there, so that only migrations know how tables changed.
 */
export async function upgradeBackup(
  manifest: Manifest,
  staging: string,
  ours: string[],
): Promise<Manifest> {
  if (manifest.migrations.some((name, index) => name !== ours[index])) {
    throw new OperatorError(
      'That backup was made by a newer version of the server: upgrade, then restore it.',
    );
  }
  if (manifest.migrations.length === ours.length) return manifest;

  const scratch = await EmbeddedDatabase.open(staging);
  try {
    await migrate(scratch, manifest.migrations.length);
    await scratch.withConnection((client) =>
      inTransaction(client, async () =>
        loadTables(client, await listTables(client), manifest, staging),
      ),
    );
    await migrate(scratch);
    const upgraded = await scratch.withConnection((client) =>
      inTransaction(client, () => dumpDatabase(client, staging)),
    );
    return {
      ...upgraded,
      created_at: manifest.created_at,
      photos: manifest.photos,
    };
  } finally {
    await scratch.close();
  }
}
