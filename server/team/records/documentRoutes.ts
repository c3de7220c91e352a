import * as z from 'zod';
import { idParamsSchema } from '../../../domain/input';
import { pageOf, pageQuerySchema } from '../../../domain/paging';
import {
  documentNameSchema,
  documentSchema,
  newDocumentSchema,
  recordSubjectSchema,
  type TeamDocument,
} from '../../../domain/records';
import { inTransaction } from '../../core/database';
import { notFound } from '../../core/errors';
import { route } from '../../core/http/route';
import { readCursor } from '../../core/paging';
import type { Services } from '../../maritime/services';
import { attach, removeDisowned } from '../media/attachments';
import { dropUse } from '../media/queries';
import { announceWork } from '../offline/announce';
import { requireSubject } from '../subjects';
import * as queries from './queries';

export function documentRoutes(services: Services) {
  const { db } = services;

  async function announce(changed: TeamDocument | undefined): Promise<TeamDocument> {
    if (!changed) throw notFound('Document');
    await announceWork(services, 'document:changed', changed);
    return changed;
  }

  return [
    route(
      'GET /documents',
      {
        summary: "A vessel's or port's documents, newest first",
        access: 'member',
        query: recordSubjectSchema.extend(pageQuerySchema.shape),
        answer: pageOf(documentSchema),
      },
      async ({ caller: { teamId }, query }) => {
        const subject = await requireSubject(services, teamId, query);
        return queries.pageOfDocuments(db, teamId, subject, readCursor(query.cursor, z.int()));
      },
    ),

    route(
      'POST /documents',
      {
        summary: 'Attach an upload to a vessel or port',
        access: 'admin',
        body: newDocumentSchema,
        answer: documentSchema,
      },
      async ({ caller, body }) => {
        const subject = await requireSubject(services, caller.teamId, body);
        const added = await inTransaction(db, async tx => {
          const [upload] = await attach(tx, caller.teamId, [body.storageKey]);
          return queries.insertDocument(tx, caller, { ...upload, ...body, ...subject });
        });
        return announce(added);
      },
    ),

    route(
      'PATCH /documents/:id',
      {
        summary: 'Rename a document',
        access: 'admin',
        params: idParamsSchema,
        body: documentNameSchema,
        answer: documentSchema,
      },
      async ({ caller, params, body }) =>
        announce(await queries.renameDocument(db, caller.teamId, params.id, body.fileName)),
    ),

    route(
      'DELETE /documents/:id',
      { summary: 'Delete a document and its file', access: 'admin', params: idParamsSchema },
      async ({ caller, params }) => {
        const deleted = await inTransaction(db, async tx => {
          const found = await queries.deleteDocument(tx, caller.teamId, params.id);
          if (found) await dropUse(tx, [found.storageKey]);
          return found;
        });
        const { storageKey } = await announce(deleted);
        await removeDisowned(services, [storageKey]);
      },
    ),
  ];
}
