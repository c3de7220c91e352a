import type {
  NewPerformance,
  NewRates,
  Performance,
  Quote,
  Rates,
} from '../../domain/costs/teamFigures';
import type { Page } from '../../domain/paging';
import { api, changes } from './api';

type QuoteKey = Pick<Quote, 'locode' | 'grade'>;

const quoteUrl = ({ locode, grade }: QuoteKey) => `/ports/${locode}/quotes/${grade}`;
const performanceUrl = (vesselId: string) => `/vessels/${encodeURIComponent(vesselId)}/performance`;

const costsApi = api.injectEndpoints({
  endpoints: build => ({
    quotes: build.query<Page<Quote>, string>({
      query: locode => `/ports/${locode}/quotes`,
      providesTags: ['costs'],
      extraOptions: { keepOffline: true },
    }),
    saveQuote: build.mutation<Quote, Quote>({
      query: data => ({ method: 'PUT', url: quoteUrl(data), data }),
      invalidatesTags: changes('costs'),
    }),
    deleteQuote: build.mutation<void, QuoteKey>({
      query: quote => ({ method: 'DELETE', url: quoteUrl(quote) }),
      invalidatesTags: changes('costs'),
    }),
    performance: build.query<{ performance: Performance | null }, string>({
      query: performanceUrl,
      providesTags: ['costs'],
      extraOptions: { keepOffline: true },
    }),
    savePerformance: build.mutation<Performance, NewPerformance & { vesselId: string }>({
      query: ({ vesselId, ...data }) => ({ method: 'PUT', url: performanceUrl(vesselId), data }),
      invalidatesTags: changes('costs'),
    }),
    deletePerformance: build.mutation<void, string>({
      query: vesselId => ({ method: 'DELETE', url: performanceUrl(vesselId) }),
      invalidatesTags: changes('costs'),
    }),
    rates: build.query<{ rates: Rates | null }, void>({
      query: () => '/allowance-rates',
      providesTags: ['costs'],
    }),
    saveRates: build.mutation<Rates, NewRates>({
      query: data => ({ method: 'PUT', url: '/allowance-rates', data }),
      invalidatesTags: changes('costs'),
    }),
  }),
});

export const {
  useQuotesQuery,
  useSaveQuoteMutation,
  useDeleteQuoteMutation,
  usePerformanceQuery,
  useSavePerformanceMutation,
  useDeletePerformanceMutation,
  useRatesQuery,
  useSaveRatesMutation,
} = costsApi;
