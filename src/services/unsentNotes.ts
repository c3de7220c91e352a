import type { NamedSubject } from '../../domain/subjects';
import type { DevicePhotos } from './devicePhotos';
import { readStored, removeStored, storedKeys, writeStored } from './storage';

// Each note and draft has a key of its own, so two browser tabs never overwrite each other's.

/** A photo on this device. `key` is set once the server has it too. */
export interface KeptPhoto {
  file: string;
  key?: string;
}
export type NotePhoto = KeptPhoto | { file?: undefined; key: string };

interface Owned {
  userId: string;
  teamId: string;
}

/** What a draft will become: a new note, the completion of a task, or a change to a note. */
export interface DraftTarget extends Owned, NamedSubject {
  taskId?: string;
  taskTitle?: string;
  noteId?: string;
}

export interface Draft extends DraftTarget {
  text: string;
  photos: NotePhoto[];
}

export interface QueuedNote extends Omit<Draft, 'noteId'> {
  id: string;
  photos: KeptPhoto[];
  writtenAt: string;
  /** Its turn, which a change of the device's clock does not upset. */
  place: number;
  failures: number;
  /** The last failure, and the photo that was being sent then. */
  problem?: { message: string; file?: string };
}

const QUEUED = 'queued';
const DRAFT = 'draft';

const queuedKey = ({ userId, teamId, id }: QueuedNote) => [QUEUED, userId, teamId, id].join(' ');

export function draftKey(target: Omit<DraftTarget, 'subjectName'>): string {
  const { userId, teamId, subjectType, subjectId, taskId, noteId } = target;
  return [DRAFT, userId, teamId, subjectType, subjectId, taskId, noteId].join(' ');
}

async function readAll<Value>(kind: string, userId: string): Promise<Value[]> {
  const keys = await storedKeys(`${kind} ${userId} `);
  const values = await Promise.all(keys.map(key => readStored<Value>(key)));
  return values.filter(value => value !== undefined);
}

/** Oldest first, in all of the user's teams. */
export async function readQueue(userId: string): Promise<QueuedNote[]> {
  return (await readAll<QueuedNote>(QUEUED, userId)).sort((a, b) => a.place - b.place);
}

export const storeQueued = (note: QueuedNote) => writeStored(queuedKey(note), note);
export const removeQueued = (note: QueuedNote) => removeStored(queuedKey(note));

/** False when the note has left the queue meanwhile. */
export async function changeQueued(note: QueuedNote, change: Partial<QueuedNote>) {
  const stored = await readStored<QueuedNote>(queuedKey(note));
  if (stored) await storeQueued({ ...stored, ...change });
  return stored !== undefined;
}

export const readDrafts = (userId: string) => readAll<Draft>(DRAFT, userId);
export const readDraft = (key: string) => readStored<Draft>(key);
export const storeDraft = (draft: Draft) => writeStored(draftKey(draft), draft);
export const removeDraft = (target: DraftTarget) => removeStored(draftKey(target));

/** Removes from the device those of these photos that no draft or queued note still holds. */
export async function releasePhotos(device: DevicePhotos, userId: string, photos: NotePhoto[]) {
  if (photos.length === 0) return;
  const holders = [...(await readDrafts(userId)), ...(await readQueue(userId))];
  const held = new Set(holders.flatMap(holder => holder.photos.map(photo => photo.file)));
  for (const { file } of photos) {
    if (file && !held.has(file)) await device.removeKept(file).catch(() => {});
  }
}
