import { type Db, rows } from '../../core/database';

const RECENT_CALLS = 30;

/** The ports of each vessel's latest calls, newest first. */
export const recentPorts = (db: Db, vesselKeys: number[]) =>
  rows<{ key: number; locodes: string[] }>(
    db,
    `SELECT key, to_json(ARRAY(
       SELECT locode FROM port_calls WHERE vessel_key = key
       ORDER BY arrived_at DESC LIMIT ${RECENT_CALLS})) AS locodes
     FROM unnest($1::integer[]) AS key`,
    [vesselKeys],
  );
