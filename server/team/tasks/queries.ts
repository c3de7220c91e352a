import type { Task, TaskStatus } from '../../../domain/tasks';
import { isoTime } from '../../../domain/time';
import { type Db, execute, maybeRow, row, rows } from '../../core/database';
import type { Member } from '../../core/http/access';
import { PAGE_LIMIT } from '../../core/paging';
import { personName } from '../accounts/queries';

export interface StoredPlan extends Pick<Task, 'subjectType' | 'title' | 'assigneeId' | 'dueAt'> {
  vesselId: string | null;
  locode: string | null;
}

export interface TaskRow extends StoredPlan, Omit<Task, 'subjectName' | 'arrival' | 'dueBasis'> {
  plannedAt: string;
}

const nameOf = (column: string) =>
  `(SELECT ${personName('u')} FROM users u WHERE u.id = ${column})`;

const TEAM_TASKS = `
  SELECT id, team_id AS "teamId", subject_type AS "subjectType", vessel_id AS "vesselId", locode,
    CASE subject_type WHEN 'vessel' THEN vessel_id ELSE locode END AS "subjectId", title,
    due_at AS "dueAt", planned_at AS "plannedAt", created_by AS "createdBy",
    assignee_id AS "assigneeId", ${nameOf('assignee_id')} AS "assigneeName",
    completed_at AS "completedAt", completed_by AS "completedBy",
    ${nameOf('completed_by')} AS "completedByName"
  FROM tasks WHERE team_id = $1`;

export const findTask = (db: Db, teamId: string, id: string) =>
  maybeRow<TaskRow>(db, `${TEAM_TASKS} AND id = $2`, [teamId, id]);

export interface TaskFilter {
  /** A task that waits for an arrival belongs to the vessel and to the port. */
  subjectId?: string;
  assigneeId?: string;
  status?: TaskStatus;
}

const FILTERED = `${TEAM_TASKS} AND ($2::text IS NULL OR $2 IN (vessel_id, locode))
  AND ($3::uuid IS NULL OR assignee_id = $3)
  AND ($4::text IS NULL OR ($4 = 'open') = (completed_at IS NULL))`;

export const listTasks = (db: Db, teamId: string, filter: TaskFilter) =>
  rows<TaskRow>(db, `${FILTERED} ORDER BY planned_at, id`, [
    teamId,
    filter.subjectId,
    filter.assigneeId,
    filter.status,
  ]);

export const listLatestDone = (db: Db, teamId: string, filter: TaskFilter, offset: number) =>
  rows<TaskRow>(
    db,
    `${FILTERED} ORDER BY completed_at DESC, id DESC OFFSET $5 LIMIT ${PAGE_LIMIT}`,
    [teamId, filter.subjectId, filter.assigneeId, 'done', offset],
  );

export interface AwaitedArrival {
  id: string;
  vesselKey: number;
  locode: string;
  plannedAt: string;
}

/** For each, the first visit to that port that had not ended when the task was planned. */
export const findArrivals = (db: Db, awaited: AwaitedArrival[]) =>
  rows<{ id: string; visitAt: string }>(
    db,
    `SELECT task.id, min(call.visit_at) AS "visitAt"
     FROM json_to_recordset($1) AS task (id text, "vesselKey" int, locode text, "plannedAt" timestamptz)
     JOIN port_calls call ON call.vessel_key = task."vesselKey" AND call.locode = task.locode
       AND coalesce(call.departed_at, 'infinity') > task."plannedAt"
     GROUP BY task.id`,
    [JSON.stringify(awaited)],
  );

const planValues = (plan: StoredPlan, now: number) => [
  ...[plan.subjectType, plan.vesselId, plan.locode, plan.dueAt, plan.title, plan.assigneeId],
  isoTime(now),
];

export const insertTask = (db: Db, { teamId, userId }: Member, plan: StoredPlan, now: number) =>
  row<{ id: string }>(
    db,
    `INSERT INTO tasks
       (subject_type, vessel_id, locode, due_at, title, assignee_id, planned_at, team_id, created_by)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id`,
    [...planValues(plan, now), teamId, userId],
  );

export const updateTask = (db: Db, id: string, plan: StoredPlan, now: number) =>
  execute(
    db,
    `UPDATE tasks SET subject_type = $1, vessel_id = $2, locode = $3, due_at = $4, title = $5,
       assignee_id = $6,
       planned_at = CASE WHEN vessel_id = $2 AND locode = $3 THEN planned_at ELSE $7 END
     WHERE id = $8`,
    [...planValues(plan, now), id],
  );

/** When two people complete a task, the first to reach the server counts. */
export const completeTask = (db: Db, id: string, userId: string, at: string) =>
  execute(
    db,
    'UPDATE tasks SET completed_by = $2, completed_at = $3 WHERE id = $1 AND completed_at IS NULL',
    [id, userId, at],
  );

export const reopenTask = (db: Db, id: string) =>
  execute(db, 'UPDATE tasks SET completed_by = NULL, completed_at = NULL WHERE id = $1', [id]);

export const deleteTask = (db: Db, id: string) =>
  execute(db, 'DELETE FROM tasks WHERE id = $1', [id]);
