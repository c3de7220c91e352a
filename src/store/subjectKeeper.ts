import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { api } from './api';
import { refreshSavedSubjects, subjectOpened } from './savedSubjects';
import type { AppStore } from './store';

const SOON_MS = SECOND;

/** How long each kind of change may wait. Notes come in bursts, so they are gathered for longer. */
const PATIENCE_MS = new Map<unknown, number>([
  ['tasks', SOON_MS],
  ['lists', SOON_MS],
  ['contacts', SOON_MS],
  ['documents', SOON_MS],
  ['notes', 5 * SECOND],
]);

function patienceFor(action: UnknownAction): number {
  if (subjectOpened.match(action)) return SOON_MS;
  const topics = api.util.invalidateTags.match(action) ? action.payload : [];
  return Math.min(...topics.map(topic => PATIENCE_MS.get(topic) ?? Infinity));
}

/** Keeps the saved subjects current until the returned function is called. */
export function keepSubjectsSaved(dispatch: AppStore['dispatch']): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let dueAt = Infinity;
  let running = true;
  let lastRefresh = Promise.resolve();

  async function refresh() {
    dueAt = Infinity;
    if (!running) return;
    await dispatch(refreshSavedSubjects()).catch(() => refreshAfter(MINUTE));
    refreshAfter(HOUR);
  }

  function refreshAfter(patienceMs: number) {
    // Every device in the team hears of a change at once, so each waits a time of its own.
    const delayMs = patienceMs * (1 + Math.random());
    if (!running || Date.now() + delayMs >= dueAt) return;
    dueAt = Date.now() + delayMs;
    clearTimeout(timer);
    timer = setTimeout(() => (lastRefresh = lastRefresh.then(refresh)), delayMs);
  }

  const stopListening = dispatch(
    addListener({
      predicate: action => patienceFor(action) < Infinity,
      effect: action => refreshAfter(patienceFor(action)),
    }),
  );
  refreshAfter(0);

  return () => {
    running = false;
    clearTimeout(timer);
    stopListening();
  };
}
