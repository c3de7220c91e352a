import type { CallReport } from '../../domain/callReport';
import type { Note, NoteChange } from '../../domain/notes';
import type { Page } from '../../domain/paging';
import type { Contact, ContactDetails, TeamDocument } from '../../domain/records';
import type { Subject } from '../../domain/subjects';
import type { Task, TaskPlan } from '../../domain/tasks';
import { api, byCursor, changes, type Cursor } from './api';

export const WORK_KINDS = ['notes', 'contacts', 'documents', 'tasks'] as const;
type WorkKind = (typeof WORK_KINDS)[number];

/** Without a subject, the whole team's. */
interface WorkFilter extends Partial<Subject> {
  status?: 'done';
  assigneeId?: string;
}

export function workRequest(kind: WorkKind, filter: WorkFilter, cursor: Cursor = null) {
  const { subjectType, subjectId, status, assigneeId } = filter;
  return { url: `/${kind}`, params: { subjectType, subjectId, status, assigneeId, cursor } };
}

const pagesOf = (kind: WorkKind) => ({
  infiniteQueryOptions: byCursor,
  query: ({ queryArg, pageParam }: { queryArg: WorkFilter; pageParam: Cursor }) =>
    workRequest(kind, queryArg, pageParam),
  providesTags: [kind],
  extraOptions: { keepOffline: true },
});

/** Creates a record or, given its id, replaces it. */
const saving = (kind: WorkKind) => ({
  query: ({ id, ...data }: { id?: string }) =>
    id ? { method: 'PUT', url: `/${kind}/${id}`, data } : { method: 'POST', url: `/${kind}`, data },
  invalidatesTags: changes(kind),
});

const patching = (kind: WorkKind) => ({
  query: ({ id, ...data }: { id: string }) => ({ method: 'PATCH', url: `/${kind}/${id}`, data }),
  invalidatesTags: changes(kind),
});

const deleting = (kind: WorkKind) => ({
  query: (id: string) => ({ method: 'DELETE', url: `/${kind}/${id}` }),
  invalidatesTags: changes(kind),
});

export interface ReportChoice {
  id: string;
  visitAt: string;
  portNotes: boolean;
}

export function reportPath({ id, visitAt, portNotes }: ReportChoice, ending = ''): string {
  const visit = `/vessels/${encodeURIComponent(id)}/visits/${encodeURIComponent(visitAt)}`;
  return `${visit}/report${ending}?portNotes=${portNotes}`;
}

/** The team's own work on vessels, ports and lists. */
export const subjectWorkApi = api.injectEndpoints({
  endpoints: build => ({
    notes: build.infiniteQuery<Page<Note>, WorkFilter, Cursor>(pagesOf('notes')),
    note: build.query<Note, string>({
      query: id => `/notes/${encodeURIComponent(id)}`,
      providesTags: ['notes'],
      keepUnusedDataFor: 0,
    }),
    editNote: build.mutation<Note, NoteChange & { id: string }>(patching('notes')),
    deleteNote: build.mutation<void, string>(deleting('notes')),

    contacts: build.infiniteQuery<Page<Contact>, Subject, Cursor>(pagesOf('contacts')),
    saveContact: build.mutation<Contact, Subject & ContactDetails & { id?: string }>(
      saving('contacts'),
    ),
    deleteContact: build.mutation<void, string>(deleting('contacts')),

    documents: build.infiniteQuery<Page<TeamDocument>, Subject, Cursor>(pagesOf('documents')),
    addDocument: build.mutation<TeamDocument, Subject & { storageKey: string; id?: never }>(
      saving('documents'),
    ),
    renameDocument: build.mutation<TeamDocument, { id: string; fileName: string }>(
      patching('documents'),
    ),
    deleteDocument: build.mutation<void, string>(deleting('documents')),

    tasks: build.infiniteQuery<Page<Task>, WorkFilter, Cursor>(pagesOf('tasks')),
    saveTask: build.mutation<Task, Omit<TaskPlan, 'subjectType'> & Subject & { id?: string }>(
      saving('tasks'),
    ),
    reopenTask: build.mutation<void, string>({
      query: id => ({ method: 'POST', url: `/tasks/${id}/reopen` }),
      invalidatesTags: changes('tasks'),
    }),
    deleteTask: build.mutation<void, string>(deleting('tasks')),

    callReport: build.query<CallReport, ReportChoice>({
      query: choice => reportPath(choice),
      providesTags: ['notes', 'tasks'],
    }),
  }),
});

export const {
  useNotesInfiniteQuery,
  useNoteQuery,
  useEditNoteMutation,
  useDeleteNoteMutation,
  useContactsInfiniteQuery,
  useSaveContactMutation,
  useDeleteContactMutation,
  useDocumentsInfiniteQuery,
  useAddDocumentMutation,
  useRenameDocumentMutation,
  useDeleteDocumentMutation,
  useTasksInfiniteQuery,
  useSaveTaskMutation,
  useReopenTaskMutation,
  useDeleteTaskMutation,
  useCallReportQuery,
} = subjectWorkApi;
