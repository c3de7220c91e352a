import type { ListItem } from '../../domain/lists';
import type { Page } from '../../domain/paging';
import { api, byCursor, type Cursor } from './api';

interface Wanted {
  listId: string;
  sort?: string;
  order?: string;
  forecast?: boolean;
}

export const { useListRowsInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    listRows: build.infiniteQuery<Page<ListItem>, Wanted, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: { listId, ...wanted }, pageParam }) => ({
        url: `/lists/${listId}/items`,
        params: { ...wanted, cursor: pageParam },
      }),
      providesTags: ['lists', 'fields'],
      extraOptions: { keepOffline: true },
    }),
  }),
});
