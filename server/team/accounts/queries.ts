import { DEFAULT_PREFERENCES, type ProfileChange, type User } from '../../../domain/accounts';
import { isoTime } from '../../../domain/time';
import { type Db, execute, maybeRow, row } from '../../core/database';
import { SESSION_IDLE_MS } from './sessions';

/** SQL for the name to show for the `users` row under `alias`. */
export const personName = (alias: string) =>
  `coalesce(nullif(${alias}.display_name, ''), ${alias}.email, 'Former member')`;

export async function getUser(db: Db, userId: string): Promise<User> {
  const user = await row<Omit<User, 'teamIds'>>(
    db,
    `SELECT id, email, display_name AS "displayName", password_hash IS NOT NULL AS "hasPassword",
       $2::jsonb || preferences AS preferences,
       ARRAY(SELECT DISTINCT push_token FROM sessions
             WHERE user_id = $1 AND push_token IS NOT NULL) AS "pushTokens",
       (SELECT coalesce(json_agg(json_build_object('id', t.id, 'name', t.name, 'role', m.role)
                                 ORDER BY lower(t.name), t.id), '[]')
        FROM members m JOIN teams t ON t.id = m.team_id WHERE m.user_id = $1) AS teams
     FROM users WHERE id = $1`,
    [userId, DEFAULT_PREFERENCES],
  );
  return { ...user, teamIds: user.teams.map(team => team.id) };
}

export const findAccount = (db: Db, email: string) =>
  maybeRow<{ id: string; passwordHash: string | null }>(
    db,
    'SELECT id, password_hash AS "passwordHash" FROM users WHERE email = $1',
    [email],
  );

export const findOrCreateAccount = (db: Db, email: string) =>
  row<{ id: string }>(
    db,
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id`,
    [email],
  );

export async function hasAccountOrInvite(db: Db, email: string, now: number): Promise<boolean> {
  const sql = `SELECT FROM users WHERE email = $1
               UNION ALL SELECT FROM invites WHERE email = $1 AND expires_at > $2`;
  return (await execute(db, sql, [email, isoTime(now)])) > 0;
}

export const updateProfile = (db: Db, userId: string, change: ProfileChange) =>
  execute(
    db,
    `UPDATE users SET display_name = coalesce($2, display_name), preferences = preferences || $3
     WHERE id = $1`,
    [userId, change.displayName, change.preferences ?? {}],
  );

export const setPasswordHash = (db: Db, userId: string, hash: string) =>
  execute(db, 'UPDATE users SET password_hash = $2 WHERE id = $1', [userId, hash]);

/** Forgets the person. The row stays, as the nameless author of their team's notes. */
export const eraseAccount = (db: Db, userId: string) =>
  execute(
    db,
    `UPDATE users SET email = NULL, display_name = '', password_hash = NULL, preferences = '{}'
     WHERE id = $1`,
    [userId],
  );

export const saveCode = (db: Db, email: string, hash: string, expiresAt: number) =>
  execute(
    db,
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, tries = 0`,
    [email, hash, isoTime(expiresAt)],
  );

/** Uses up one of a live code's tries. */
export const tryCode = (db: Db, email: string, maxTries: number, now: number) =>
  maybeRow<{ hash: string }>(
    db,
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE email = $1 AND tries < $2 AND expires_at > $3 RETURNING code_hash AS hash`,
    [email, maxTries, isoTime(now)],
  );

export const deleteCode = (db: Db, email: string, hash: string) =>
  execute(db, 'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2', [email, hash]);

export async function deleteExpired(db: Db, now: number): Promise<void> {
  await execute(db, 'DELETE FROM sign_in_codes WHERE expires_at < $1', [isoTime(now)]);
  await execute(db, 'DELETE FROM attempt_counts WHERE expires_at < $1', [isoTime(now)]);
  await execute(db, 'DELETE FROM sessions WHERE last_used_at < $1', [
    isoTime(now - SESSION_IDLE_MS),
  ]);
}
