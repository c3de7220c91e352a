import { type Db, rows } from '../../core/database';

export interface PastWait {
  vesselKey: number;
  hours: number;
  endedAt: string;
}

/**
 * For each visit, the time at anchor before the first berth. Left out are waits whose start or end
 * was not seen, and stops too short to be a wait, as for a pilot.
 */
export const listWaits = (db: Db, locode: string, since: string) =>
  rows<PastWait>(
    db,
    `SELECT vessel_key AS "vesselKey", max(departed_at) AS "endedAt",
       extract(epoch FROM sum(departed_at - arrived_at)) / 3600 AS hours
     FROM port_calls anchored
     WHERE locode = $1 AND departed_at >= $2 AND area = 'anchorage' AND arrived_at < (
       SELECT min(arrived_at) FROM port_calls berthed
       WHERE berthed.vessel_key = anchored.vessel_key AND berthed.arrived_at >= anchored.visit_at
         AND berthed.visit_at = anchored.visit_at AND berthed.area = 'berth')
     GROUP BY vessel_key, visit_at
     HAVING sum(departed_at - arrived_at) >= interval '30 minutes' AND NOT bool_or(first_seen)
       AND sum(arrived_at - coalesce(arrived_not_before, arrived_at)
         + (departed_at - coalesce(departed_not_before, departed_at))) <= interval '6 hours'`,
    [locode, since],
  );
