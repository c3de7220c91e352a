import { randomBytes } from 'node:crypto';
import { DAY, isoTime } from '../../../domain/time';
import { type Db, execute, type Pool } from '../../core/database';
import { type Gate, type Identity, sha256 } from '../../core/http/access';
import type { Clock } from '../../core/services';

/** The signal sent, with the user's id, when their sessions or memberships have changed. */
export const ACCESS_CHANGED = 'access';

/** A session ends after this long without use. */
export const SESSION_IDLE_MS = 90 * DAY;

export async function openSession(db: Db, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await execute(
    db,
    'INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)',
    [sha256(token), userId, isoTime(now)],
  );
  return token;
}

export const createGate =
  (db: Pool, now: Clock): Gate =>
  async token => {
    const found = await db.query<Identity & { lastUsedAt: string }>({
      name: 'identify',
      text: `SELECT id AS "sessionId", user_id AS "userId", last_used_at AS "lastUsedAt",
               (SELECT coalesce(json_object_agg(team_id, role), '{}')
                FROM members WHERE user_id = sessions.user_id) AS roles
             FROM sessions WHERE token_hash = $1`,
      values: [sha256(token)],
    });
    if (found.rows.length === 0) return undefined;
    const { lastUsedAt, ...identity } = found.rows[0];
    const idleMs = now() - Date.parse(lastUsedAt);
    if (idleMs > SESSION_IDLE_MS) return undefined;
    if (idleMs > DAY) {
      await execute(db, 'UPDATE sessions SET last_used_at = $2 WHERE id = $1', [
        identity.sessionId,
        isoTime(now()),
      ]);
    }
    return identity;
  };

export const endSession = (db: Db, sessionId: string) =>
  execute(db, 'DELETE FROM sessions WHERE id = $1', [sessionId]);

export const endSessionsOf = (db: Db, userId: string, exceptId: string | null = null) =>
  execute(db, 'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
    userId,
    exceptId,
  ]);

export const setPushToken = (db: Db, sessionId: string, pushToken: string) =>
  execute(db, 'UPDATE sessions SET push_token = $2 WHERE id = $1', [sessionId, pushToken]);
