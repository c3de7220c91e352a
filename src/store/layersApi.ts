import type { Constraint, ConstraintQuery, LayerStatus } from '../../domain/layers/layer';
import type { Page } from '../../domain/paging';
import { api } from './api';

const layersApi = api.injectEndpoints({
  endpoints: build => ({
    layers: build.query<LayerStatus[], void>({
      query: () => '/layers',
      transformResponse: (page: Page<LayerStatus>) => page.items,
      providesTags: ['layers'],
      extraOptions: { keepOffline: true },
    }),
    constraints: build.query<Constraint[], ConstraintQuery>({
      query: params => ({ url: '/layers/at', params }),
      transformResponse: (page: Page<Constraint>) => page.items,
      providesTags: ['layers'],
    }),
  }),
});

export const { useLayersQuery, useConstraintsQuery } = layersApi;
