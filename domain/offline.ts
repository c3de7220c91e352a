import * as z from 'zod';
import { noteSchema } from './notes';
import { pageOf } from './paging';
import { portDetailSchema } from './ports/port';
import { contactSchema, documentSchema, recordSchema, recordSubjectSchema } from './records';
import { taskSchema } from './tasks';
import { vesselDetailSchema } from './vessels/vessel';

export const MAX_OFFLINE_SUBJECTS = 300;
export const MAX_RECENT_SUBJECTS = 30;
export const DOSSIERS_A_CALL = 20;

export const offlineSubjectSchema = recordSchema.omit({ id: true, teamId: true }).extend({
  subjectName: z.string(),
  reason: z.enum(['assigned', 'recent', 'listed']),
  revision: z.number().describe("Changes with the team's work on the subject"),
});
export type OfflineSubject = z.infer<typeof offlineSubjectSchema>;

export const recentSubjectsSchema = z.object({
  recent: z.array(recordSubjectSchema).max(MAX_RECENT_SUBJECTS).default([]),
});

export const dossierRequestSchema = z.object({
  subjects: z.array(recordSubjectSchema).max(DOSSIERS_A_CALL),
});

/** What an agent needs of a vessel or port with no signal. Each part is as its own route gives it. */
export const dossierSchema = recordSchema.omit({ id: true, teamId: true }).extend({
  detail: z.union([vesselDetailSchema, portDetailSchema]),
  notes: pageOf(noteSchema),
  contacts: pageOf(contactSchema),
  documents: pageOf(documentSchema),
  tasks: pageOf(taskSchema),
});
export type Dossier = z.infer<typeof dossierSchema>;
