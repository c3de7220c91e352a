import type { Field, FieldChange, FieldValues, NewField, ValuesChange } from '../../domain/fields';
import type { Page } from '../../domain/paging';
import type { Subject } from '../../domain/subjects';
import { api, changes } from './api';

export const fieldsApi = api.injectEndpoints({
  endpoints: build => ({
    fields: build.query<Field[], void>({
      query: () => '/fields',
      transformResponse: (page: Page<Field>) => page.items,
      providesTags: ['fields'],
      extraOptions: { keepOffline: true },
    }),
    fieldValues: build.query<{ values: FieldValues }, Subject>({
      query: ({ subjectType, subjectId }) => ({
        url: '/field-values',
        params: { subjectType, subjectId },
      }),
      providesTags: ['fields'],
      extraOptions: { keepOffline: true },
    }),
    createField: build.mutation<Field, NewField>({
      query: data => ({ method: 'POST', url: '/fields', data }),
      invalidatesTags: changes('fields'),
    }),
    changeField: build.mutation<Field, FieldChange & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/fields/${id}`, data }),
      invalidatesTags: changes('fields'),
    }),
    deleteField: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/fields/${id}` }),
      invalidatesTags: changes('fields'),
    }),
    fillFields: build.mutation<unknown, Subject & Pick<ValuesChange, 'values'>>({
      query: data => ({ method: 'PATCH', url: '/field-values', data }),
      invalidatesTags: changes('fields'),
    }),
  }),
});

export const {
  useFieldsQuery,
  useFieldValuesQuery,
  useCreateFieldMutation,
  useChangeFieldMutation,
  useDeleteFieldMutation,
  useFillFieldsMutation,
} = fieldsApi;
