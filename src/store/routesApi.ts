import type { RouteRequest, RouteResult } from '../../domain/routes/route';
import { api } from './api';

export const { useRouteQuery } = api.injectEndpoints({
  endpoints: build => ({
    route: build.query<RouteResult, RouteRequest>({
      query: data => ({ url: '/routes', method: 'POST', data }),
      providesTags: ['layers'],
      // The ship and the clock move on, so the same question is always asked afresh.
      keepUnusedDataFor: 0,
    }),
  }),
});
