import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { create } from 'tar';
import { inTransaction } from '../database/sql-pool';
import { errorMessage, OperatorError } from '../errors/operator-error';
import type { Installation } from '../operator/operation';
import { photosFolder } from '../uploads/photo-files';
import {
  describeBackup,
  inStagingFolder,
  MANIFEST,
  tableEntry,
  type Manifest,
} from './archive';
import { dumpDatabase } from './dump-tables';

/** The file gets its name only once it is whole and on disk. It holds secrets, so only its owner can read it. */
async function writeArchive(
  staging: string,
  manifest: Manifest,
  file: string,
): Promise<void> {
  await writeFile(join(staging, MANIFEST), JSON.stringify(manifest, null, 2));
  const entries = [
    MANIFEST,
    ...Object.keys(manifest.tables).map(tableEntry),
    ...manifest.photos.map((name) => `photos/${name}`),
  ];
  const draft = `${file}.partial`;
  await mkdir(dirname(file), { recursive: true });
  try {
    await pipeline(
      create(
        { cwd: staging, gzip: true, portable: true, strict: true },
        entries,
      ),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

export async function backUp(
  { database, settings }: Installation,
  file: string,
): Promise<string> {
  if (existsSync(file))
    throw new OperatorError(`${file} exists already: choose a new file name.`);
  const photos = photosFolder(settings.dataDir);
  return inStagingFolder(settings.dataDir, async (staging) => {
    const dumped = await database.withConnection((client) =>
      inTransaction(client, () => dumpDatabase(client, staging)),
    );
    if (!dumped.tables.profiles) {
      throw new OperatorError(
        'That database has never been used: check DATA_DIR and DATABASE_URL.',
      );
    }
    const manifest = {
      ...dumped,
      photos: dumped.photos.filter((name) => existsSync(join(photos, name))),
    };
    await symlink(photos, join(staging, 'photos'));
    await writeArchive(staging, manifest, file).catch((error: unknown) => {
      throw new OperatorError(
        `The backup could not be written to ${file} (${errorMessage(error)}).`,
      );
    });
    const missing = dumped.photos.length - manifest.photos.length;
    const warning =
      missing > 0
        ? `\nPhotos left out because they are not in ${photos}: ${missing}. Check DATA_DIR.`
        : '';
    return `Backed up to ${file} (${describeBackup(manifest)}).${warning}`;
  });
}
