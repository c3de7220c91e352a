import type { NewRegion, Region, RegionSummary } from '../../../domain/alerts/regions';
import { idSchema } from '../../../domain/input';
import { type Db, execute, maybeRow, row, rows } from '../../core/database';
import type { Member } from '../../core/http/access';

const SUMMARY = `id, name, 'team' AS source, 'Drawn by your team' AS caption,
  created_by AS "createdBy"`;

export const listDrawn = (db: Db, teamId: string) =>
  rows<RegionSummary>(
    db,
    `SELECT ${SUMMARY} FROM regions WHERE team_id = $1 AND deleted_at IS NULL
     ORDER BY lower(name), id`,
    [teamId],
  );

export async function findDrawn(db: Db, teamId: string, id: string) {
  if (!idSchema.safeParse(id).success) return undefined;
  return maybeRow<Region>(
    db,
    `SELECT ${SUMMARY}, geometry FROM regions WHERE team_id = $1 AND id = $2 AND deleted_at IS NULL`,
    [teamId, id],
  );
}

export const insertRegion = (db: Db, { teamId, userId }: Member, { name, geometry }: NewRegion) =>
  row<Region>(
    db,
    `INSERT INTO regions (team_id, created_by, name, geometry) VALUES ($1, $2, $3, $4)
     RETURNING ${SUMMARY}, geometry`,
    [teamId, userId, name, geometry],
  );

export const updateRegion = (db: Db, id: string, { name, geometry }: NewRegion) =>
  execute(db, 'UPDATE regions SET name = $2, geometry = $3 WHERE id = $1', [id, name, geometry]);

export const deleteRegion = (db: Db, id: string) =>
  execute(db, 'UPDATE regions SET deleted_at = now() WHERE id = $1', [id]);
