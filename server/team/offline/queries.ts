import { MAX_OFFLINE_SUBJECTS } from '../../../domain/offline';
import type { RecordSubject } from '../../../domain/records';
import { type Db, execute, rows } from '../../core/database';
import type { Member } from '../../core/http/access';

export const countChange = (db: Db, teamId: string, subjectIds: string[]) =>
  execute(
    db,
    `INSERT INTO subject_revisions AS known (team_id, subject_id)
     SELECT DISTINCT $1::uuid, unnest($2::text[]) ORDER BY 2
     ON CONFLICT (team_id, subject_id) DO UPDATE SET revision = known.revision + 1`,
    [teamId, subjectIds],
  );

export const listRevisions = (db: Db, teamId: string, subjectIds: string[]) =>
  rows<{ subjectId: string; revision: number }>(
    db,
    `SELECT subject_id AS "subjectId", revision FROM subject_revisions
     WHERE team_id = $1 AND subject_id = ANY($2)`,
    [teamId, subjectIds],
  );

/** The vessels and ports of a member's open tasks. */
export const listAssigned = (db: Db, { teamId, userId }: Member) =>
  rows<RecordSubject>(
    db,
    `SELECT "subjectType", "subjectId"
     FROM tasks, LATERAL (VALUES ('vessel', vessel_id), ('port', locode)) s ("subjectType", "subjectId")
     WHERE team_id = $1 AND assignee_id = $2 AND completed_at IS NULL AND "subjectId" IS NOT NULL
     GROUP BY 1, 2 ORDER BY min(coalesce(due_at, planned_at)), 1 DESC LIMIT ${MAX_OFFLINE_SUBJECTS}`,
    [teamId, userId],
  );

/** Short lists come first: they hold the ships in hand, where a long one holds a market. */
export const listListed = (db: Db, teamId: string) =>
  rows<RecordSubject>(
    db,
    `SELECT type AS "subjectType", item_id AS "subjectId"
     FROM lists, LATERAL (
       SELECT item_id, position FROM list_items WHERE list_id = lists.id
       ORDER BY position DESC LIMIT ${MAX_OFFLINE_SUBJECTS}) latest
     WHERE team_id = $1 AND deleted_at IS NULL
     GROUP BY 1, 2 ORDER BY min(item_count), max(position) DESC LIMIT ${MAX_OFFLINE_SUBJECTS}`,
    [teamId],
  );
