import { inTransaction, type Transaction } from '../../../core/database';
import type { ImportContext } from '../../../core/imports';
import { notifyServers } from '../../../core/signals';
import type { Report } from '../../ais/reports';
import { CallLog } from '../../calls/callLog';
import { loadPorts } from '../../ports/directory';
import { queueAreaLearning } from '../../ports/learning';
import type { PortWaters } from '../../ports/waters';
import { RefusalCounts } from '../../tracking/metrics';
import { FLEET_CHANGED, FleetStore } from '../../tracking/store';
import { addToDays, type Tracks } from '../archive';
import { HISTORY_IMPORTED } from '../signals';
import { lastHeard, matchPassage } from './matching';
import { type Passage, passagesOf } from './passages';
import { findCalls } from './pastCalls';
import { withSpool } from './spool';

type Storage = Pick<ImportContext, 'db'> &
  Partial<Pick<ImportContext, 'progress'>> & { settings: { CACHE_DIR: string } };

async function addToFleet(
  tx: Transaction,
  store: FleetStore,
  passages: Passage[],
  waters: PortWaters,
): Promise<Tracks> {
  await store.lock(tx);
  const changes = await store.beginChanges(tx, passages.length);
  const calls = new CallLog();
  const tracks: Tracks = new Map();
  for (const passage of passages.sort((a, b) => lastHeard(a.ship) - lastHeard(b.ship))) {
    const vessel = matchPassage(changes, passage);
    const { fix } = passage.ship;
    vessel.call = findCalls(vessel, passage.fixes, waters, calls);
    if (fix && fix.at > (vessel.fix?.at ?? 0)) changes.place(vessel, (vessel.kept = fix));
    tracks.set(vessel.key, tracks.get(vessel.key)?.concat(passage.track) ?? passage.track);
  }
  await store.write(tx, changes);
  await calls.writePast(tx);
  await notifyServers(tx, { topic: FLEET_CHANGED });
  return tracks;
}

/**
 * Stores past reports, given in any order, with their port calls and without alerts. Nothing is
 * written until the last has been read, and storing the same reports again changes nothing.
 */
export function storeHistory(
  storage: Storage,
  batches: AsyncIterable<Report[]> | Iterable<Report[]>,
) {
  const { db, progress } = storage;
  return withSpool(async spool => {
    for await (const reports of batches) await spool.add(reports);

    const waters = (await loadPorts(storage)).areas();
    const store = new FleetStore();
    await store.follow(db);
    const totals = { vessels: 0, positions: 0, kept: 0, dropped: new RefusalCounts() };
    for await (const { senders, shareDone } of spool.groups()) {
      const passages = senders.flatMap(heard => passagesOf(heard, totals.dropped.add));
      await inTransaction(db, async tx => {
        const tracks = await addToFleet(tx, store, passages, waters);
        await addToDays(db, tx, tracks);
        totals.vessels += tracks.size;
      });
      for (const { fixes, track } of passages) {
        totals.positions += fixes.length;
        totals.kept += track.length;
      }
      progress?.(`Stored ${Math.floor(shareDone * 100)}%`);
    }
    await queueAreaLearning(db);
    await notifyServers(db, { topic: HISTORY_IMPORTED });
    return totals;
  });
}
