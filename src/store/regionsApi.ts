import type { NewRegion, Region, RegionSummary } from '../../domain/alerts/regions';
import type { Page } from '../../domain/paging';
import { api, byCursor, changes, type Cursor } from './api';

const regionsApi = api.injectEndpoints({
  endpoints: build => ({
    regions: build.infiniteQuery<Page<RegionSummary>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: '/regions',
        params: { q: queryArg, cursor: pageParam },
      }),
      providesTags: ['regions', 'layers'],
    }),
    region: build.query<Region, string>({
      query: id => `/regions/${encodeURIComponent(id)}`,
      providesTags: ['regions'],
    }),
    saveRegion: build.mutation<Region, NewRegion & { id?: string }>({
      query: ({ id, ...data }) =>
        id
          ? { method: 'PUT', url: `/regions/${id}`, data }
          : { method: 'POST', url: '/regions', data },
      invalidatesTags: changes('regions', 'rules'),
    }),
    deleteRegion: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/regions/${id}` }),
      invalidatesTags: changes('regions', 'rules'),
    }),
  }),
});

export const {
  useRegionsInfiniteQuery,
  useRegionQuery,
  useSaveRegionMutation,
  useDeleteRegionMutation,
} = regionsApi;
