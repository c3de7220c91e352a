import { type Db, rows } from '../../../core/database';

/** What a rule remembers of a vessel between reports. Each trigger gives it its own meaning. */
export interface Mark {
  at: number;
  locode?: string;
}

export interface MarkChange {
  ruleId: string;
  revision: number;
  vesselKey: number;
  mark: Mark | null;
}

export const listMarks = (db: Db) =>
  rows<MarkChange & { mark: Mark }>(
    db,
    `SELECT rule_id AS "ruleId", revision, vessel_key AS "vesselKey", mark FROM alert_marks`,
  );

/** Passes over a rule that is being deleted, so it neither fails nor waits. */
export const storeMarks = (db: Db, changes: MarkChange[]) =>
  db.query(
    `WITH change AS (
       SELECT * FROM json_to_recordset($1)
         AS given ("ruleId" uuid, "vesselKey" integer, revision integer, mark jsonb)),
     cleared AS (
       DELETE FROM alert_marks USING change
       WHERE (rule_id, vessel_key) = ("ruleId", "vesselKey") AND change.mark IS NULL)
     INSERT INTO alert_marks (rule_id, vessel_key, revision, mark)
     SELECT change.* FROM change JOIN alert_rules ON id = "ruleId" WHERE mark IS NOT NULL
     FOR KEY SHARE OF alert_rules SKIP LOCKED
     ON CONFLICT (rule_id, vessel_key)
       DO UPDATE SET revision = excluded.revision, mark = excluded.mark`,
    [JSON.stringify(changes)],
  );

export const membersOfLists = (db: Db, listIds: string[]) =>
  rows<{ listId: string; vesselIds: string[] }>(
    db,
    `SELECT id AS "listId",
       to_json(ARRAY(SELECT item_id FROM list_items WHERE list_id = lists.id)) AS "vesselIds"
     FROM lists WHERE id = ANY($1)`,
    [listIds],
  );
