import { createAction } from '@reduxjs/toolkit';
import {
  type Dossier,
  DOSSIERS_A_CALL,
  MAX_RECENT_SUBJECTS,
  type OfflineSubject,
} from '../../domain/offline';
import type { Page } from '../../domain/paging';
import type { NamedSubject, Subject } from '../../domain/subjects';
import { HOUR } from '../../domain/time';
import { callServer } from '../services/http';
import { cachedKeys, readCached, writeCached, writeManyCached } from '../services/offlineCache';
import { cacheKey } from './api';
import type { AppThunk } from './reducer';
import type { SessionState } from './session';
import { WORK_KINDS, workRequest } from './subjectWorkApi';

/** A ship moves on even when the team's work on her does not change. */
const FRESH_FOR_MS = 6 * HOUR;

export type SavedSubject = NamedSubject & Pick<OfflineSubject, 'reason'>;
/** By subject id. */
type Stamps = Record<string, { revision: number; at: number } | undefined>;

const ownKey = (session: SessionState, url: 'recent' | 'wanted' | 'stamps') =>
  cacheKey(session, { url });

const detailKey = (session: SessionState, { subjectType, subjectId }: Subject) =>
  cacheKey(session, { url: `/${subjectType}s/${subjectId}` });

const readRecent = async (session: SessionState) =>
  (await readCached<SavedSubject[]>(ownKey(session, 'recent'))) ?? [];

export const subjectOpened = createAction('savedSubjects/opened');

export const rememberSubject =
  (subject: NamedSubject): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { session } = getState();
    const others = (await readRecent(session)).filter(it => it.subjectId !== subject.subjectId);
    const recent = [{ ...subject, reason: 'recent' }, ...others].slice(0, MAX_RECENT_SUBJECTS);
    await writeCached(ownKey(session, 'recent'), recent);
    dispatch(subjectOpened());
  };

/** The vessels and ports that will open with no connection: assigned, then recent, then listed. */
export const readSavedSubjects =
  (): AppThunk<Promise<SavedSubject[]>> => async (_dispatch, getState) => {
    const { session } = getState();
    const wanted = (await readCached<OfflineSubject[]>(ownKey(session, 'wanted'))) ?? [];
    const assigned = wanted.filter(subject => subject.reason === 'assigned');
    const unlisted = new Set(await cachedKeys());
    return [...assigned, ...(await readRecent(session)), ...wanted].filter(subject =>
      unlisted.delete(detailKey(session, subject)),
    );
  };

/** A dossier's parts, under the keys at which the screens' own queries will look for them. */
const answersIn = (session: SessionState, dossier: Dossier) => [
  [detailKey(session, dossier), dossier.detail],
  ...WORK_KINDS.map(kind => [cacheKey(session, workRequest(kind, dossier)), dossier[kind]]),
];

async function post<Item>(session: SessionState, url: string, data: object): Promise<Item[]> {
  return (await callServer<Page<Item>>(session, { method: 'POST', url, data })).items;
}

/** Asks which subjects to keep, then fetches only those that have changed, several to a call. */
export const refreshSavedSubjects = (): AppThunk<Promise<void>> => async (_dispatch, getState) => {
  const { session } = getState();
  const signedIn = () => getState().session.token === session.token;
  const recent = await readRecent(session);
  const wanted = await post<OfflineSubject>(session, '/offline/subjects', { recent });
  if (!signedIn()) return;
  await writeCached(ownKey(session, 'wanted'), wanted);

  const before = (await readCached<Stamps>(ownKey(session, 'stamps'))) ?? {};
  const stamps: Stamps = Object.fromEntries(wanted.map(it => [it.subjectId, before[it.subjectId]]));
  const present = new Set(await cachedKeys());
  const outdated = wanted.filter(subject => {
    const stamp = stamps[subject.subjectId];
    const current = stamp?.revision === subject.revision && Date.now() - stamp.at < FRESH_FOR_MS;
    return !current || !present.has(detailKey(session, subject));
  });

  while (outdated.length > 0) {
    const subjects = outdated.splice(0, DOSSIERS_A_CALL);
    const dossiers = await post<Dossier>(session, '/offline/dossiers', { subjects });
    if (!signedIn()) return;
    for (const { subjectId, revision } of subjects)
      stamps[subjectId] = { revision, at: Date.now() };
    await writeManyCached({
      ...Object.fromEntries(dossiers.flatMap(dossier => answersIn(session, dossier))),
      [ownKey(session, 'stamps')]: stamps,
    });
  }
};
