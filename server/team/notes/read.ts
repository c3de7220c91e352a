import type { Note } from '../../../domain/notes';
import { type Page, PAGE_SIZE } from '../../../domain/paging';
import { type Subject, subjectSchema } from '../../../domain/subjects';
import { notFound, Refusal } from '../../core/errors';
import { parseInput } from '../../core/http/route';
import { writeCursor } from '../../core/paging';
import type { Services } from '../../maritime/services';
import { findPublicSubject, requireSubject } from '../subjects';
import { listNotes, type NoteFilter, type NoteRow } from './queries';

/** The subject that a query filters by, if any. Half a subject is refused. */
export const subjectInQuery = (services: Services, teamId: string, query: Partial<Subject>) =>
  query.subjectType || query.subjectId
    ? requireSubject(services, teamId, parseInput(subjectSchema, query))
    : undefined;

export function describeNote(services: Services, row: NoteRow): Note {
  const { position, deleted, taskId, listName, ...note } = row;
  const subjectName = listName ?? findPublicSubject(services, note)?.subjectName ?? note.subjectId;
  return { ...note, subjectName };
}

export function requireLiving(found: NoteRow | undefined): NoteRow {
  if (!found) throw notFound('Note');
  if (found.deleted) throw new Refusal(410, 'note_deleted', 'This note has been deleted');
  return found;
}

export async function pageOfNotes(
  services: Services,
  teamId: string,
  { limit = PAGE_SIZE, ...filter }: Partial<NoteFilter>,
): Promise<Page<Note>> {
  const found = await listNotes(services.db, teamId, { ...filter, limit: limit + 1 });
  return {
    items: found.slice(0, limit).map(row => describeNote(services, row)),
    next: found.length > limit ? writeCursor(found[limit - 1].position) : null,
  };
}
