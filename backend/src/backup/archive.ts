import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';

/**
 * A backup is a .tar.gz of `manifest.json`, `tables/<name>.jsonl` with a row on each line, and
 * `photos/<id>.jpg`. The number rises when that layout changes.
 */
export const BACKUP_FORMAT = 1;
export const MANIFEST = 'manifest.json';
export const ARCHIVE_ENTRY =
  /^(manifest\.json|tables\/\w+\.jsonl|photos\/[\da-f-]+\.jpg)$/;

export interface Manifest {
  format: number;
  created_at: string;
  /** The migrations that had been applied, which fix the shape of the tables. */
  migrations: string[];
  /** The number of rows in each table. */
  tables: Record<string, number>;
  /** The last value of each sequence, or null for one never used. */
  sequences: Record<string, string | null>;
  photos: string[];
}

export function tableEntry(table: string): string {
  return `tables/${table}.jsonl`;
}

export function describeBackup({ tables, photos }: Manifest): string {
  const rows = Object.values(tables).reduce((sum, count) => sum + count, 0);
  return `rows: ${rows}, photos: ${photos.length}`;
}

/** In the data folder, because the system's temporary folder may be small or shared. */
export async function inStagingFolder<Result>(
  dataDir: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(dataDir, 'staging-'));
  try {
    await mkdir(join(folder, 'tables'));
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
