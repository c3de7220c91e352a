import type { NewSupportMessage, SupportMessage, SupportPage } from '../../domain/support';
import { api, byCursor, changes, type Cursor } from './api';

export const { useSupportThreadInfiniteQuery, useWriteToSupportMutation } = api.injectEndpoints({
  endpoints: build => ({
    supportThread: build.infiniteQuery<SupportPage, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({ url: '/support/messages', params: { cursor: pageParam } }),
      providesTags: ['support'],
      extraOptions: { keepOffline: true },
    }),
    writeToSupport: build.mutation<SupportMessage, NewSupportMessage>({
      query: data => ({ method: 'POST', url: '/support/messages', data }),
      invalidatesTags: changes('support'),
    }),
  }),
});
