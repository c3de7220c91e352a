import { userInfo } from 'node:os';
import pg from 'pg';
import type { Log } from './log';

export type Pool = pg.Pool;
export type Transaction = pg.PoolClient;
/** The pool, or a client inside a transaction. */
export type Db = Pool | Transaction;

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows come back in the API's own forms: numbers, "2027-01-07" and ISO times.
pg.types.setTypeParser(INT8, Number);
pg.types.setTypeParser(NUMERIC, Number);
pg.types.setTypeParser(DATE, text => text);
pg.types.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
// As psql does, for an address that names no user.
pg.defaults.user ??= userInfo().username;

export function openPool(url: string, log: Log): Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: 20,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    options: '-c timezone=UTC -c jit=off',
  });
  const report = (err: Error) => log.warn({ err }, 'database connection lost');
  pool.on('error', report);
  pool.on('connect', client => client.on('error', report));
  return pool;
}

export async function rows<Row>(db: Db, sql: string, values?: unknown[]): Promise<Row[]> {
  return (await db.query<Row & pg.QueryResultRow>(sql, values)).rows;
}

export async function maybeRow<Row>(db: Db, sql: string, values?: unknown[]) {
  return (await rows<Row>(db, sql, values)).at(0);
}

/** For a statement that always returns a row. */
export async function row<Row>(db: Db, sql: string, values?: unknown[]): Promise<Row> {
  const found = await maybeRow<Row>(db, sql, values);
  if (found === undefined) throw new Error(`No row from: ${sql}`);
  return found;
}

/** Runs a statement and answers how many rows it changed. */
export async function execute(db: Db, sql: string, values?: unknown[]): Promise<number> {
  return (await db.query(sql, values)).rowCount ?? 0;
}

export async function inTransaction<Result>(
  pool: Pool,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
