import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { SECOND } from '../../../../domain/time';
import type { Signals } from '../../../core/signals';

const ASKED = 'rules asked';
const CONFIRMED = 'rules confirmed';
/** With no answer there is no tracker, and the next one loads every rule before it starts. */
const PATIENCE_MS = 3 * SECOND;

/**
 * Gives a function that waits until the tracking process has followed every change signalled so
 * far. Signals arrive in order, so the tracker need only answer once it has `caughtUp`.
 */
export function openHandshake(signals: Signals, caughtUp: () => Promise<boolean>) {
  const answers = new EventEmitter();
  signals.on(CONFIRMED, question => void (question && answers.emit(question)));
  signals.on(ASKED, async question => {
    if (question && (await caughtUp())) await signals.send(CONFIRMED, question);
  });

  return async function awaitTracker(): Promise<void> {
    const question = randomUUID();
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const answered = once(answers.setMaxListeners(0), question, { signal }).catch(() => {});
    await signals.send(ASKED, question);
    await answered;
  };
}
