import { createHash, randomUUID } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { embeddedFolder } from '#server/database/embedded/embedded-database';
import { MIGRATIONS_DIR } from '#server/database/migrate';
import { openDatabase } from '#server/database/open-database';
import { Settings } from '#server/settings/settings';

const SERVER_URL = process.env.TEST_DATABASE_URL;
const CACHE = join(__dirname, '../../.cache');

export const onPostgres = Boolean(SERVER_URL);

export interface TestStorage {
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

export function scratchFolder() {
  return mkdtempSync(join(tmpdir(), 'fdm-test-'));
}

export function removeFolder(folder: string) {
  rmSync(folder, { recursive: true, force: true });
}

/** Runs a statement on the PostgreSQL server itself, outside any test's database. */
export async function onServer(statement: string) {
  const client = new Client(SERVER_URL);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creating and migrating takes seconds, so it is done once for each state of the migrations. */
async function migratedFolder() {
  const hash = createHash('sha256').update(
    require('../../../package.json').dependencies['@electric-sql/pglite'],
  );
  for (const name of readdirSync(MIGRATIONS_DIR)) {
    hash.update(name).update(readFileSync(join(MIGRATIONS_DIR, name)));
  }
  const template = join(CACHE, `pglite-${hash.digest('hex').slice(0, 16)}`);
  if (!existsSync(template)) {
    mkdirSync(CACHE, { recursive: true });
    const draft = mkdtempSync(join(CACHE, 'draft-'));
    await (await openDatabase(new Settings({ DATA_DIR: draft }))).close();
    // Another worker may have finished first.
    if (!existsSync(template)) renameSync(embeddedFolder(draft), template);
    removeFolder(draft);
  }
  return template;
}

export async function embeddedStorage(): Promise<TestStorage> {
  const DATA_DIR = scratchFolder();
  cpSync(await migratedFolder(), embeddedFolder(DATA_DIR), { recursive: true });
  return { env: { DATA_DIR }, remove: async () => removeFolder(DATA_DIR) };
}

async function postgresStorage(serverUrl: string): Promise<TestStorage> {
  const DATA_DIR = scratchFolder();
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      removeFolder(DATA_DIR);
      await onServer(`drop database ${name} with (force)`);
    },
  };
}

/** An empty database and data folder: on PostgreSQL with TEST_DATABASE_URL, otherwise embedded. */
export function freshStorage() {
  return SERVER_URL ? postgresStorage(SERVER_URL) : embeddedStorage();
}
