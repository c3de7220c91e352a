import type { Transaction } from '../../core/database';
import { notifyServers } from '../../core/signals';
import type { RegisterEntry } from '../vessels/particulars';
import { lockFleet, nextRevision, upsertRegister } from './queries';
import { FLEET_CHANGED } from './store';

const ENTRIES_PER_STATEMENT = 10_000;

/**
 * Lays register entries, by IMO, over those stored, and answers how many hulls were new. Running
 * servers follow once `tx` commits, and live AIS waits until then, so read the file beforehand.
 */
export async function storeRegister(tx: Transaction, byImo: Map<number, RegisterEntry>) {
  const entries = Array.from(byImo, ([imo, entry]) => ({ imo, entry }));
  await lockFleet(tx);
  const revision = await nextRevision(tx);
  let added = 0;
  for (let from = 0; from < entries.length; from += ENTRIES_PER_STATEMENT) {
    added += await upsertRegister(tx, revision, entries.slice(from, from + ENTRIES_PER_STATEMENT));
  }
  await notifyServers(tx, { topic: FLEET_CHANGED });
  return added;
}
