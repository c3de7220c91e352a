import type { Upload } from '../../../domain/media';
import { isoTime } from '../../../domain/time';
import { type Db, execute, maybeRow, rows, type Transaction } from '../../core/database';

const COLUMNS = `key AS "storageKey", file_name AS "fileName", mime, size_bytes AS "sizeBytes",
  is_photo AS "isPhoto"`;

export const findUpload = (db: Db, teamId: string, key: string) =>
  maybeRow<Upload>(db, `SELECT ${COLUMNS} FROM media WHERE team_id = $1 AND key = $2`, [
    teamId,
    key,
  ]);

export function insertUpload(db: Db, teamId: string, upload: Upload, now: number) {
  const { storageKey, fileName, mime, sizeBytes, isPhoto } = upload;
  return execute(
    db,
    `INSERT INTO media (team_id, key, file_name, mime, size_bytes, is_photo, uploaded_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [teamId, storageKey, fileName, mime, sizeBytes, isPhoto, isoTime(now)],
  );
}

export const addUse = (tx: Transaction, teamId: string, keys: string[]) =>
  rows<Upload>(
    tx,
    `UPDATE media SET uses = uses + 1 WHERE team_id = $1 AND key = ANY($2) RETURNING ${COLUMNS}`,
    [teamId, keys],
  );

/** An upload that loses its last use is disowned. */
export const dropUse = (tx: Transaction, keys: string[]) =>
  execute(
    tx,
    `UPDATE media SET uses = uses - 1, team_id = CASE WHEN uses > 1 THEN team_id END
     WHERE key = ANY($1)`,
    [keys],
  );

export const disownUnusedBefore = (db: Db, time: number) =>
  execute(db, 'UPDATE media SET team_id = NULL WHERE uses = 0 AND uploaded_at < $1', [
    isoTime(time),
  ]);

export const listDisowned = (db: Db, among?: string[]) =>
  rows<{ key: string }>(
    db,
    'SELECT key FROM media WHERE team_id IS NULL AND ($1::uuid[] IS NULL OR key = ANY($1))',
    [among],
  );

export const deleteUpload = (db: Db, key: string) =>
  execute(db, 'DELETE FROM media WHERE key = $1', [key]);
