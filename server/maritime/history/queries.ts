import { type Db, execute, row, rows, type Transaction } from '../../core/database';
import { type BucketedRecords, BUCKETS } from './records';

/** Packed positions of one vessel within one UTC day. */
export interface PackedDay {
  key: number;
  day: number;
  points: Buffer;
}

const PACKED = 'vessel_key AS key, day, points';
export const DAYS_PER_PARTITION = 7;

/**
 * Concatenates buffers into one binary parameter, with the 1-based offset and length of each.
 * pg would encode a `bytea[]` parameter as hex text.
 */
function concatBuffers(buffers: Buffer[]): [bytes: Buffer, offsets: number[], lengths: number[]] {
  const offsets: number[] = [];
  let offset = 1;
  for (const buffer of buffers) {
    offsets.push(offset);
    offset += buffer.length;
  }
  return [Buffer.concat(buffers), offsets, buffers.map(buffer => buffer.length)];
}

const SELECT_INPUT_DAYS = `SELECT vessel_key, day, substr($3::bytea, start, size) AS points
  FROM unnest($1::int[], $2::int[], $4::int[], $5::int[]) slice (vessel_key, day, start, size)`;

async function executeWithDays(tx: Transaction, sql: string, days: PackedDay[]): Promise<void> {
  if (days.length === 0) return;
  const points = concatBuffers(days.map(packed => packed.points));
  await tx.query(sql, [days.map(({ key }) => key), days.map(({ day }) => day), ...points]);
}

export async function appendToJournal(tx: Transaction, positions: BucketedRecords): Promise<void> {
  const buckets = positions.buckets();
  await tx.query(
    `INSERT INTO track_journal (bucket, records)
     SELECT bucket, substr($2::bytea, start, size)
     FROM unnest($1::int[], $3::int[], $4::int[]) slice (bucket, start, size)`,
    [buckets.map(({ bucket }) => bucket), ...concatBuffers(buckets.map(({ records }) => records))],
  );
}

/** Removes and returns the records of the first bucket that has any, from `bucket` round. */
export const takeJournalBucket = (tx: Transaction, bucket: number) =>
  row<{ bucket: number | null; records: Buffer | null }>(
    tx,
    `WITH taken AS (
       DELETE FROM track_journal
       WHERE bucket = coalesce(
         (SELECT min(bucket) FROM track_journal WHERE bucket >= $1),
         (SELECT min(bucket) FROM track_journal))
       RETURNING *)
     SELECT min(bucket) AS bucket, string_agg(records, '' ORDER BY id) AS records FROM taken`,
    [bucket],
  );

export const insertPieces = (tx: Transaction, pieces: PackedDay[]) =>
  executeWithDays(tx, `INSERT INTO track_pieces ${SELECT_INPUT_DAYS}`, pieces);

/** Removes and returns the pieces before a day, of a few vessels that come after `afterKey`. */
export const takePieces = (tx: Transaction, afterKey: number, beforeDay: number, about: number) =>
  rows<PackedDay>(
    tx,
    `DELETE FROM track_pieces
     WHERE day < $2 AND vessel_key > $1 AND vessel_key <= (
       SELECT max(vessel_key) FROM (
         SELECT vessel_key FROM track_pieces
         WHERE day < $2 AND vessel_key > $1 ORDER BY vessel_key LIMIT $3) first)
     RETURNING ${PACKED}`,
    [afterKey, beforeDay, about],
  );

export const takeVesselPieces = (tx: Transaction, key: number) =>
  rows<PackedDay>(tx, `DELETE FROM track_pieces WHERE vessel_key = $1 RETURNING ${PACKED}`, [key]);

/** Reads stored days in order to rewrite them. Writers of whole days take turns. */
export async function lockDays(tx: Transaction, days: Omit<PackedDay, 'points'>[]) {
  await tx.query(`SELECT pg_advisory_xact_lock(hashtext('track days'))`);
  return rows<PackedDay>(
    tx,
    `SELECT ${PACKED} FROM track_days
     JOIN unnest($1::int[], $2::int[]) wanted (vessel_key, day) USING (vessel_key, day)`,
    [days.map(({ key }) => key), days.map(({ day }) => day)],
  );
}

export const insertDays = (tx: Transaction, days: PackedDay[]) =>
  executeWithDays(tx, `INSERT INTO track_days ${SELECT_INPUT_DAYS}`, days);

export const updateDays = (tx: Transaction, days: PackedDay[]) =>
  executeWithDays(
    tx,
    `UPDATE track_days stored SET points = input.points FROM (${SELECT_INPUT_DAYS}) input
     WHERE (stored.vessel_key, stored.day) = (input.vessel_key, input.day)`,
    days,
  );

export async function ensurePartitions(db: Db, days: number[]): Promise<void> {
  const existing = await partitionWeeks(db);
  for (const week of new Set(days.map(day => Math.floor(day / DAYS_PER_PARTITION)))) {
    if (!existing.includes(week)) await db.query('SELECT ensure_track_week($1)', [week]);
  }
}

export async function partitionWeeks(db: Db): Promise<number[]> {
  const found = await rows<{ week: number }>(
    db,
    `SELECT substring(inhrelid::regclass::text FROM '\\d+$')::int AS week
     FROM pg_inherits WHERE inhparent = 'track_days'::regclass`,
  );
  return found.map(({ week }) => week);
}

/** Gives up rather than keep readers waiting behind its lock. */
export const dropPartition = (db: Db, week: number) =>
  db.query(`SET LOCAL lock_timeout = '2s'; DROP TABLE IF EXISTS track_week_${week}`);

export const deleteDaysBefore = (db: Db, day: number, limit: number) =>
  execute(
    db,
    `DELETE FROM track_days WHERE day < $1 AND (vessel_key, day) IN (
       SELECT vessel_key, day FROM track_days WHERE day < $1 LIMIT $2)`,
    [day, limit],
  );

/** One statement, so that positions on their way from one table to the next are seen once. */
export const selectHistory = (db: Db, key: number, fromDay: number, toDay: number) =>
  rows<{ key: number; packed: boolean; bytes: Buffer }>(
    db,
    `SELECT key, found.* FROM vessels, LATERAL (
       SELECT true AS packed, points AS bytes FROM track_days
       WHERE vessel_key = key AND day BETWEEN $2 AND $3
       UNION ALL
       SELECT true, points FROM track_pieces WHERE vessel_key = key AND day BETWEEN $2 AND $3
       UNION ALL
       SELECT false, coalesce(string_agg(records, '' ORDER BY id), '') FROM track_journal
       WHERE bucket = key % ${BUCKETS}) found
     WHERE key = $1 OR merged_into = $1`,
    [key, fromDay, toDay],
  );
