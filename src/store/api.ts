import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { type Topic, TOPICS } from '../../domain/events';
import type { Page } from '../../domain/paging';
import { type Failure, isUnreachable } from '../services/failure';
import { callServer, type HttpRequest } from '../services/http';
import { readCached, writeCached } from '../services/offlineCache';
import { type ConnectionState, serverLost } from './connection';
import { type SessionState, signedOut } from './session';

interface Options {
  /** Keeps the last answer on the device, and gives that when the server cannot be reached. */
  keepOffline?: boolean;
}

/** Where an answer is kept on the device. */
export const cacheKey = ({ user, teamId }: SessionState, { url, params }: HttpRequest): string =>
  [user?.id, teamId, url, JSON.stringify(params)].join(' ');

const baseQuery: BaseQueryFn<HttpRequest | string, unknown, Failure, Options> = async (
  wanted,
  { getState, dispatch, signal },
  options,
) => {
  const state = () => getState() as { session: SessionState; connection: ConnectionState };
  const { session, connection } = state();
  const sameSession = () => state().session.token === session.token;
  const request = typeof wanted === 'string' ? { url: wanted } : wanted;
  const key = cacheKey(session, request);
  const readKept = () => (options?.keepOffline ? readCached(key) : undefined);

  const kept = connection.reachable ? undefined : await readKept();
  if (kept !== undefined) return { data: kept };

  try {
    const data = await callServer(session, { ...request, signal });
    if (options?.keepOffline && sameSession()) void writeCached(key, data);
    return { data };
  } catch (thrown) {
    const error = thrown as Failure;
    if (signal.aborted) return { error };
    if (error.status === 401 && session.token && sameSession()) dispatch(signedOut());
    if (error.code === 'not_a_member') dispatch(api.util.invalidateTags(['me']));
    if (!isUnreachable(error)) return { error };
    if (session.token && state().connection.reachable) dispatch(serverLost());
    const data = await readKept();
    return data === undefined ? { error } : { data };
  }
};

/** Each feature adds its endpoints with `api.injectEndpoints`, tagged with the topics they show. */
export const api = createApi({
  baseQuery,
  tagTypes: TOPICS,
  refetchOnMountOrArgChange: 15,
  endpoints: () => ({}),
});

export type Cursor = string | null;

/** The `infiniteQueryOptions` of any `{items, next}` collection. */
export const byCursor = {
  initialPageParam: null as Cursor,
  getNextPageParam: (page: Page<unknown>) => page.next,
};

/** The `invalidatesTags` of a mutation: a failed one has changed nothing. */
export const changes =
  (...topics: Topic[]) =>
  (_answer: unknown, error: unknown) =>
    error ? [] : topics;
