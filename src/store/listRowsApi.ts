import type { ListItem } from '../../domain/lists';
import type { Page } from '../../domain/paging';
import { api, byCursor, type Cursor } from './api';

interface Wanted {
  listId: string;
  sort?: string;
  order?: string;
}

export const { useListRowsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listRows: build.infiniteQuery<Page<ListItem>, Wanted, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: { listId, ...order }, pageParam }) => ({
        url: `/lists/${listId}/items`,
        params: { ...order, cursor: pageParam },
      }),
      providesTags: ['lists', 'fields'],
      extraOptions: { keepOffline: true },
    }),
  }),
});
