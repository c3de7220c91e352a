import { resolve } from 'node:path';
import { openPool, type Pool } from '../core/database';
import { createLog, type Log } from '../core/log';
import { migrate } from '../core/migrate';
import { loadEnvironment, readStorageSettings, type StorageSettings } from '../core/settings';

export interface Command {
  usage: string;
  run(args: string[]): Promise<void>;
}

/** npm runs scripts in the project's root, and names the caller's folder in INIT_CWD. */
export const fromCallersFolder = (path: string): string =>
  resolve(process.env.INIT_CWD ?? '', path);

/** Runs a command's work on the migrated database. */
export async function withDatabase(
  work: (storage: { db: Pool; log: Log; settings: StorageSettings }) => Promise<void>,
): Promise<void> {
  const settings = readStorageSettings({ LOG_LEVEL: 'warn', ...loadEnvironment() });
  const log = createLog(settings);
  const db = openPool(settings.DATABASE_URL, log);
  try {
    await migrate(db, log);
    await work({ db, log, settings });
  } finally {
    await db.end();
  }
}
