import type { CallArea, PortCall } from '../../../domain/ports/calls';
import { type Db, execute, rows } from '../../core/database';
import { PAGE_LIMIT } from '../../core/paging';
import type { Call, Stop } from './state';

export type Keyed<Row> = Row & { vesselKey: number };

export type StoredCall = Keyed<
  Omit<PortCall, 'vesselId' | 'imo' | 'portName' | 'terminalName' | 'timeZone'>
> & { terminal: string | null };

/** Two records that turned out to be one hull. */
export interface Handover {
  fromKey: number;
  toKey: number;
  /** Otherwise the hull's own state stands, and the other record's open call is dropped. */
  withOpenCall: boolean;
}

const CALL = `
  vessel_key AS "vesselKey", locode, terminal, area, visit_at AS "visitAt",
  arrived_at AS "arrivedAt", arrived_not_before AS "arrivedNotBefore",
  departed_at AS "departedAt", departed_not_before AS "departedNotBefore",
  first_seen AS "firstSeenInPort"`;

/** Calls from `callValues`, in the table's own column order. */
const GIVEN = `(
  SELECT vessel_key, to_timestamp(arrived / 1000) AS arrived_at,
    to_timestamp(departed / 1000) AS departed_at, to_timestamp(arrived_after / 1000),
    to_timestamp(departed_after / 1000), to_timestamp(visit / 1000),
    first_seen, area, locode, terminal
  FROM unnest($1::int[], $2::float8[], $3::float8[], $4::float8[], $5::float8[], $6::float8[],
    $7::boolean[], $8::text[], $9::text[], $10::text[])
    AS sent (vessel_key, arrived, departed, arrived_after, departed_after, visit,
      first_seen, area, locode, terminal)
) AS given`;

const callValues = (calls: Keyed<Call>[]) => [
  calls.map(call => call.vesselKey),
  calls.map(call => call.arrival.at),
  calls.map(call => call.departure?.at),
  calls.map(call => call.arrival.notBefore),
  calls.map(call => call.departure?.notBefore),
  calls.map(call => call.visitAt),
  calls.map(call => call.arrival.firstSeen),
  calls.map(call => call.area),
  calls.map(call => call.locode),
  calls.map(call => call.terminal),
];

/** A closed call is never opened again, and its departure only becomes more exact. */
const upsertCalls = (db: Db, calls: Keyed<Call>[], condition: string) =>
  execute(
    db,
    `INSERT INTO port_calls SELECT * FROM ${GIVEN} WHERE ${condition}
     ON CONFLICT (vessel_key, arrived_at) DO UPDATE
     SET area = excluded.area, terminal = excluded.terminal, departed_at = excluded.departed_at,
       departed_not_before = excluded.departed_not_before
     WHERE port_calls.departed_at IS NULL OR excluded.departed_at < port_calls.departed_at`,
    callValues(calls),
  );

export const storeCalls = (db: Db, calls: Keyed<Call>[]) => upsertCalls(db, calls, 'true');

export async function storePastCalls(db: Db, calls: Keyed<Call>[]): Promise<void> {
  const stored = 'SELECT FROM port_calls stored WHERE stored.vessel_key = given.vessel_key';
  // Known calls are closed first, so that they no longer overlap the ones that follow them.
  await upsertCalls(db, calls, `EXISTS (${stored} AND stored.arrived_at = given.arrived_at)`);
  await upsertCalls(
    db,
    calls,
    `NOT EXISTS (${stored}
       AND stored.arrived_at < coalesce(given.departed_at, 'infinity')
       AND given.arrived_at < coalesce(stored.departed_not_before, stored.departed_at, 'infinity'))`,
  );
}

export const insertStops = (db: Db, stops: Keyed<Stop>[]) =>
  execute(
    db,
    `INSERT INTO vessel_stops (vessel_key, at, lat, lon, area)
     SELECT "vesselKey", to_timestamp(at / 1000), lat, lon, area
     FROM json_to_recordset($1) AS given ("vesselKey" int, at float8, lat real, lon real, area text)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(stops)],
  );

export const forgetSince = (db: Db, vesselKey: number, since: number) =>
  execute(
    db,
    `WITH stops AS (DELETE FROM vessel_stops WHERE vessel_key = $1 AND at >= $2)
     DELETE FROM port_calls WHERE vessel_key = $1 AND arrived_at >= $2`,
    [vesselKey, new Date(since)],
  );

export const handOver = (db: Db, handovers: Handover[]) =>
  execute(
    db,
    `WITH given AS (
       SELECT * FROM json_to_recordset($1) AS given ("fromKey" int, "toKey" int, "withOpenCall" bool)
     ), calls AS (
       DELETE FROM port_calls USING given WHERE vessel_key = "fromKey" RETURNING *
     ), stops AS (
       DELETE FROM vessel_stops USING given WHERE vessel_key = "fromKey" RETURNING *
     ), moved_stops AS (
       INSERT INTO vessel_stops SELECT "toKey", at, lat, lon, area, stored_on FROM stops
       ON CONFLICT DO NOTHING
     )
     INSERT INTO port_calls
     SELECT "toKey", arrived_at, departed_at, arrived_not_before, departed_not_before, visit_at,
       first_seen, area, locode, terminal
     FROM calls WHERE departed_at IS NOT NULL OR "withOpenCall" ON CONFLICT DO NOTHING`,
    [JSON.stringify(handovers)],
  );

/** A page of a vessel's calls, newest first. */
export const listCalls = (db: Db, vesselKey: number, before?: string) =>
  rows<StoredCall>(
    db,
    `SELECT ${CALL} FROM port_calls WHERE vessel_key = $1 AND arrived_at < $2
     ORDER BY arrived_at DESC LIMIT ${PAGE_LIMIT}`,
    [vesselKey, before ?? 'infinity'],
  );

/** The calls of one visit, oldest first. */
export const listVisitCalls = (db: Db, vesselKey: number, visitAt: string) =>
  rows<StoredCall>(
    db,
    `SELECT ${CALL} FROM port_calls WHERE vessel_key = $1 AND visit_at = $2 ORDER BY arrived_at`,
    [vesselKey, visitAt],
  );

export const listOpenCalls = (db: Db, locode: string, area: CallArea) =>
  rows<StoredCall>(
    db,
    `SELECT ${CALL} FROM port_calls WHERE locode = $1 AND departed_at IS NULL AND area = $2`,
    [locode, area],
  );

/** Of each visit, the call that closed last, unless it may have closed long before `since`. */
export const listClosedCalls = (db: Db, locode: string, since: string) =>
  rows<StoredCall>(
    db,
    `SELECT DISTINCT ON (vessel_key, visit_at) ${CALL} FROM port_calls
     WHERE locode = $1 AND departed_at >= $2
       AND coalesce(departed_not_before, departed_at) >= $2::timestamptz - interval '7 days'
     ORDER BY vessel_key, visit_at, arrived_at DESC`,
    [locode, since],
  );
