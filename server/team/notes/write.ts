import { randomUUID } from 'node:crypto';
import { idSchema } from '../../../domain/input';
import { EMPTY_NOTE, type NewNote, type Note, type NoteChange } from '../../../domain/notes';
import type { Subject } from '../../../domain/subjects';
import { isoTime } from '../../../domain/time';
import { inTransaction, type Transaction } from '../../core/database';
import { conflict, forbidden, invalid } from '../../core/errors';
import type { Member } from '../../core/http/access';
import type { Services } from '../../maritime/services';
import { attach, removeDisowned } from '../media/attachments';
import { notAPhoto } from '../media/photo';
import { dropUse } from '../media/queries';
import { announceWork } from '../offline/announce';
import { requireSubject } from '../subjects';
import { announceTask } from '../tasks/announce';
import { completeTask, findTask } from '../tasks/queries';
import * as queries from './queries';
import { describeNote, requireLiving } from './read';

async function attachPhotos(tx: Transaction, teamId: string, keys: string[]) {
  if ((await attach(tx, teamId, keys)).some(upload => !upload.isPhoto)) throw notAPhoto();
}

/** A note that waited in a queue while its list was deleted still reaches the feed. */
async function subjectOf(services: Services, teamId: string, given: Subject): Promise<Subject> {
  const onList = given.subjectType === 'list' && idSchema.safeParse(given.subjectId).success;
  const deleted = onList && (await queries.findDeletedList(services.db, teamId, given.subjectId));
  return deleted || requireSubject(services, teamId, given);
}

/** The same id again changes nothing, tells nobody, and gives the note as it now stands. */
export async function postNote(services: Services, author: Member, given: NewNote): Promise<Note> {
  const { db } = services;
  const { teamId, userId: authorId } = author;
  const { id = randomUUID(), text, photoKeys } = given;
  const now = services.now();
  const createdAt = isoTime(given.createdAt ? Math.min(Date.parse(given.createdAt), now) : now);
  const subject = await subjectOf(services, teamId, given);
  // If the task has been deleted meanwhile, the report is still worth having.
  const task = given.taskId ? await findTask(db, teamId, given.taskId) : undefined;

  const added = await inTransaction(db, async tx => {
    const row = await queries.insertNote(tx, {
      ...{ id, teamId, ...subject, authorId, text, photoKeys, createdAt },
      receivedAt: isoTime(now),
      taskId: task?.id ?? null,
      taskTitle: task?.title ?? null,
    });
    if (row) await attachPhotos(tx, teamId, photoKeys);
    if (row && task) await completeTask(tx, task.id, authorId, createdAt);
    return row;
  });

  if (!added) {
    const earlier = requireLiving(await queries.findNote(db, teamId, id));
    if (earlier.authorId !== authorId) throw conflict("That id belongs to a colleague's note");
    return describeNote(services, earlier);
  }
  const note = describeNote(services, added);
  await announceWork(services, 'note:new', note);
  if (task) await announceTask(services, task);
  return note;
}

async function lockOwnNote(tx: Transaction, caller: Member, id: string) {
  const found = requireLiving(await queries.lockNote(tx, caller.teamId, id));
  if (found.authorId !== caller.userId && caller.role !== 'admin') {
    throw forbidden("Only the note's author or an admin can edit or delete it");
  }
  return found;
}

const without = (keys: string[], others: string[]) => keys.filter(key => !others.includes(key));

export async function editNote(services: Services, caller: Member, id: string, change: NoteChange) {
  const { before, after } = await inTransaction(services.db, async tx => {
    const before = await lockOwnNote(tx, caller, id);
    const after = { ...before, ...change, editedAt: isoTime(services.now()) };
    if (!after.text && after.photoKeys.length === 0 && !after.taskTitle) throw invalid(EMPTY_NOTE);
    await attachPhotos(tx, caller.teamId, without(after.photoKeys, before.photoKeys));
    await dropUse(tx, without(before.photoKeys, after.photoKeys));
    await queries.updateNote(tx, after);
    return { before, after };
  });
  const note = describeNote(services, after);
  await announceWork(services, 'note:changed', note);
  await removeDisowned(services, before.photoKeys);
  return note;
}

export async function deleteNote(services: Services, caller: Member, id: string): Promise<void> {
  const { teamId, subjectType, subjectId, photoKeys } = await inTransaction(
    services.db,
    async tx => {
      const found = await lockOwnNote(tx, caller, id);
      await dropUse(tx, found.photoKeys);
      await queries.emptyNote(tx, found, services.now());
      return found;
    },
  );
  await announceWork(services, 'note:deleted', { id, teamId, subjectType, subjectId });
  await removeDisowned(services, photoKeys);
}
