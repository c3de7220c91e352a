import { isoTime } from '../../../domain/time';
import { type Db, row, rows, type Transaction } from '../../core/database';
import type { Report } from '../ais/reports';
import type { RegisterEntry } from '../vessels/particulars';
import { type Broadcast, broadcastOf, type TrackedVessel } from './trackedVessel';

export interface Head {
  revision: number;
  batchId: string | null;
  heardAt: string | null;
}

export interface VesselRow extends Pick<
  TrackedVessel,
  | 'key'
  | 'imo'
  | 'mmsi'
  | 'mergedInto'
  | 'register'
  | 'call'
  | 'voyage'
  | 'handover'
  | 'borrowedImo'
> {
  revision: number;
  broadcast: Broadcast | null;
}

const VESSEL = `key, imo, mmsi, merged_into AS "mergedInto", borrowed_imo AS "borrowedImo",
  revision, broadcast, handover, register, call, voyage`;

/** Writers of the fleet take turns. One that hangs is cut off, so that the others can go on. */
export const lockFleet = (tx: Transaction) =>
  tx.query(`SET LOCAL idle_in_transaction_session_timeout = '60s';
            SELECT pg_advisory_xact_lock(hashtext('fleet'))`);

/** Resolves once the transaction that holds the fleet's write lock, if any, has ended. */
export const waitForFleetWriter = (db: Db) =>
  db.query(`SELECT pg_advisory_xact_lock_shared(hashtext('fleet'))`);

export const selectHead = (db: Db) =>
  row<Head>(db, 'SELECT revision, batch_id AS "batchId", heard_at AS "heardAt" FROM fleet_head');

export async function nextRevision(tx: Transaction): Promise<number> {
  const sql = 'UPDATE fleet_head SET revision = revision + 1 RETURNING revision';
  return (await row<{ revision: number }>(tx, sql)).revision;
}

export const markBatch = (tx: Transaction, batchId: string, heardAt: number | null) =>
  tx.query('UPDATE fleet_head SET batch_id = $1, heard_at = coalesce($2, heard_at)', [
    batchId,
    heardAt && isoTime(heardAt),
  ]);

/** Starts the clock of silence for a feed that has never delivered anything. */
export const expectReports = (db: Db, now: number) =>
  db.query('UPDATE fleet_head SET heard_at = $1 WHERE heard_at IS NULL', [isoTime(now)]);

type VesselCursor = Pick<VesselRow, 'revision' | 'key'>;

export interface VesselPage {
  /** An array of `VesselRow`. One text parses much faster than a field at a time. */
  json: string;
  next: VesselCursor | undefined;
}

export async function selectVesselPage(
  db: Db,
  after: VesselCursor,
  limit: number,
): Promise<VesselPage> {
  const { json, rowCount, last } = await row<{ json: string; rowCount: number; last: string[] }>(
    db,
    `SELECT coalesce(json_agg(page ORDER BY revision, key)::text, '[]') AS json, count(*) AS "rowCount",
       max(ARRAY[revision, key]) AS last
     FROM (SELECT ${VESSEL} FROM vessels WHERE (revision, key) > ($1, $2)
           ORDER BY revision, key LIMIT $3) page`,
    [after.revision, after.key, limit],
  );
  const next = rowCount === limit ? { revision: Number(last[0]), key: Number(last[1]) } : undefined;
  return { json, next };
}

export const selectVessels = (db: Db, keys: number[]) =>
  rows<VesselRow>(db, `SELECT ${VESSEL} FROM vessels WHERE key = ANY($1)`, [keys]);

export async function upsertVessels(tx: Transaction, revision: number, vessels: TrackedVessel[]) {
  const given = vessels.map(vessel => {
    const { key, imo, mmsi, mergedInto, borrowedImo, handover, call, voyage } = vessel;
    const broadcast = broadcastOf(vessel);
    return { key, imo, mmsi, mergedInto, borrowedImo, broadcast, handover, call, voyage };
  });
  await tx.query(
    `INSERT INTO vessels
       (revision, key, imo, mmsi, merged_into, borrowed_imo, broadcast, handover, call, voyage)
     SELECT $1, * FROM json_to_recordset($2) AS given (
       key int, imo int, mmsi int, "mergedInto" int, "borrowedImo" int,
       broadcast json, handover json, call json, voyage json)
     ON CONFLICT (key) DO UPDATE SET
       revision = excluded.revision, imo = excluded.imo, mmsi = excluded.mmsi,
       merged_into = excluded.merged_into, borrowed_imo = excluded.borrowed_imo,
       broadcast = excluded.broadcast, handover = excluded.handover,
       call = excluded.call, voyage = excluded.voyage`,
    [revision, JSON.stringify(given)],
  );
}

/** Answers how many of the hulls are new. */
export async function upsertRegister(
  tx: Transaction,
  revision: number,
  entries: { imo: number; entry: RegisterEntry }[],
): Promise<number> {
  const { rowCount } = await tx.query(
    `WITH given AS (SELECT * FROM jsonb_to_recordset($2) AS given (imo int, entry jsonb)),
     known AS (
       UPDATE vessels SET revision = $1, register = coalesce(register, '{}') || entry
       FROM given WHERE vessels.imo = given.imo AND (register @> entry) IS NOT TRUE)
     INSERT INTO vessels (revision, imo, register)
     SELECT $1, imo, entry FROM given WHERE NOT EXISTS (SELECT FROM vessels WHERE imo = given.imo)`,
    [revision, JSON.stringify(entries)],
  );
  return rowCount ?? 0;
}

export async function reserveKeys(db: Db, count: number): Promise<number[]> {
  const sql = `SELECT array_agg(nextval('vessels_key_seq')::int) AS keys FROM generate_series(1, $1)`;
  return (await row<{ keys: number[] }>(db, sql, [count])).keys;
}

export const selectMovesAfter = (db: Db, revision: number, limit: number) =>
  rows<{ revision: number; records: Buffer }>(
    db,
    'SELECT revision, records FROM fleet_moves WHERE revision > $1 ORDER BY revision LIMIT $2',
    [revision, limit],
  );

export const insertMoves = (tx: Transaction, revision: number, records: Buffer) =>
  tx.query('INSERT INTO fleet_moves VALUES ($1, $2)', [revision, records]);

export const deleteMovesBefore = (tx: Transaction, revision: number) =>
  tx.query('DELETE FROM fleet_moves WHERE revision < $1', [revision]);

export async function postToInbox(db: Db, reports: Report[]): Promise<number> {
  const sql = 'INSERT INTO ais_inbox (size, reports) VALUES ($1, $2) RETURNING id';
  return (await row<{ id: number }>(db, sql, [reports.length, JSON.stringify(reports)])).id;
}

export const selectInbox = (db: Db) =>
  rows<{ id: number; size: number }>(db, 'SELECT id, size FROM ais_inbox');

/** Removes and returns the oldest parcels, up to about `limit` reports. */
export async function takeFromInbox(tx: Transaction, limit: number): Promise<Report[]> {
  const parcels = await rows<{ reports: string }>(
    tx,
    `WITH taken AS (
       DELETE FROM ais_inbox
       USING (SELECT id, sum(size) OVER (ORDER BY id) - size AS before FROM ais_inbox) queue
       WHERE queue.id = ais_inbox.id AND before < $1
       RETURNING queue.id, reports)
     SELECT reports FROM taken ORDER BY id`,
    [limit],
  );
  return parcels.flatMap((parcel): Report[] => JSON.parse(parcel.reports));
}
