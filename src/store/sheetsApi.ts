import type { List } from '../../domain/lists';
import type { PreviewQuery, SheetImport, SheetPreview } from '../../domain/sheets';
import { MINUTE } from '../../domain/time';
import { api, changes } from './api';

const timeout = 2 * MINUTE;

export const sheetsApi = api.injectEndpoints({
  endpoints: build => ({
    previewSheet: build.mutation<
      SheetPreview,
      { content: ArrayBuffer | string; query: PreviewQuery }
    >({
      query: ({ content, query }) => ({
        method: 'POST',
        url: '/sheets/preview',
        params: query,
        data: content,
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout,
      }),
    }),
    importSheet: build.mutation<List, SheetImport>({
      query: data => ({ method: 'POST', url: '/sheets/import', data, timeout }),
      invalidatesTags: changes('lists', 'fields'),
    }),
  }),
});

export const { usePreviewSheetMutation, useImportSheetMutation } = sheetsApi;
