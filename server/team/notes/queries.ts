import type { Note } from '../../../domain/notes';
import type { Subject } from '../../../domain/subjects';
import { isoTime } from '../../../domain/time';
import { type Db, execute, maybeRow, rows, type Transaction } from '../../core/database';
import { personName } from '../accounts/queries';

export interface NoteRow extends Omit<Note, 'subjectName'> {
  position: number;
  taskId: string | null;
  listName: string | null;
  deleted: boolean;
}

const selectFrom = (source: string) => `
  SELECT n.id, n.team_id AS "teamId", n.subject_type AS "subjectType", n.subject_id AS "subjectId",
    n.author_id AS "authorId", ${personName('author')} AS "authorName", n.text,
    to_json(n.photo_keys) AS "photoKeys", n.task_title AS "taskTitle", n.created_at AS "createdAt",
    n.received_at AS "receivedAt", n.edited_at AS "editedAt", n.position,
    n.task_id AS "taskId", n.deleted_at IS NOT NULL AS deleted,
    list.name AS "listName", list.deleted_at IS NOT NULL AS "subjectDeleted"
  FROM ${source} n JOIN users author ON author.id = n.author_id
  LEFT JOIN lists list ON list.id = CASE n.subject_type WHEN 'list' THEN n.subject_id::uuid END`;

const ONE_NOTE = `${selectFrom('notes')} WHERE n.team_id = $1 AND n.id = $2`;
const TEAM_NOTES = `${selectFrom('notes')} WHERE n.team_id = $1 AND n.deleted_at IS NULL`;

/** Finds a deleted note too. */
export const findNote = (db: Db, teamId: string, id: string) =>
  maybeRow<NoteRow>(db, ONE_NOTE, [teamId, id]);

export const lockNote = (tx: Transaction, teamId: string, id: string) =>
  maybeRow<NoteRow>(tx, `${ONE_NOTE} FOR UPDATE OF n`, [teamId, id]);

export interface NoteFilter {
  subject?: Subject;
  before?: number;
  limit: number;
}

/** The last to arrive comes first, so a note that waited for a signal is not buried. */
export const listNotes = (db: Db, teamId: string, { subject, before, limit }: NoteFilter) =>
  rows<NoteRow>(
    db,
    `${TEAM_NOTES} AND ($2::text IS NULL OR n.subject_type = $2 AND n.subject_id = $3)
       AND ($4::bigint IS NULL OR n.position < $4)
     ORDER BY n.position DESC LIMIT $5`,
    [teamId, subject?.subjectType, subject?.subjectId, before, limit],
  );

interface Period {
  subjectIds: string[];
  from: string;
  to: string;
  /** Notes that completed these tasks count whenever they were written. */
  taskIds: string[];
}

export const listNotesWritten = (db: Db, teamId: string, period: Period) =>
  rows<NoteRow>(
    db,
    `${TEAM_NOTES}
       AND (n.subject_id = ANY($2) AND n.created_at BETWEEN $3 AND $4 OR n.task_id = ANY($5))
     ORDER BY n.created_at, n.position`,
    [teamId, period.subjectIds, period.from, period.to, period.taskIds],
  );

type NoteValues = Omit<Note, 'subjectName' | 'subjectDeleted' | 'authorName' | 'editedAt'> & {
  taskId: string | null;
};

/** Gives nothing when the id is taken. */
export const insertNote = (tx: Transaction, note: NoteValues) =>
  maybeRow<NoteRow>(
    tx,
    `WITH added AS (
       INSERT INTO notes (team_id, id, subject_type, subject_id, author_id, text, photo_keys,
         task_id, task_title, created_at, received_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) ON CONFLICT DO NOTHING RETURNING *)
     ${selectFrom('added')}`,
    [
      ...[note.teamId, note.id, note.subjectType, note.subjectId, note.authorId, note.text],
      ...[note.photoKeys, note.taskId, note.taskTitle, note.createdAt, note.receivedAt],
    ],
  );

export const updateNote = (tx: Transaction, { teamId, id, text, photoKeys, editedAt }: NoteRow) =>
  execute(
    tx,
    'UPDATE notes SET text = $3, photo_keys = $4, edited_at = $5 WHERE team_id = $1 AND id = $2',
    [teamId, id, text, photoKeys, editedAt],
  );

export const emptyNote = (tx: Transaction, { teamId, id }: NoteRow, now: number) =>
  execute(
    tx,
    `UPDATE notes SET text = '', photo_keys = '{}', task_title = NULL, deleted_at = $3
     WHERE team_id = $1 AND id = $2`,
    [teamId, id, isoTime(now)],
  );

export const findDeletedList = (db: Db, teamId: string, listId: string) =>
  maybeRow<Subject>(
    db,
    `SELECT 'list' AS "subjectType", id AS "subjectId" FROM lists
     WHERE team_id = $1 AND id = $2 AND deleted_at IS NOT NULL`,
    [teamId, listId],
  );
