import { LRUCache } from 'lru-cache';
import { SECOND } from '../../../domain/time';
import type { Gate, Identity } from '../../core/http/access';
import type { Core } from '../../core/services';
import { ACCESS_CHANGED } from './sessions';

/** Bounds how long a revoked session is accepted if `ACCESS_CHANGED` is lost. */
export const SESSION_CACHE_TTL_MS = 30 * SECOND;
const MAX_CACHED_SESSIONS = 10_000;

/** Wraps `gate` with a cache of valid sessions, which `ACCESS_CHANGED` clears in every process. */
export function createCachedGate(
  gate: Gate,
  { signals, now }: Pick<Core, 'signals' | 'now'>,
): Gate {
  const cache = new LRUCache<string, { identity: Identity; checkedAt: number }>({
    max: MAX_CACHED_SESSIONS,
  });
  let generation = 0;
  signals.on(ACCESS_CHANGED, () => {
    generation++;
    cache.clear();
  });

  return async token => {
    const checkedAt = now();
    const cached = cache.get(token);
    if (cached && Math.abs(checkedAt - cached.checkedAt) < SESSION_CACHE_TTL_MS) {
      return cached.identity;
    }
    const startGeneration = generation;
    const identity = await gate(token);
    // A query that overlapped a revocation may have read the session before it was deleted.
    if (identity && generation === startGeneration) cache.set(token, { identity, checkedAt });
    return identity;
  };
}
