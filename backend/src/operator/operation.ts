import type { Database } from '../database/database';
import type { Settings } from '../settings/settings';

export interface Installation {
  settings: Settings;
  database: Database;
}

/** Work on the database that an operator asks for. Resolves with what to print. */
export type Operation = (
  installation: Installation,
  ...values: string[]
) => Promise<string>;
