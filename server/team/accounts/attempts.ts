import { formatDuration } from '../../../domain/format';
import { isoTime, MINUTE } from '../../../domain/time';
import { execute, row } from '../../core/database';
import { tooMany } from '../../core/errors';
import type { Core } from '../../core/services';

export interface Allowance {
  key: string;
  limit: number;
  windowMs: number;
}

/** Counts an attempt in the database, where every process sees it, and refuses one too many. */
export async function spendAttempt({ db, now }: Core, allowances: Allowance[]): Promise<void> {
  for (const { key, limit, windowMs } of allowances) {
    const { count, expiresAt } = await row<{ count: number; expiresAt: string }>(
      db,
      `INSERT INTO attempt_counts AS old (key, count, expires_at) VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         count = CASE WHEN old.expires_at > $2 THEN old.count + 1 ELSE 1 END,
         expires_at = CASE WHEN old.expires_at > $2 THEN old.expires_at ELSE $3 END
       RETURNING count, expires_at AS "expiresAt"`,
      [key, isoTime(now()), isoTime(now() + windowMs)],
    );
    if (count > limit) {
      const wait = Math.max(MINUTE, Date.parse(expiresAt) - now());
      throw tooMany(`Too many tries. Try again in ${formatDuration(wait)}.`);
    }
  }
}

/** Attempts are counted before they are judged; this gives back one that turned out not to count. */
export async function refundAttempt({ db }: Core, allowances: Allowance[]): Promise<void> {
  await execute(db, 'UPDATE attempt_counts SET count = count - 1 WHERE key = ANY($1)', [
    allowances.map(allowance => allowance.key),
  ]);
}
