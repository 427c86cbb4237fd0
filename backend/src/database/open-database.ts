import { access, constants, mkdir } from 'node:fs/promises';
import { errorCode, OperatorError } from '../errors/operator-error';
import type { Settings } from '../settings/settings';
import type { Database } from './database';
import { EmbeddedDatabase } from './embedded/embedded-database';
import { migrate } from './migrate';
import { PostgresDatabase } from './postgres-database';

async function makeDataDir(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `The data folder ${dataDir} cannot be written (${errorCode(error)}): set DATA_DIR to one that can.`,
    );
  }
}

/** Opens the database that the settings name, migrated and ready. */
export async function openDatabase(settings: Settings): Promise<Database> {
  await makeDataDir(settings.dataDir);
  const database = settings.databaseUrl
    ? await PostgresDatabase.open(
        settings.databaseUrl,
        settings.databasePoolSize,
      )
    : await EmbeddedDatabase.open(settings.dataDir);
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
