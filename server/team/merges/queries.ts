import type { List } from '../../../domain/lists';
import { type Db, execute, rows } from '../../core/database';

/** Pairs of ids: the records that left the fleet, and the hull that each turned out to be. */
export type Merges = [recordIds: string[], hullIds: string[]];

const MERGED = 'unnest($1::text[], $2::text[]) AS merged (record_id, hull_id)';

/** Every column that holds a vessel's id. With `onePer`, a vessel has one row for each such value. */
export const VESSEL_COLUMNS: { table: string; column: string; onePer?: string }[] = [
  { table: 'notes', column: 'subject_id' },
  { table: 'documents', column: 'subject_id' },
  { table: 'contacts', column: 'subject_id' },
  { table: 'tasks', column: 'vessel_id' },
  { table: 'alert_rules', column: 'vessel_id' },
  { table: 'alert_events', column: 'vessel_id', onePer: 'rule_id, occasion' },
  { table: 'field_values', column: 'subject_id', onePer: 'field_id' },
  { table: 'vessel_performance', column: 'vessel_id', onePer: 'team_id' },
  { table: 'subject_revisions', column: 'subject_id', onePer: 'team_id' },
  { table: 'list_items', column: 'item_id', onePer: 'list_id' },
];

/** Merged records that team data still points at. */
export function findStranded(db: Db) {
  const used = VESSEL_COLUMNS.map(({ table, column }) => `SELECT ${column} FROM ${table}`);
  return rows<{ recordId: string; hullId: string }>(
    db,
    `SELECT 'v' || key AS "recordId", 'v' || merged_into AS "hullId" FROM vessels
     WHERE merged_into IS NOT NULL AND 'v' || key IN (${used.join(' UNION ALL ')})`,
  );
}

/** Points the records' rows at their hulls. Where both have one and only one may stay, the hull's does. */
export async function moveRows(db: Db, merges: Merges): Promise<void> {
  for (const { table, column, onePer } of VESSEL_COLUMNS) {
    const dropDoubles = `
      DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
        SELECT ctid FROM (
          SELECT t.ctid, row_number() OVER (PARTITION BY hull_id, ${onePer} ORDER BY is_record) AS place
          FROM ${table} t JOIN (
            SELECT record_id AS stored_id, hull_id, true AS is_record FROM ${MERGED}
            UNION SELECT hull_id, hull_id, false FROM ${MERGED}) ids ON ${column} = stored_id) ranked
        WHERE place > 1))`;
    if (onePer) await execute(db, dropDoubles, merges);
    await execute(
      db,
      `UPDATE ${table} SET ${column} = hull_id FROM ${MERGED} WHERE ${column} = record_id`,
      merges,
    );
  }
}

/** Makes devices fetch their saved copies of these vessels again. */
export const markRevised = (db: Db, hullIds: string[]) =>
  execute(db, 'UPDATE subject_revisions SET revision = revision + 1 WHERE subject_id = ANY($1)', [
    hullIds,
  ]);

export const recountListsHolding = (db: Db, hullIds: string[]) =>
  rows<Pick<List, 'id' | 'teamId'>>(
    db,
    `UPDATE lists SET item_count = (SELECT count(*) FROM list_items WHERE list_id = lists.id)
     WHERE id IN (SELECT list_id FROM list_items WHERE item_id = ANY($1))
     RETURNING id, team_id AS "teamId"`,
    [hullIds],
  );
