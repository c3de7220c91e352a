import type { Page } from '../../domain/paging';
import type { Expected, Queue, Reach } from '../../domain/ports/arrivals';
import type { PortCall } from '../../domain/ports/calls';
import type { Port, PortDetail } from '../../domain/ports/port';
import type { Traffic } from '../../domain/ports/traffic';
import { api, byCursor, type Cursor } from './api';

/** A port, and the parameters of a question about it. */
export type PortQuestion = { locode: string } & Record<string, string | undefined>;

export const portPath = (locode: string) => `/ports/${encodeURIComponent(locode)}`;

const pagesOf =
  (collection: string) =>
  ({
    queryArg: { locode, ...params },
    pageParam,
  }: {
    queryArg: PortQuestion;
    pageParam: Cursor;
  }) => ({
    url: `${portPath(locode)}/${collection}`,
    params: { ...params, cursor: pageParam },
  });

export const portsApi = api.injectEndpoints({
  endpoints: build => ({
    port: build.query<PortDetail, string>({
      query: portPath,
      providesTags: ['ports'],
      extraOptions: { keepOffline: true },
    }),
    portSearch: build.infiniteQuery<Page<Port>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: '/ports/search',
        params: { q: queryArg, cursor: pageParam },
      }),
      providesTags: ['ports'],
    }),
    portCalls: build.infiniteQuery<Page<PortCall>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: `/vessels/${queryArg}/port-calls`,
        params: { cursor: pageParam },
      }),
      providesTags: ['vessels'],
      extraOptions: { keepOffline: true },
    }),
    traffic: build.infiniteQuery<Traffic, PortQuestion, Cursor>({
      infiniteQueryOptions: byCursor,
      query: pagesOf('traffic'),
      providesTags: ['ports'],
      extraOptions: { keepOffline: true },
    }),
    expected: build.infiniteQuery<Expected, PortQuestion, Cursor>({
      infiniteQueryOptions: byCursor,
      query: pagesOf('expected'),
      providesTags: ['ports'],
      extraOptions: { keepOffline: true },
    }),
    anchorQueue: build.query<Queue, string>({
      query: locode => `${portPath(locode)}/queue`,
      providesTags: ['ports'],
      extraOptions: { keepOffline: true },
    }),
    reach: build.infiniteQuery<Reach, PortQuestion, Cursor>({
      infiniteQueryOptions: byCursor,
      query: pagesOf('reach'),
      providesTags: ['vessels', 'fields'],
    }),
    reachIds: build.query<string[], PortQuestion>({
      query: question =>
        pagesOf('reach')({ queryArg: { ...question, ids: 'true' }, pageParam: null }),
      transformResponse: (answer: Required<Reach>) => answer.vesselIds,
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  usePortQuery,
  usePortSearchInfiniteQuery,
  usePortCallsInfiniteQuery,
  useTrafficInfiniteQuery,
  useExpectedInfiniteQuery,
  useAnchorQueueQuery,
  useReachInfiniteQuery,
  useLazyReachIdsQuery,
} = portsApi;
