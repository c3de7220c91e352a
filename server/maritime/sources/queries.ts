import { type Db, execute, maybeRow } from '../../core/database';
import type { DailySource } from './dailySources';

interface Reading {
  triedAt: string | null;
  succeededAt: string | null;
  failure: string | null;
}

const NEVER_READ: Reading = { triedAt: null, succeededAt: null, failure: null };

/** A source whose addresses have changed counts as never read. */
export const lastReading = async (db: Db, { kind, digest }: DailySource) =>
  (await maybeRow<Reading>(
    db,
    `SELECT tried_at AS "triedAt", succeeded_at AS "succeededAt", failure
     FROM source_readings WHERE kind = $1 AND address_digest = $2`,
    [kind, digest],
  )) ?? NEVER_READ;

export const saveReading = (db: Db, { kind, digest }: DailySource, reading: Reading) =>
  execute(
    db,
    `INSERT INTO source_readings (kind, address_digest, tried_at, succeeded_at, failure)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (kind) DO UPDATE
       SET address_digest = $2, tried_at = $3, succeeded_at = $4, failure = $5`,
    [kind, digest, reading.triedAt, reading.succeededAt, reading.failure],
  );
