import type { AlertEvent, MarkRead } from '../../domain/alerts/events';
import type { AlertRule, NewRule } from '../../domain/alerts/rules';
import type { Page } from '../../domain/paging';
import { api, byCursor, changes, type Cursor } from './api';

const alertsApi = api.injectEndpoints({
  endpoints: build => ({
    rules: build.infiniteQuery<Page<AlertRule>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({ url: '/alerts', params: { cursor: pageParam } }),
      providesTags: ['rules'],
      extraOptions: { keepOffline: true },
    }),
    rule: build.query<AlertRule, string>({
      query: id => `/alerts/${encodeURIComponent(id)}`,
      // The editor starts from this answer, so it must not be an old one.
      keepUnusedDataFor: 0,
    }),
    saveRule: build.mutation<AlertRule, NewRule & { id?: string }>({
      query: ({ id, ...data }) =>
        id
          ? { method: 'PUT', url: `/alerts/${id}`, data }
          : { method: 'POST', url: '/alerts', data },
      invalidatesTags: changes('rules'),
    }),
    switchRule: build.mutation<AlertRule, Pick<AlertRule, 'id' | 'enabled'>>({
      query: ({ id, enabled }) => ({ method: 'PATCH', url: `/alerts/${id}`, data: { enabled } }),
      invalidatesTags: changes('rules'),
    }),
    deleteRule: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/alerts/${id}` }),
      invalidatesTags: changes('rules'),
    }),
    alertEvents: build.infiniteQuery<Page<AlertEvent>, { unread: boolean }, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: '/alerts/events',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['alertEvents'],
      extraOptions: { keepOffline: true },
    }),
    unreadAlerts: build.query<{ count: number }, void>({
      query: () => '/alerts/events/unread',
      providesTags: ['alertEvents'],
      extraOptions: { keepOffline: true },
    }),
    markAlertsRead: build.mutation<void, MarkRead>({
      query: data => ({ method: 'POST', url: '/alerts/events/read', data }),
      invalidatesTags: changes('alertEvents'),
    }),
  }),
});

export const {
  useRulesInfiniteQuery,
  useRuleQuery,
  useSaveRuleMutation,
  useSwitchRuleMutation,
  useDeleteRuleMutation,
  useAlertEventsInfiniteQuery,
  useUnreadAlertsQuery,
  useMarkAlertsReadMutation,
} = alertsApi;
