import type { FilterParams } from '../../domain/vessels/filters';
import type { VesselResults } from '../../domain/vessels/search';
import type { VesselDetail } from '../../domain/vessels/vessel';
import { api, byCursor, type Cursor } from './api';

export const vesselsApi = api.injectEndpoints({
  endpoints: build => ({
    vessel: build.query<VesselDetail, string>({
      query: id => `/vessels/${encodeURIComponent(id)}`,
      providesTags: ['vessels'],
      extraOptions: { keepOffline: true },
    }),
    vesselSearch: build.infiniteQuery<VesselResults, FilterParams, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: '/vessels/search',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['vessels', 'fields'],
    }),
  }),
});

export const { useVesselQuery, useVesselSearchInfiniteQuery } = vesselsApi;
