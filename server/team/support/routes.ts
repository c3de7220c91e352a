import * as z from 'zod';
import { idParamsSchema } from '../../../domain/input';
import { pageOf, pageQuerySchema } from '../../../domain/paging';
import {
  chatThreadSchema,
  newSupportMessageSchema,
  supportMessageSchema,
  supportPageSchema,
  supportReplySchema,
} from '../../../domain/support';
import { conflict } from '../../core/errors';
import { route } from '../../core/http/route';
import { readCursor, toPage } from '../../core/paging';
import type { Core, Feature } from '../../core/services';
import { deskMail, requireThread, SUPPORT_MESSAGE } from './desk';
import * as queries from './queries';

export function supportFeature({ db, log, mailer, rooms, settings, signals }: Core): Feature {
  const deskConfigured = Boolean(settings.SUPPORT_EMAIL || settings.OPERATOR_TOKEN);

  // A signal, because a reply may come from a command, which has no sockets.
  signals.on(SUPPORT_MESSAGE, async threadId => {
    const thread = threadId && (await queries.findThread(db, threadId));
    if (thread) rooms.toMemberHere(thread, 'support:message', { threadId });
  });

  async function messagePage(threadId: string, cursor: string | undefined) {
    const found = await queries.listMessages(db, threadId, readCursor(cursor, z.int()));
    return toPage(found, last => last.position);
  }

  async function mailDesk(threadId: string, text: string) {
    if (!settings.SUPPORT_EMAIL) return;
    const mail = deskMail(settings.SUPPORT_EMAIL, await requireThread(db, threadId), text);
    // The message is stored, so the user need not wait for the mail server or hear of its failure.
    mailer.send(mail).catch(err => log.error({ err, threadId }, 'support mail failed'));
  }

  const routes = [
    route(
      'GET /support/messages',
      {
        summary: 'My thread with the support desk, newest first',
        access: 'member',
        query: pageQuerySchema,
        answer: supportPageSchema,
      },
      async ({ caller, query }) => ({
        ...(await messagePage(await queries.threadIdOf(db, caller), query.cursor)),
        deskConfigured,
      }),
    ),

    route(
      'POST /support/messages',
      {
        summary: 'Write to the support desk',
        access: 'member',
        body: newSupportMessageSchema,
        answer: supportMessageSchema,
      },
      async ({ caller, body }) => {
        if (!deskConfigured) throw conflict('This server has no support desk', 'no_desk');
        const threadId = await queries.threadIdOf(db, caller);
        const { isNew, message } = await queries.addMessage(db, threadId, body);
        if (isNew) await mailDesk(threadId, message.text);
        await signals.send(SUPPORT_MESSAGE, threadId);
        return message;
      },
    ),

    route(
      'GET /operator/support/threads',
      {
        summary: 'Support threads, latest first',
        access: 'operator',
        query: pageQuerySchema,
        answer: pageOf(chatThreadSchema),
      },
      async ({ query }) =>
        toPage(
          await queries.listThreads(db, readCursor(query.cursor, z.int())),
          last => last.lastPosition,
        ),
    ),

    route(
      'GET /operator/support/threads/:id/messages',
      {
        summary: "A thread's messages, newest first",
        access: 'operator',
        params: idParamsSchema,
        query: pageQuerySchema,
        answer: pageOf(supportMessageSchema),
      },
      async ({ params, query }) => {
        await requireThread(db, params.id);
        return messagePage(params.id, query.cursor);
      },
    ),

    route(
      'POST /operator/support/threads/:id/messages',
      {
        summary: 'Answer a thread',
        access: 'operator',
        params: idParamsSchema,
        body: supportReplySchema,
        answer: supportMessageSchema,
      },
      async ({ params, body }) => {
        await requireThread(db, params.id);
        const { message } = await queries.addMessage(db, params.id, body);
        await signals.send(SUPPORT_MESSAGE, params.id);
        return message;
      },
    ),
  ];
  return { routes };
}
