import type { ChatThread, NewSupportMessage, SupportMessage } from '../../../domain/support';
import { type Db, maybeRow, row, rows } from '../../core/database';
import type { Member } from '../../core/http/access';
import { PAGE_LIMIT } from '../../core/paging';
import { personName } from '../accounts/queries';

const MESSAGE = `id, thread_id AS "threadId", position, agent_name AS "agentName", text, created_at AS "createdAt"`;

const THREADS = `
  SELECT s.id AS "externalThreadId", t.id AS "teamId", t.name AS "teamName", u.id AS "userId",
    ${personName('u')} AS "userName", u.email AS "userEmail", m.text AS "lastText",
    m.created_at AS "lastAt", m.position AS "lastPosition", m.agent_name IS NULL AS "awaitingReply"
  FROM support_threads s JOIN teams t ON t.id = s.team_id JOIN users u ON u.id = s.user_id,
    LATERAL (SELECT * FROM support_messages WHERE thread_id = s.id ORDER BY position DESC LIMIT 1) m`;

export const listThreads = (db: Db, beforePosition?: number) =>
  rows<ChatThread>(
    db,
    `${THREADS} WHERE $1::bigint IS NULL OR m.position < $1
     ORDER BY m.position DESC LIMIT ${PAGE_LIMIT}`,
    [beforePosition],
  );

export const findThread = (db: Db, threadId: string) =>
  maybeRow<ChatThread>(db, `${THREADS} WHERE s.id = $1`, [threadId]);

/** A member's one thread, made on first use. */
export async function threadIdOf(db: Db, { teamId, userId }: Member): Promise<string> {
  const sql = `INSERT INTO support_threads (team_id, user_id) VALUES ($1, $2)
               ON CONFLICT (team_id, user_id) DO UPDATE SET user_id = $2 RETURNING id`;
  return (await row<{ id: string }>(db, sql, [teamId, userId])).id;
}

/** Newest first. */
export const listMessages = (db: Db, threadId: string, beforePosition?: number) =>
  rows<SupportMessage>(
    db,
    `SELECT ${MESSAGE} FROM support_messages
     WHERE thread_id = $1 AND ($2::bigint IS NULL OR position < $2)
     ORDER BY position DESC LIMIT ${PAGE_LIMIT}`,
    [threadId, beforePosition],
  );

export async function addMessage(
  db: Db,
  threadId: string,
  { id, text, agentName }: NewSupportMessage & { agentName?: string },
) {
  const { isNew, ...message } = await row<SupportMessage & { isNew: boolean }>(
    db,
    `INSERT INTO support_messages (thread_id, id, text, agent_name)
     VALUES ($1, coalesce($2, gen_random_uuid()), $3, $4)
     ON CONFLICT (thread_id, id) DO UPDATE SET id = excluded.id
     RETURNING ${MESSAGE}, xmax = 0 AS "isNew"`,
    [threadId, id, text, agentName],
  );
  return { isNew, message };
}
