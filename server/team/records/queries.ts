import type { Contact, ContactDetails, TeamDocument } from '../../../domain/records';
import type { Subject } from '../../../domain/subjects';
import { type Db, maybeRow, row, rows } from '../../core/database';
import type { Member } from '../../core/http/access';
import { PAGE_LIMIT, toPage } from '../../core/paging';

const RECORD = `id, team_id AS "teamId", subject_type AS "subjectType", subject_id AS "subjectId"`;
const CONTACT = `${RECORD}, name, role, phone, email`;
const DOCUMENT = `${RECORD}, file_name AS "fileName", storage_key AS "storageKey",
  uploaded_by AS "uploadedBy", created_at AS "createdAt",
  (SELECT mime FROM media WHERE key = storage_key),
  (SELECT size_bytes FROM media WHERE key = storage_key) AS "sizeBytes"`;

const ON_SUBJECT = 'team_id = $1 AND subject_type = $2 AND subject_id = $3';
const BY_ID = 'team_id = $1 AND id = $2';

/** Newest first. */
export async function pageOfDocuments(db: Db, teamId: string, subject: Subject, before?: number) {
  const found = await rows<TeamDocument & { position: number }>(
    db,
    `SELECT ${DOCUMENT}, position FROM documents
     WHERE ${ON_SUBJECT} AND ($4::bigint IS NULL OR position < $4)
     ORDER BY position DESC LIMIT ${PAGE_LIMIT}`,
    [teamId, subject.subjectType, subject.subjectId, before],
  );
  const { items, next } = toPage(found, last => last.position);
  return { items: items.map(({ position, ...document }) => document), next };
}

export const insertDocument = (
  db: Db,
  { teamId, userId }: Member,
  added: Subject & Pick<TeamDocument, 'storageKey' | 'fileName'>,
) =>
  row<TeamDocument>(
    db,
    `INSERT INTO documents (team_id, subject_type, subject_id, storage_key, file_name, uploaded_by)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${DOCUMENT}`,
    [teamId, added.subjectType, added.subjectId, added.storageKey, added.fileName, userId],
  );

export const renameDocument = (db: Db, teamId: string, id: string, fileName: string) =>
  maybeRow<TeamDocument>(
    db,
    `UPDATE documents SET file_name = $3 WHERE ${BY_ID} RETURNING ${DOCUMENT}`,
    [teamId, id, fileName],
  );

export const deleteDocument = (db: Db, teamId: string, id: string) =>
  maybeRow<TeamDocument>(db, `DELETE FROM documents WHERE ${BY_ID} RETURNING ${DOCUMENT}`, [
    teamId,
    id,
  ]);

/** By name. */
export async function pageOfContacts(
  db: Db,
  teamId: string,
  subject: Subject,
  after?: [name: string, id: string],
) {
  const found = await rows<Contact>(
    db,
    `SELECT ${CONTACT} FROM contacts
     WHERE ${ON_SUBJECT} AND ($4::text IS NULL OR (lower(name), id) > (lower($4), $5))
     ORDER BY lower(name), id LIMIT ${PAGE_LIMIT}`,
    [teamId, subject.subjectType, subject.subjectId, after?.[0], after?.[1]],
  );
  return toPage(found, last => [last.name, last.id]);
}

export const insertContact = (db: Db, teamId: string, added: Subject & ContactDetails) =>
  row<Contact>(
    db,
    `INSERT INTO contacts (team_id, subject_type, subject_id, name, role, phone, email)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${CONTACT}`,
    [teamId, added.subjectType, added.subjectId, added.name, added.role, added.phone, added.email],
  );

export const updateContact = (db: Db, teamId: string, id: string, details: ContactDetails) =>
  maybeRow<Contact>(
    db,
    `UPDATE contacts SET name = $3, role = $4, phone = $5, email = $6
     WHERE ${BY_ID} RETURNING ${CONTACT}`,
    [teamId, id, details.name, details.role, details.phone, details.email],
  );

export const deleteContact = (db: Db, teamId: string, id: string) =>
  maybeRow<Contact>(db, `DELETE FROM contacts WHERE ${BY_ID} RETURNING ${CONTACT}`, [teamId, id]);
