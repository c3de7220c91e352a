import type { Note } from '../../domain/notes';
import { SECOND } from '../../domain/time';
import { deliverNote } from '../services/deliverNote';
import { api } from './api';
import { serverLost } from './connection';
import { hasFailed, sendingProgressed } from './outbox';
import { dequeueNote, refreshOutbox } from './outboxActions';
import type { AppThunk, RootState } from './reducer';
import { signedOut } from './session';
import { subjectWorkApi } from './subjectWorkApi';

const PAUSE_MS = 2 * SECOND;

/** The oldest waiting note in any of the user's teams. A failed one steps aside. */
export const nextToSend = ({ outbox, session: { user } }: RootState) =>
  outbox.queued.find(
    note => note.userId === user?.id && user.teamIds.includes(note.teamId) && !hasFailed(note),
  );

/** Puts the note where it was shown as pending, so that it does not vanish until the refetch. */
const showArrived =
  (note: Note): AppThunk =>
  (dispatch, getState) => {
    if (note.teamId !== getState().session.teamId) return;
    const { selectCachedArgsForQuery, updateQueryData } = subjectWorkApi.util;
    for (const filter of selectCachedArgsForQuery(getState(), 'notes')) {
      if (filter.subjectId && filter.subjectId !== note.subjectId) continue;
      dispatch(
        updateQueryData('notes', filter, ({ pages: [{ items }] }) => {
          if (!items.some(({ id }) => id === note.id)) items.unshift(note);
        }),
      );
    }
    dispatch(api.util.invalidateTags(note.taskTitle ? ['notes', 'tasks'] : ['notes']));
  };

/** Makes one attempt, and answers how long to wait before the next. */
const sendNext = (): AppThunk<Promise<number>> => async (dispatch, getState, platform) => {
  await dispatch(refreshOutbox());
  const { session } = getState();
  const queued = nextToSend(getState());
  if (!queued) return PAUSE_MS;

  const onProgress = (photosSent: number) =>
    void dispatch(sendingProgressed({ id: queued.id, photosSent }));
  const delivery = await deliverNote({
    credentials: { ...session, teamId: queued.teamId },
    device: platform.photos,
    queued,
    onProgress,
  }).finally(() => dispatch(sendingProgressed(null)));

  const { outcome } = delivery;
  if (getState().session.token === session.token) {
    if (outcome === 'arrived') dispatch(showArrived(delivery.note));
    if (outcome === 'offline') dispatch(serverLost());
    if (outcome === 'signedOut') dispatch(signedOut());
  }
  if (outcome !== 'arrived' && outcome !== 'withdrawn') return PAUSE_MS * (queued.failures + 1);
  await dispatch(dequeueNote(queued));
  return 0;
};

let lastAttempt = Promise.resolve(0);

/** Sends queued notes until the returned function is called: one at a time, across browser tabs. */
export const runNoteSender = (): AppThunk<() => void> => (dispatch, _getState, platform) => {
  let running = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function attempt() {
    let pauseMs = PAUSE_MS;
    const send = async () => void (running && (pauseMs = await dispatch(sendNext())));
    // Should the device's storage fail, the note is still in it for the next round.
    await (platform.alone?.('note sender', send) ?? send()).catch(() => {});
    return pauseMs;
  }

  async function loop() {
    let pauseMs = 0;
    while (running && pauseMs === 0) pauseMs = await (lastAttempt = lastAttempt.then(attempt));
    if (running) timer = setTimeout(loop, pauseMs);
  }

  void loop();
  return () => {
    running = false;
    clearTimeout(timer);
  };
};
