import type { Core } from '../../core/services';
import type { PendingWrite, Watcher } from '../../maritime/tracking/watcher';
import { announceList } from '../lists/lists';
import { findStranded, markRevised, type Merges, moveRows, recountListsHolding } from './queries';

function moveTeamData(core: Core, merges: Merges): PendingWrite {
  const [, hullIds] = merges;
  let lists: Awaited<ReturnType<typeof recountListsHolding>> = [];
  return {
    async write(tx) {
      await moveRows(tx, merges);
      await markRevised(tx, hullIds);
      lists = await recountListsHolding(tx, hullIds);
    },
    afterCommit() {
      Promise.all(lists.map(list => announceList(core, list))).catch(err =>
        core.log.warn({ err }, 'list change not announced'),
      );
    },
  };
}

/** When a ship heard under a new MMSI turns out to be a known hull, the teams' data moves with her. */
export function watchMerges(core: Core): Watcher {
  const hullOf = new Map<string, string>();
  return {
    // An import merges records too, in a process of its own.
    async resume() {
      for (const { recordId, hullId } of await findStranded(core.db)) hullOf.set(recordId, hullId);
    },
    onMerge: (record, hull) => void hullOf.set(record.id, hull.id),
    drain() {
      if (hullOf.size === 0) return undefined;
      const pending = moveTeamData(core, [[...hullOf.keys()], [...hullOf.values()]]);
      hullOf.clear();
      return pending;
    },
  };
}
