import type { Watcher } from '../tracking/watcher';
import type { DestinationResolver } from './destination/resolver';
import { followPace } from './pace';

export const voyageWatcher = (resolve: DestinationResolver): Watcher => ({
  onMove: followPace,

  onVoyageData(vessel, at, batch) {
    const { reportedDest, fix } = vessel;
    const before = vessel.voyage?.typed ?? null;
    if (reportedDest === before) return;
    const voyage = (vessel.voyage ??= {});
    voyage.typed = reportedDest;
    batch.save(vessel);

    const port = resolve(reportedDest, fix);
    if (port === resolve(before, fix)) return;
    voyage.typedAt = at;
    if (port) batch.announce(vessel, { kind: 'destinationSet', locode: port.locode, at });
  },

  onFact(vessel, fact, batch) {
    if (fact.kind !== 'visitBegan') return;
    (vessel.voyage ??= {}).beganAt = fact.visitAt;
    batch.save(vessel);
  },
});
