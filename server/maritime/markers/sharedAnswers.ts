import { LRUCache } from 'lru-cache';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { SECOND } from '../../../domain/time';

/** How long everyone who asks is given the same picture of the fleet. */
export const SHARED_FOR_MS = SECOND;

const compress = promisify(gzip);

/** Gives callers who ask the same thing at about the same time one gzipped answer. */
export function shareAnswers() {
  const answers = new LRUCache<string, Promise<Buffer>, () => string>({
    max: 256,
    ttl: SHARED_FOR_MS,
    // One chunk, because each further one waits for a turn of a busy event loop.
    memoMethod: (_key, _old, { context: write }) =>
      compress(write(), { level: 1, chunkSize: 128 * 1024 }),
  });
  return (question: unknown, write: () => string) =>
    answers.memo(JSON.stringify(question), { context: write });
}
