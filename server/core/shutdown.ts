import { SECOND } from '../../domain/time';
import { exitWith, OperatorError } from './errors';

const GRACE_MS = 25 * SECOND;

/** Lets `stop` finish its work on Ctrl-C or SIGTERM, then ends the process. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping = false;
  const begin = () => {
    if (stopping) return;
    stopping = true;
    setTimeout(() => exitWith(new OperatorError('Gave up waiting for a clean stop')), GRACE_MS);
    stop().then(() => process.exit(0), exitWith);
  };
  process.on('SIGINT', begin).on('SIGTERM', begin);
}
