import * as z from 'zod';
import { newNoteSchema, noteChangeSchema, noteIdSchema, noteSchema } from '../../../domain/notes';
import { pageOf, pageQuerySchema } from '../../../domain/paging';
import { subjectSchema } from '../../../domain/subjects';
import { route } from '../../core/http/route';
import { readCursor } from '../../core/paging';
import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';
import { findNote } from './queries';
import { describeNote, pageOfNotes, requireLiving, subjectInQuery } from './read';
import { deleteNote, editNote, postNote } from './write';

const noteParams = z.object({ id: noteIdSchema });
const notesQuery = pageQuerySchema.extend(subjectSchema.partial().shape);

export function notesFeature(services: Services): Feature {
  const routes = [
    route(
      'GET /notes',
      {
        summary: "A subject's notes or, with none named, the Team feed. Last to arrive first",
        access: 'member',
        query: notesQuery,
        answer: pageOf(noteSchema),
      },
      async ({ caller: { teamId }, query }) => {
        const subject = await subjectInQuery(services, teamId, query);
        const before = readCursor(query.cursor, z.int());
        return pageOfNotes(services, teamId, { subject, before });
      },
    ),

    route(
      'POST /notes',
      { summary: 'Post a note', access: 'member', body: newNoteSchema, answer: noteSchema },
      ({ caller, body }) => postNote(services, caller, body),
    ),

    route(
      'GET /notes/:id',
      { summary: 'A note', access: 'member', params: noteParams, answer: noteSchema },
      async ({ caller, params }) => {
        const found = await findNote(services.db, caller.teamId, params.id);
        return describeNote(services, requireLiving(found));
      },
    ),

    route(
      'PATCH /notes/:id',
      {
        summary: "Change a note's text or photos",
        access: 'member',
        params: noteParams,
        body: noteChangeSchema,
        answer: noteSchema,
      },
      ({ caller, params, body }) => editNote(services, caller, params.id, body),
    ),

    route(
      'DELETE /notes/:id',
      { summary: 'Delete a note and its photos', access: 'member', params: noteParams },
      ({ caller, params }) => deleteNote(services, caller, params.id),
    ),
  ];
  return { routes };
}
