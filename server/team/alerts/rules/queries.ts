import type { Area } from '../../../../domain/alerts/geometry';
import type { NewRule } from '../../../../domain/alerts/rules';
import { type Db, execute, maybeRow, row, rows } from '../../../core/database';
import type { Member } from '../../../core/http/access';
import { PAGE_LIMIT } from '../../../core/paging';

export interface CheckedRule extends NewRule {
  /** The target, when that is a region that the team drew. */
  regionId: string | null;
}

export interface StoredRule extends CheckedRule {
  id: string;
  position: number;
  teamId: string;
  ownerId: string;
  revision: number;
  createdAt: string;
  listName: string | null;
  listDeleted: boolean;
  region: { name: string; geometry: Area } | null;
  regionDeleted: boolean;
}

const SELECT_RULES = `
  SELECT rule.id, position, rule.team_id AS "teamId", owner_id AS "ownerId",
    CASE WHEN list_id IS NULL THEN 'vessel' ELSE 'list' END AS "subjectType",
    coalesce(vessel_id, list_id::text) AS "subjectId", trigger, target_type AS "targetType", target,
    hours, include_predicted AS "includePredicted", email, enabled, revision,
    created_at AS "createdAt", list.name AS "listName", list.deleted_at IS NOT NULL AS "listDeleted",
    region_id AS "regionId", region.deleted_at IS NOT NULL AS "regionDeleted",
    CASE WHEN region_id IS NOT NULL
      THEN jsonb_build_object('name', region.name, 'geometry', geometry) END AS region
  FROM alert_rules rule
  LEFT JOIN lists list ON list.id = list_id
  LEFT JOIN regions region ON region.id = region_id`;

export const listRules = (db: Db, { teamId, userId }: Member, before: number | undefined) =>
  rows<StoredRule>(
    db,
    `${SELECT_RULES} WHERE rule.team_id = $1 AND owner_id = $2
       AND ($3::bigint IS NULL OR position < $3)
     ORDER BY position DESC LIMIT ${PAGE_LIMIT}`,
    [teamId, userId, before],
  );

export const findRule = (db: Db, { teamId, userId }: Member, id: string) =>
  maybeRow<StoredRule>(
    db,
    `${SELECT_RULES} WHERE rule.team_id = $1 AND owner_id = $2 AND rule.id = $3`,
    [teamId, userId, id],
  );

/** Every rule in force; given an id, those with that id, owner, list or region. */
export const rulesInForce = (db: Db, concerning: string | undefined) =>
  rows<StoredRule>(
    db,
    `${SELECT_RULES} WHERE enabled AND list.deleted_at IS NULL AND region.deleted_at IS NULL
       AND ($1::uuid IS NULL OR $1 IN (rule.id, owner_id, list_id, region_id))
     ORDER BY position`,
    [concerning],
  );

const EDITABLE = `vessel_id, list_id, trigger, target_type, target, region_id, hours,
  include_predicted, email, enabled`;
const EDITED = '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10';

const editableValues = (rule: CheckedRule) => [
  rule.subjectType === 'vessel' ? rule.subjectId : null,
  rule.subjectType === 'list' ? rule.subjectId : null,
  rule.trigger,
  rule.targetType,
  JSON.stringify(rule.target),
  rule.regionId,
  rule.hours,
  rule.includePredicted,
  rule.email,
  rule.enabled,
];

export const insertRule = (db: Db, { teamId, userId }: Member, rule: CheckedRule) =>
  row<{ id: string }>(
    db,
    `INSERT INTO alert_rules (${EDITABLE}, team_id, owner_id) VALUES (${EDITED}, $11, $12)
     RETURNING id`,
    [...editableValues(rule), teamId, userId],
  );

export const replaceRule = (db: Db, id: string, rule: CheckedRule) =>
  execute(
    db,
    `UPDATE alert_rules SET (${EDITABLE}) = (${EDITED}), revision = revision + 1 WHERE id = $11`,
    [...editableValues(rule), id],
  );

export const deleteRule = (db: Db, id: string) =>
  execute(db, 'DELETE FROM alert_rules WHERE id = $1', [id]);
