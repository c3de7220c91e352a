import type {
  Field,
  FieldChange,
  FieldSubjectType,
  FieldValue,
  NewField,
} from '../../../domain/fields';
import { foldName } from '../../../domain/text';
import { idSchema } from '../../../domain/input';
import { type Db, execute, row, rows, type Transaction } from '../../core/database';
import type { Member } from '../../core/http/access';

const COLUMNS = 'id, subject_type AS "subjectType", name, type, choices';

export const listFields = (db: Db, teamId: string, subjectType?: FieldSubjectType) =>
  rows<Field>(
    db,
    `SELECT ${COLUMNS} FROM fields
     WHERE team_id = $1 AND ($2::text IS NULL OR subject_type = $2) ORDER BY position`,
    [teamId, subjectType],
  );

/** The team's fields, which nobody else can change or fill until the transaction ends. */
export async function lockFields(tx: Transaction, teamId: string): Promise<Field[]> {
  await execute(tx, 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`fields ${teamId}`]);
  return listFields(tx, teamId);
}

export const insertField = (db: Db, teamId: string, field: NewField) =>
  row<Field>(
    db,
    `INSERT INTO fields (team_id, subject_type, name, type, choices)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${COLUMNS}`,
    [teamId, field.subjectType, field.name, field.type, field.choices],
  );

export const updateField = (db: Db, fieldId: string, { name, choices }: FieldChange) =>
  row<Field>(
    db,
    `UPDATE fields SET name = coalesce($2, name), choices = coalesce($3, choices)
     WHERE id = $1 RETURNING ${COLUMNS}`,
    [fieldId, name, choices],
  );

export const deleteField = (db: Db, teamId: string, fieldId: string) =>
  execute(db, 'DELETE FROM fields WHERE team_id = $1 AND id = $2', [teamId, fieldId]);

export const choicesInUse = (db: Db, fieldId: string) =>
  rows<{ choice: string; count: number }>(
    db,
    'SELECT value AS choice, count(*) FROM field_values WHERE field_id = $1 GROUP BY value',
    [fieldId],
  );

export const respellChoice = (db: Db, fieldId: string, from: string, to: string) =>
  execute(
    db,
    `UPDATE field_values SET value = to_jsonb($3::text)
     WHERE field_id = $1 AND value = to_jsonb($2::text)`,
    [fieldId, from, to],
  );

export interface Entry {
  fieldId: string;
  subjectId: string;
  value: FieldValue;
}

export function storeValues(db: Db, { teamId, userId }: Member, entries: Entry[]) {
  const given = entries.map(entry => ({
    ...entry,
    folded: typeof entry.value === 'string' ? foldName(entry.value) : null,
  }));
  return execute(
    db,
    `INSERT INTO field_values AS stored (team_id, updated_by, field_id, subject_id, value, folded)
     SELECT $1, $2, * FROM jsonb_to_recordset($3)
       AS given ("fieldId" uuid, "subjectId" text, value jsonb, folded text)
     ON CONFLICT (field_id, subject_id) DO UPDATE
       SET value = excluded.value, folded = excluded.folded, updated_by = $2, updated_at = now()
       WHERE stored.value <> excluded.value`,
    [teamId, userId, JSON.stringify(given)],
  );
}

export const clearValues = (db: Db, teamId: string, subjectId: string, fieldIds: string[]) =>
  execute(
    db,
    'DELETE FROM field_values WHERE team_id = $1 AND subject_id = $2 AND field_id = ANY($3)',
    [teamId, subjectId, fieldIds],
  );

/** By subject id, and then by field id. Without `subjectIds`, all that the team has. */
export async function valuesOf(db: Db, teamId: string, subjectIds?: string[]) {
  const found = await rows<{ id: string; values: Record<string, FieldValue> }>(
    db,
    `SELECT subject_id AS id, json_object_agg(field_id, value) AS values FROM field_values
     WHERE team_id = $1 AND ($2::text[] IS NULL OR subject_id = ANY($2)) GROUP BY subject_id`,
    [teamId, subjectIds],
  );
  return new Map(found.map(({ id, values }) => [id, values]));
}

/** One field's values, by subject id. */
export async function selectFieldValues(db: Db, teamId: string, fieldId: string) {
  if (!idSchema.safeParse(fieldId).success) return new Map<string, FieldValue>();
  const { entries } = await row<{ entries: [string, FieldValue][] }>(
    db,
    `SELECT coalesce(json_agg(json_build_array(subject_id, value)), '[]') AS entries
     FROM field_values WHERE team_id = $1 AND field_id = $2`,
    [teamId, fieldId],
  );
  return new Map(entries);
}

export interface ValueTest {
  fieldId: string;
  holding?: string;
  oneOf?: FieldValue[];
  min?: FieldValue;
  max?: FieldValue;
}

export async function subjectsPassing(db: Db, { fieldId, holding, oneOf, min, max }: ValueTest) {
  const { ids } = await row<{ ids: string[] }>(
    db,
    `SELECT coalesce(json_agg(subject_id), '[]') AS ids FROM field_values
     WHERE field_id = $1 AND ($2::text IS NULL OR strpos(folded, $2) > 0)
       AND ($3::jsonb IS NULL OR $3 @> value)
       AND ($4::jsonb IS NULL OR value >= $4) AND ($5::jsonb IS NULL OR value <= $5)`,
    [fieldId, holding, ...[oneOf, min, max].map(value => JSON.stringify(value))],
  );
  return ids;
}
