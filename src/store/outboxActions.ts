import { v4 as uuid } from 'uuid';
import { noteTextSchema } from '../../domain/notes';
import { isoTime } from '../../domain/time';
import {
  changeQueued,
  type QueuedNote,
  readDrafts,
  readQueue,
  releasePhotos,
  removeQueued,
  storeQueued,
} from '../services/unsentNotes';
import { outboxRead } from './outbox';
import type { AppThunk } from './reducer';

type Action = AppThunk<Promise<void>>;

let lastRead = Promise.resolve();

/** Reads take turns, so that an older one never overwrites a newer. */
export const refreshOutbox = (): Action => (dispatch, getState) => {
  async function read() {
    const userId = getState().session.user?.id;
    if (!userId) return;
    const [queued, drafts] = await Promise.all([readQueue(userId), readDrafts(userId)]);
    if (getState().session.user?.id === userId) dispatch(outboxRead({ queued, drafts }));
  }
  return (lastRead = lastRead.then(read, read));
};

type WrittenNote = Omit<QueuedNote, 'id' | 'writtenAt' | 'place' | 'failures'>;

/** Resolves once the note is safe on the device. */
export const queueNote =
  (written: WrittenNote): Action =>
  async dispatch => {
    // PostgreSQL cannot store a NUL, which text pasted from a PDF may hold.
    const text = noteTextSchema.safeParse(written.text.replaceAll('\0', ''));
    if (!text.success) throw new Error(text.error.issues[0].message);
    const now = Date.now();
    const lastPlace = (await readQueue(written.userId)).at(-1)?.place ?? 0;
    await storeQueued({
      ...written,
      text: text.data,
      id: uuid(),
      writtenAt: isoTime(now),
      place: Math.max(now, lastPlace + 1),
      failures: 0,
    });
    await dispatch(refreshOutbox());
  };

export const retryNote =
  (note: QueuedNote, withoutFile?: string): Action =>
  async (dispatch, _getState, platform) => {
    const photos = note.photos.filter(photo => photo.file !== withoutFile);
    await changeQueued(note, { photos, failures: 0, problem: undefined });
    await releasePhotos(platform.photos, note.userId, note.photos);
    await dispatch(refreshOutbox());
  };

export const dequeueNote =
  (note: QueuedNote): Action =>
  async (dispatch, _getState, platform) => {
    await removeQueued(note);
    await dispatch(refreshOutbox());
    await releasePhotos(platform.photos, note.userId, note.photos);
  };
