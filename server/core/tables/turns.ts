import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 8;

/** Maps many rows a few milliseconds at a time, so that other requests get their turn. */
export async function* inTurns<From, To>(items: readonly From[], map: (item: From) => To) {
  for (let at = 0; at < items.length; await nextTurn()) {
    const batch: To[] = [];
    const until = performance.now() + TURN_MS;
    do batch.push(map(items[at++]));
    while (at < items.length && performance.now() < until);
    yield batch;
  }
}

export async function mapInTurns<From, To>(items: readonly From[], map: (item: From) => To) {
  const batches: To[][] = [];
  for await (const batch of inTurns(items, map)) batches.push(batch);
  return batches.flat();
}
