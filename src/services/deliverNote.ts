import type { NewNote, Note } from '../../domain/notes';
import type { DevicePhotos } from './devicePhotos';
import { hasCode, isUnreachable, messageOf } from './failure';
import { callServer, type Credentials } from './http';
import { changeQueued, type QueuedNote } from './unsentNotes';
import { uploadKeptPhoto } from './upload';

export type Delivery =
  | { outcome: 'arrived'; note: Note }
  /** Discarded by its author, sent by another tab, or deleted since an earlier try arrived. */
  | { outcome: 'withdrawn' }
  | { outcome: 'offline' | 'signedOut' | 'failed' };

interface Attempt {
  credentials: Credentials;
  device: DevicePhotos;
  /** A copy, which follows what is stored as the attempt goes on. */
  queued: QueuedNote;
  onProgress(photosSent: number): void;
}

/** Stores each key as it comes, so that the next attempt starts where this one stopped. */
async function uploadPhotos({ credentials, device, queued, onProgress }: Attempt) {
  for (const [index, photo] of queued.photos.entries()) {
    if (photo.key) continue;
    onProgress(index);
    photo.key = await uploadKeptPhoto(credentials, device, photo.file, share =>
      onProgress(index + share),
    );
    if (!(await changeQueued(queued, { photos: queued.photos }))) return undefined;
  }
  return queued.photos.flatMap(photo => photo.key ?? []);
}

async function send(attempt: Attempt): Promise<Delivery> {
  const photoKeys = await uploadPhotos(attempt);
  if (!photoKeys) return { outcome: 'withdrawn' };
  const { id, subjectType, subjectId, text, taskId, writtenAt: createdAt } = attempt.queued;
  const data: NewNote = { id, subjectType, subjectId, text, taskId, createdAt, photoKeys };
  const note = await callServer<Note>(attempt.credentials, { method: 'POST', url: '/notes', data });
  return { outcome: 'arrived', note };
}

function blamelessEnd(error: unknown): Delivery | undefined {
  if (hasCode(error, 'signed_out')) return { outcome: 'signedOut' };
  if (hasCode(error, 'note_deleted')) return { outcome: 'withdrawn' };
}

/** Asking for the note tells a lost reply and a lost connection from a real failure. */
const askAfter = ({ credentials, queued }: Attempt): Promise<Delivery | undefined> =>
  callServer<Note>(credentials, { url: `/notes/${queued.id}` }).then(
    note => ({ outcome: 'arrived', note }),
    error => (isUnreachable(error) ? { outcome: 'offline' } : blamelessEnd(error)),
  );

async function countFailure({ queued }: Attempt, error: unknown): Promise<Delivery> {
  const file = queued.photos.find(photo => !photo.key)?.file;
  const message = isUnreachable(error) ? 'The connection broke while sending.' : messageOf(error);
  // Getting further than last time starts the count again, so a poor link still gets there.
  const failures = queued.problem?.file === file ? queued.failures + 1 : 1;
  // The server sweeps uploads that stay unattached; the device still has them to send again.
  const swept = hasCode(error, 'unknown_upload');
  const photos = swept ? queued.photos.map(photo => ({ file: photo.file })) : queued.photos;
  await changeQueued(queued, { failures, photos, problem: { message, file } });
  return { outcome: 'failed' };
}

/** One attempt at a queued note: its photos, then the note itself. */
export async function deliverNote({ queued, ...rest }: Attempt): Promise<Delivery> {
  const photos = queued.photos.map(photo => ({ ...photo }));
  const attempt = { ...rest, queued: { ...queued, photos } };
  try {
    return await send(attempt);
  } catch (error) {
    return blamelessEnd(error) ?? (await askAfter(attempt)) ?? countFailure(attempt, error);
  }
}
