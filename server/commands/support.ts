import { supportReplySchema } from '../../domain/support';
import type { Db } from '../core/database';
import { parseInput } from '../core/http/route';
import { notifyServers } from '../core/signals';
import { requireThread, SUPPORT_MESSAGE } from '../team/support/desk';
import { addMessage, listMessages, listThreads } from '../team/support/queries';
import { type Command, withDatabase } from './command';

// Control characters in a user's text would otherwise drive the operator's terminal.
const print = (text: string) => console.log(text.replace(/[^\P{Cc}\n]/gu, ''));
const indent = (text: string) => text.replace(/^/gm, '    ');

async function printThreads(db: Db) {
  const threads = await listThreads(db);
  if (threads.length === 0) print('Nobody has written to the support desk.');
  for (const { externalThreadId, awaitingReply, userName, teamName, lastAt, lastText } of threads) {
    print(
      `${externalThreadId}  ${awaitingReply ? 'WAITING ' : 'answered'}  ${lastAt}  ${userName}, ${teamName}`,
    );
    print(indent(lastText.slice(0, 200)));
  }
}

async function printThread(db: Db, threadId: string, userName: string) {
  for (const { createdAt, agentName, text } of (await listMessages(db, threadId)).reverse()) {
    print(`${createdAt}  ${agentName ?? userName}\n${indent(text)}`);
  }
}

export const supportCommand: Command = {
  usage: 'support [THREAD ["REPLY" ["YOUR NAME"]]]',
  run: ([threadId, text, agentName]) =>
    withDatabase(async ({ db }) => {
      if (!threadId) return printThreads(db);
      const { userName } = await requireThread(db, threadId);
      if (text !== undefined) {
        await addMessage(db, threadId, parseInput(supportReplySchema, { text, agentName }));
        await notifyServers(db, { topic: SUPPORT_MESSAGE, detail: threadId });
      }
      await printThread(db, threadId, userName);
    }),
};
