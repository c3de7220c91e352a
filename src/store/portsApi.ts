import type { Page } from '../../domain/paging';
import type { PortCall } from '../../domain/ports/calls';
import type { Port, PortDetail } from '../../domain/ports/port';
import { api, byCursor, type Cursor } from './api';

export const portPath = (locode: string) => `/ports/${encodeURIComponent(locode)}`;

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
  }),
});

export const { usePortQuery, usePortSearchInfiniteQuery, usePortCallsInfiniteQuery } = portsApi;
