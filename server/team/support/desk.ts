import { idSchema } from '../../../domain/input';
import type { ChatThread } from '../../../domain/support';
import type { Db } from '../../core/database';
import { notFound } from '../../core/errors';
import type { Mail } from '../../core/mail';
import { findThread } from './queries';

/** The signal sent, with the thread's id, when it has a new message. */
export const SUPPORT_MESSAGE = 'support';

export async function requireThread(db: Db, threadId: string): Promise<ChatThread> {
  const thread = idSchema.safeParse(threadId).success && (await findThread(db, threadId));
  if (!thread) throw notFound('Thread');
  return thread;
}

export const deskMail = (to: string, thread: ChatThread, text: string): Mail => ({
  to,
  subject: `Support: ${thread.userName}, ${thread.teamName}`,
  text:
    `${thread.userName} <${thread.userEmail}> wrote:\n\n${text.replace(/^/gm, '> ')}\n\n` +
    'Answer from the support console, or on the server with:\n' +
    `npm run operator -- support ${thread.externalThreadId} "Your reply"\n`,
});
