import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Pool } from './database';
import { OperatorError } from './errors';
import { jobLogger } from './jobs';
import type { Log } from './log';

/** Brings the schema up to date. Processes that start together wait for one another. */
export async function migrate(pool: Pool, log: Log): Promise<void> {
  const dbClient = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    throw new OperatorError(`Cannot reach PostgreSQL (${cause}). Check DATABASE_URL.`);
  });
  try {
    await runner({
      dbClient,
      dir: 'server/core/migrations',
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: message => log.debug(message),
    });
  } finally {
    dbClient.release();
  }
  await runMigrations({ pgPool: pool, logger: jobLogger(log) });
}
