import type { PastPrice, PortPrices } from '../../domain/bunkers/prices';
import type { Page } from '../../domain/paging';
import { api } from './api';

const bunkersApi = api.injectEndpoints({
  endpoints: build => ({
    portPrices: build.query<PortPrices, string>({
      query: locode => `/ports/${locode}/bunkers`,
      providesTags: ['bunkers'],
      extraOptions: { keepOffline: true },
    }),
    pastPrices: build.query<Page<PastPrice>, string>({
      query: locode => `/ports/${locode}/bunkers/history`,
      providesTags: ['bunkers'],
    }),
  }),
});

export const { usePortPricesQuery, usePastPricesQuery } = bunkersApi;
