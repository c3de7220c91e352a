import type { List, ListChange, ListType, NewList } from '../../domain/lists';
import type { Page } from '../../domain/paging';
import { api, byCursor, changes, type Cursor } from './api';

const withoutItems = { items: false };

export const listsApi = api.injectEndpoints({
  endpoints: build => ({
    lists: build.infiniteQuery<Page<List>, { type?: ListType; holding?: string }, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: '/lists',
        params: { ...withoutItems, ...queryArg, cursor: pageParam },
      }),
      providesTags: ['lists'],
      extraOptions: { keepOffline: true },
    }),
    list: build.query<List, string>({
      query: id => ({ url: `/lists/${encodeURIComponent(id)}`, params: withoutItems }),
      providesTags: ['lists'],
      extraOptions: { keepOffline: true },
    }),
    createList: build.mutation<List, NewList>({
      query: data => ({ method: 'POST', url: '/lists', data }),
      invalidatesTags: changes('lists'),
    }),
    changeList: build.mutation<List, ListChange & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/lists/${id}`, data }),
      invalidatesTags: changes('lists'),
    }),
    deleteList: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/lists/${id}` }),
      invalidatesTags: changes('lists', 'rules'),
    }),
    addListItem: build.mutation<void, { listId: string; itemId: string }>({
      query: ({ listId, itemId }) => ({
        method: 'POST',
        url: `/lists/${listId}/items`,
        data: { itemIds: [itemId] },
      }),
      invalidatesTags: changes('lists'),
    }),
    removeListItem: build.mutation<void, { listId: string; itemId: string }>({
      query: ({ listId, itemId }) => ({
        method: 'DELETE',
        url: `/lists/${listId}/items/${itemId}`,
      }),
      invalidatesTags: changes('lists'),
    }),
  }),
});

export const {
  useListsInfiniteQuery,
  useListQuery,
  useCreateListMutation,
  useChangeListMutation,
  useDeleteListMutation,
  useAddListItemMutation,
  useRemoveListItemMutation,
} = listsApi;
