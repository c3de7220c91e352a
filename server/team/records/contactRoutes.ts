import * as z from 'zod';
import { idParamsSchema, idSchema } from '../../../domain/input';
import { pageOf, pageQuerySchema } from '../../../domain/paging';
import {
  type Contact,
  contactDetailsSchema,
  contactSchema,
  newContactSchema,
  recordSubjectSchema,
} from '../../../domain/records';
import { notFound } from '../../core/errors';
import { route } from '../../core/http/route';
import { readCursor } from '../../core/paging';
import type { Services } from '../../maritime/services';
import { announceWork } from '../offline/announce';
import { requireSubject } from '../subjects';
import * as queries from './queries';

export function contactRoutes(services: Services) {
  const { db } = services;

  async function announce(changed: Contact | undefined): Promise<Contact> {
    if (!changed) throw notFound('Contact');
    await announceWork(services, 'contact:changed', changed);
    return changed;
  }

  return [
    route(
      'GET /contacts',
      {
        summary: "A vessel's or port's contacts, by name",
        access: 'member',
        query: recordSubjectSchema.extend(pageQuerySchema.shape),
        answer: pageOf(contactSchema),
      },
      async ({ caller: { teamId }, query }) => {
        const subject = await requireSubject(services, teamId, query);
        const after = readCursor(query.cursor, z.tuple([z.string(), idSchema]));
        return queries.pageOfContacts(db, teamId, subject, after);
      },
    ),

    route(
      'POST /contacts',
      { summary: 'Add a contact', access: 'admin', body: newContactSchema, answer: contactSchema },
      async ({ caller: { teamId }, body }) => {
        const subject = await requireSubject(services, teamId, body);
        return announce(await queries.insertContact(db, teamId, { ...body, ...subject }));
      },
    ),

    route(
      'PUT /contacts/:id',
      {
        summary: "Replace a contact's details",
        access: 'admin',
        params: idParamsSchema,
        body: contactDetailsSchema,
        answer: contactSchema,
      },
      async ({ caller, params, body }) =>
        announce(await queries.updateContact(db, caller.teamId, params.id, body)),
    ),

    route(
      'DELETE /contacts/:id',
      { summary: 'Delete a contact', access: 'admin', params: idParamsSchema },
      async ({ caller, params }) => {
        await announce(await queries.deleteContact(db, caller.teamId, params.id));
      },
    ),
  ];
}
